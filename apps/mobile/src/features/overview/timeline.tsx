import { formatInstant, type TimelineEntry } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section, SPACE, Text, useColours } from '../../ui/index.ts';

export function Timeline({ timeline }: { timeline: TimelineEntry[] }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <Section title={t('report.timeline')}>
      <Card>
        <View>
          {timeline.map(({ state, at }, index) => {
            const latest = index === timeline.length - 1;
            return (
              <View key={state} accessible style={styles.entry}>
                <View style={styles.rail}>
                  <View
                    style={[
                      styles.dot,
                      { backgroundColor: latest ? colours.primary : colours.outline },
                    ]}
                  />
                  {!latest && <View style={[styles.line, { backgroundColor: colours.line }]} />}
                </View>
                <View style={[styles.text, !latest && { paddingBottom: SPACE.md }]}>
                  <Text variant={latest ? 'strong' : 'body'}>{t(`reached.${state}`)}</Text>
                  <Text variant="caption" colour="muted">
                    {formatInstant(at)}
                  </Text>
                </View>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center', gap: 5, paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: 6 },
  line: { width: 2, flex: 1 },
  text: { flex: 1 },
});
