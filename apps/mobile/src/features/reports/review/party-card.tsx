import {
  BLANK_DRIVER,
  BLANK_VEHICLE,
  damageDiagram,
  formatInstant,
  PARTY_FIELDS,
  type Party,
  type SectionEntry,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Column,
  Facts,
  Inline,
  List,
  Picture,
  Plate,
  RADIUS,
  RoleBadge,
  Tag,
  Text,
  useColours,
  type Fact,
} from '../../../ui/index.ts';
import { sectionFact } from './facts.ts';
import { ReviewPart } from './review-part.tsx';

const DETAIL_FIELDS = PARTY_FIELDS.filter(
  (field) =>
    (field in BLANK_DRIVER || field in BLANK_VEHICLE) &&
    field !== 'plate' &&
    field !== 'insurerCode',
);

export function PartyCard({ party, editable }: { party: Party; editable: boolean }): ReactNode {
  const { t, i18n } = useTranslation();
  const colours = useColours();
  const { role, section, confirmedAt } = party;
  const fact = (entry: SectionEntry): Fact => sectionFact(i18n, section, entry);

  return (
    <List>
      <Card>
        <Inline gap="md">
          <RoleBadge role={role} />
          <Column gap="xs" fill>
            <Text variant="heading">{party.fullName}</Text>
            <Text variant="caption" colour="muted">
              {party.maskedId}
            </Text>
          </Column>
        </Inline>
        <Inline wrap>
          <Plate plate={section.plate} foreign={section.foreignPlate} />
          {confirmedAt && (
            <Tag
              tone="success"
              label={t('review.confirmedAt', { time: formatInstant(confirmedAt) })}
            />
          )}
        </Inline>
      </Card>
      <ReviewPart step="details" editable={editable}>
        <Facts facts={DETAIL_FIELDS.map(fact)} />
      </ReviewPart>
      {(editable || section.scenario) && (
        <ReviewPart step="scenario" editable={editable}>
          <Text>{fact('scenario').value || t('review.noScenario')}</Text>
        </ReviewPart>
      )}
      <ReviewPart step="circumstances" editable={editable}>
        <Column>
          {section.circumstances.map((circumstance) => (
            <Tag key={circumstance} tone="info" label={t(`circumstance.${circumstance}`)} />
          ))}
          {section.statement !== '' && <Text>{section.statement}</Text>}
          <Facts
            facts={[
              fact('speedKmh'),
              fact('brakeMarkMetres'),
              fact('otherPlate'),
              fact('witnesses'),
            ]}
          />
          {editable && section.witnesses.length === 0 && (
            <Text variant="caption" colour="muted">
              {t('review.noWitness')}
            </Text>
          )}
        </Column>
      </ReviewPart>
      <ReviewPart step="damage" editable={editable}>
        <Inline gap="lg">
          <View style={{ width: 96, borderRadius: RADIUS, backgroundColor: colours.paper }}>
            <Picture drawing={damageDiagram(role, section)} />
          </View>
          <Column fill>
            <Facts facts={[fact('damageZones'), fact('impactPoint')]} />
          </Column>
        </Inline>
      </ReviewPart>
    </List>
  );
}
