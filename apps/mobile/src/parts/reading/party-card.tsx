import {
  BLANK_DRIVER,
  BLANK_SECTION,
  BLANK_VEHICLE,
  damageDiagram,
  formatInstant,
  isSame,
  PARTY_FIELDS,
  type Party,
  type SectionEntry,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isLent } from '../../reports/document.ts';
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
} from '../../ui/index.ts';
import { useDocument } from '../report/use-report.ts';
import { sectionFact } from './facts.ts';
import { ChangeButton, ReviewPart } from './review-part.tsx';

const DETAIL_FIELDS = PARTY_FIELDS.filter(
  (field) =>
    (field in BLANK_DRIVER || field in BLANK_VEHICLE) &&
    field !== 'plate' &&
    field !== 'insurerCode',
);

interface PartyCardProps {
  party: Party;
  editable: boolean;
}

export function PartyCard({ party, editable }: PartyCardProps): ReactNode {
  const { t, i18n } = useTranslation();
  const colours = useColours();
  const { role, section } = party;
  const fact = (entry: SectionEntry): Fact => sectionFact(i18n, section, entry);

  if (!editable && isSame(section, BLANK_SECTION)) return <Driver party={party} editable={false} />;
  return (
    <List>
      <Driver party={party} editable={editable} />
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
          {fact('statement').value !== '' && <Text>{fact('statement').value}</Text>}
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

function Driver({ party, editable }: PartyCardProps): ReactNode {
  const { t } = useTranslation();
  const lent = useDocument(isLent);
  const { role, fullName, maskedId, section, confirmedAt } = party;
  return (
    <Card>
      <Inline gap="md">
        <RoleBadge role={role} />
        <Column gap="xs" fill>
          <Text variant="heading">{fullName || t('common.driver', { role })}</Text>
          {maskedId !== '' && (
            <Text variant="caption" colour="muted">
              {maskedId}
            </Text>
          )}
        </Column>
        {editable && lent && <ChangeButton step="identity" />}
      </Inline>
      {isSame(section, BLANK_SECTION) ? (
        <Text colour="muted">{t('review.notFilledIn')}</Text>
      ) : (
        <Inline wrap>
          <Plate plate={section.plate} foreign={section.foreignPlate} />
          {confirmedAt && (
            <Tag
              tone="success"
              label={t('review.confirmedAt', { time: formatInstant(confirmedAt) })}
            />
          )}
        </Inline>
      )}
    </Card>
  );
}
