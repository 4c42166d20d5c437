import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QrScannerProps } from '../device/qr-scanner.tsx';
import { useDevice } from '../session/runtime.ts';
import { Notice, RADIUS, SPACE, useColours } from '../ui/index.ts';
import { useKeepAwake } from './use-display.ts';

export function Scanner({ onScan }: Pick<QrScannerProps, 'onScan'>): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { QrScanner, otherApps } = useDevice();
  const isFocused = useIsFocused();
  useKeepAwake();
  const toSettings = { label: t('common.openSettings'), onPress: otherApps.openSettings };

  return (
    <View style={[styles.viewfinder, { backgroundColor: colours.mutedTint }]}>
      {isFocused && (
        <QrScanner
          onScan={onScan}
          whenUnavailable={
            <Notice tone="neutral" text={t('common.cannotScan')} action={toSettings} />
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    minHeight: 240,
    justifyContent: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
});
