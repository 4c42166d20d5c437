import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { positionOf, type Step } from '../../reports/steps.ts';
import { SPACE, Text, useColours } from '../../ui/index.ts';
import { useDocument } from './use-report.ts';

export function StepProgress({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const { band, onBand } = useColours();
  const { number, total } = useDocument(useShallow((document) => positionOf(document, step)));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('report.progress', { number, total })}
      style={[styles.bar, { backgroundColor: band }]}
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: onBand, opacity: index < number ? 1 : 0.25 }]}
        />
      ))}
      <Text variant="label" colour="onBandMuted" maxFontSizeMultiplier={1.3} style={styles.count}>
        {number}/{total}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
  segment: { flex: 1, height: 4, borderRadius: 2 },
  count: { marginLeft: SPACE.xs },
});
