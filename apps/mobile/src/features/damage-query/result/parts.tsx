import {
  bodyDiagram,
  REPLACED_PANEL,
  sortParts,
  summariseDamage,
  type DamageRecord,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Inline, Section, Text } from '../../../ui/index.ts';
import { useDamageWording } from '../use-damage-wording.ts';
import { PaperPicture } from './paper-picture.tsx';

export function Parts({ record }: { record: DamageRecord }): ReactNode {
  const { t } = useTranslation();
  const { language, words } = useDamageWording();
  if (summariseDamage(record).noDamage) return null;
  if (record.replacedParts.length === 0)
    return <Section title={words.parts} hint={words.noParts} />;

  const { panels, others } = sortParts(record.replacedParts);
  return (
    <Section title={words.parts}>
      <Card>
        <PaperPicture drawing={bodyDiagram(panels, language)} label={t('damageResult.diagram')} />
        {panels.map((panel, index) => (
          <Inline key={panel} gap="md">
            <View aria-hidden style={styles.badge}>
              <Text variant="label" allowFontScaling={false} style={styles.number}>
                {index + 1}
              </Text>
            </View>
            <Text>{words.panel[panel]}</Text>
          </Inline>
        ))}
        {others.length > 0 && (
          <Column gap="xs">
            <Text variant="label" colour="muted">
              {words.otherParts}
            </Text>
            {others.map((name) => (
              <Text key={name}>{name}</Text>
            ))}
          </Column>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 24,
    height: 24,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: REPLACED_PANEL.fill,
  },
  number: { color: REPLACED_PANEL.onFill },
});
