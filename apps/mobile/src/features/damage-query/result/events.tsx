import {
  amountLabel,
  eventLabel,
  eventsByDate,
  formatDay,
  isReportedAmount,
  type DamageEvent,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, ROW_STYLE, Section, SPACE, Tag, Text } from '../../../ui/index.ts';
import { useDamageWording } from '../use-damage-wording.ts';

export function Events({ events }: { events: DamageEvent[] }): ReactNode {
  const { language, words } = useDamageWording();
  if (events.length === 0) return null;
  return (
    <Section title={words.events}>
      <List>
        {eventsByDate(events).map(({ date, type, amountKurus, heavyDamage }, index) => (
          <View key={index} accessible style={[ROW_STYLE, styles.event]}>
            <View style={styles.what}>
              <Text variant="strong">{eventLabel(type, language)}</Text>
              <Text variant="caption" colour="muted">
                {formatDay(date)}
              </Text>
              {heavyDamage && <Tag tone="danger" label={words.heavyEvent} />}
            </View>
            <Text variant="strong" colour={isReportedAmount(amountKurus) ? 'text' : 'muted'}>
              {amountLabel(amountKurus, language)}
            </Text>
          </View>
        ))}
      </List>
    </Section>
  );
}

const styles = StyleSheet.create({
  event: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.xs },
  what: { maxWidth: '100%', gap: 2 },
});
