import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../session/runtime.ts';
import { Button, EmptyState, SPACE, Text, useAnnouncement, useColours } from '../../ui/index.ts';

/** Takes the place of the root layout and its providers. `retry` mounts them afresh, at Home. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashes, i18n } = useRuntime();
  const { t } = i18n;
  const colours = useColours();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => crashes.record(error), [crashes, error]);
  useAnnouncement(t('crash.title'));

  return (
    <View style={[styles.screen, { backgroundColor: colours.ground, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <View style={[styles.edge, { backgroundColor: colours.band, paddingTop: top + SPACE.lg }]}>
        <Text variant="heading" colour="onBand">
          {t('common.appName')}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.message}>
        <EmptyState icon={Wrench} title={t('crash.title')} text={t('crash.saved')}>
          <Text colour="muted" centred>
            {t('crash.ifItRepeats')}
          </Text>
        </EmptyState>
      </ScrollView>
      <View style={styles.edge}>
        <Button label={t('common.toHome')} onPress={() => void retry()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  edge: { padding: SPACE.lg },
  message: { flexGrow: 1, justifyContent: 'center' },
});
