import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useUpdatePrompt } from '../features/update/update-screen.tsx';
import { useLandingAfterSignIn } from '../features/welcome/use-landing-after-sign-in.ts';
import { useRuntime } from '../session/runtime.ts';
import { FONT_FILES, GoodNewsToast } from '../ui/index.ts';
import { useStackOptions } from './use-stack-options.ts';

export function RootLayout(): ReactNode {
  const { i18n, queryClient } = useRuntime();
  const scheme = useColorScheme();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = fontsLoaded || fontError !== null;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider value={scheme === 'dark' ? DarkTheme : DefaultTheme}>
              <StatusBar style="light" />
              <QueryClientProvider client={queryClient}>
                <RootStack />
              </QueryClientProvider>
              <GoodNewsToast />
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactNode {
  useUpdatePrompt();
  useLandingAfterSignIn();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(main)" options={{ headerShown: false }} />
    </Stack>
  );
}
