import {
  BLANK_DRIVER,
  BLANK_VEHICLE,
  damageDiagram,
  formatInstant,
  formatPartyField,
  PARTY_FIELDS,
  type Party,
  type PartyField,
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
import { ReviewPart } from './review-part.tsx';

const DETAIL_FIELDS = PARTY_FIELDS.filter(
  (field) =>
    (field in BLANK_DRIVER || field in BLANK_VEHICLE) &&
    field !== 'plate' &&
    field !== 'insurerCode',
);

export function PartyCard({ party, editable }: { party: Party; editable: boolean }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { role, section, confirmedAt } = party;

  function fact(field: PartyField): Fact {
    return { label: t(`field.${field}`), value: formatPartyField(field, section[field]) };
  }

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
      <ReviewPart step="circumstances" editable={editable}>
        <Column>
          {section.circumstances.map((circumstance) => (
            <Tag key={circumstance} tone="info" label={t(`circumstance.${circumstance}`)} />
          ))}
          {section.statement !== '' && <Text>{section.statement}</Text>}
          <Facts facts={[fact('speedKmh'), fact('brakeMarkMetres'), fact('otherPlate')]} />
        </Column>
      </ReviewPart>
      <ReviewPart step="damage" editable={editable}>
        <Inline gap="lg">
          <View style={{ width: 96, borderRadius: RADIUS, backgroundColor: colours.paper }}>
            <Picture drawing={damageDiagram(role, section)} />
          </View>
          <Column fill>
            <Facts
              facts={[
                {
                  label: t('damageStep.zones'),
                  value: section.damageZones.map((zone) => t(`carPart.${zone}`)).join(', '),
                },
                {
                  label: t('damageStep.impact'),
                  value: section.impactPoint ? t(`carPart.${section.impactPoint}`) : '',
                },
              ]}
            />
          </Column>
        </Inline>
      </ReviewPart>
    </List>
  );
}
