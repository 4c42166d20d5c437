import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useCrashSending } from '../features/crash/use-crash-sending.ts';
import { useRuntime } from '../session/runtime.ts';
import { FONT_FILES, GoodNewsToast } from '../ui/index.ts';
import { useStackOptions } from './use-stack-options.ts';

export function RootLayout(): ReactNode {
  const { i18n } = useRuntime();
  const scheme = useColorScheme();
  const stackOptions = useStackOptions();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = fontsLoaded || fontError !== null;
  useCrashSending();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
            <StatusBar style="light" />
            <Stack screenOptions={stackOptions}>
              <Stack.Screen name="(signed-in)" options={{ headerShown: false }} />
            </Stack>
            <GoodNewsToast />
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
