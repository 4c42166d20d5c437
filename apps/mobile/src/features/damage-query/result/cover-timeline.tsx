import {
  coverChart,
  coverLabel,
  coverTimeline,
  rangeLabel,
  type CoverEntry,
  type DamageQuery,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Notice, Section, SPACE, Text, useColours, type Colour } from '../../../ui/index.ts';
import { useDamageWording } from '../use-damage-wording.ts';
import { PaperPicture } from './paper-picture.tsx';

export function CoverTimeline({ query }: { query: DamageQuery }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { language, words } = useDamageWording();
  if (query.result.insuranceHistory.length === 0) return null;

  const entries = coverTimeline(query);
  return (
    <Section title={words.cover}>
      {entries.some(({ kind }) => kind === 'gap') && <Notice tone="warning" text={words.gapHint} />}
      <Card>
        <PaperPicture drawing={coverChart(query, language)} label={t('damageResult.chart')} />
        {entries.map((entry, index) => (
          <View
            key={index}
            accessible
            style={[styles.entry, { borderColor: colours[markOf(entry)] }]}
          >
            <Text variant="strong" colour={entry.kind === 'gap' ? 'warning' : 'text'}>
              {coverLabel(entry, language)}
            </Text>
            <Text variant="caption" colour="muted">
              {rangeLabel(entry)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

function markOf(entry: CoverEntry): Colour {
  if (entry.kind === 'gap') return 'warning';
  return entry.branch === 'comprehensive' ? 'primary' : 'line';
}

const styles = StyleSheet.create({
  entry: { borderLeftWidth: 4, paddingLeft: SPACE.md },
});
