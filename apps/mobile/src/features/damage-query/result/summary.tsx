import { summariseDamage, summaryFacts, type DamageQuery } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Facts, Notice, SPACE, Text } from '../../../ui/index.ts';
import { useDamageWording } from '../use-damage-wording.ts';

export function Summary({ query }: { query: DamageQuery }): ReactNode {
  const { language, words } = useDamageWording();
  const { heavyDamage, noDamage, neverInsured } = summariseDamage(query.result);
  const { headline, details } = summaryFacts(query, language);
  return (
    <>
      {heavyDamage && (
        <Notice tone="danger" title={words.heavyDamage} text={words.heavyDamageHint} />
      )}
      {neverInsured && (
        <Notice tone="warning" title={words.neverInsured} text={words.neverInsuredHint} />
      )}
      {noDamage ? (
        <Notice
          tone={neverInsured ? 'neutral' : 'success'}
          title={words.noDamage}
          text={words.noDamageHint}
        />
      ) : (
        <Card>
          <View style={styles.headline}>
            {headline.map(({ label, value }) => (
              <View key={label} accessible style={styles.figure}>
                <Text variant="caption" colour="muted">
                  {label}
                </Text>
                <Text variant="title" role="none">
                  {value}
                </Text>
              </View>
            ))}
          </View>
          <Facts facts={details} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  figure: { maxWidth: '100%' },
});
