import { damageDiagram, type Party } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Facts, Inline, List, Picture, RADIUS, useColours } from '../../ui/index.ts';
import { Vehicles } from '../report-card/vehicles.tsx';
import { sectionFact } from './facts.ts';
import { ReviewPart } from './review-part.tsx';

export function DamageCard({
  parties,
  editable,
}: {
  parties: Party[];
  editable: boolean;
}): ReactNode {
  const { i18n } = useTranslation();
  const { paper } = useColours();
  const marked = parties.filter(
    ({ section }) => section.damageZones.length > 0 || section.impactPoint,
  );

  return (
    <List>
      <ReviewPart step="damage" editable={editable}>
        <Column gap="md">
          {marked.map(({ role, section }) => (
            <Inline key={role} gap="lg">
              <View style={{ width: 76, borderRadius: RADIUS, backgroundColor: paper }}>
                <Picture drawing={damageDiagram(role, section)} />
              </View>
              <Column fill>
                <Vehicles vehicles={[{ role, ...section }]} />
                <Facts
                  facts={[
                    sectionFact(i18n, section, 'damageZones'),
                    sectionFact(i18n, section, 'impactPoint'),
                  ]}
                />
              </Column>
            </Inline>
          ))}
        </Column>
      </ReviewPart>
    </List>
  );
}
