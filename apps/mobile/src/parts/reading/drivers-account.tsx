import { formatInstant, type Party, type SectionEntry } from '@tutanak/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Facts,
  Icon,
  Inline,
  RoleBadge,
  Tag,
  Text,
  type Fact,
} from '../../ui/index.ts';
import { sectionFact } from './facts.ts';
import { ChangeButton } from './review-part.tsx';

interface DriversAccountProps {
  party: Party;
  editable: boolean;
}

/** What a driver says happened. */
export function DriversAccount({ party, editable }: DriversAccountProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { role, fullName, section, confirmedAt } = party;
  const fact = (entry: SectionEntry): Fact => sectionFact(i18n, section, entry);
  const statement = fact('statement').value;

  return (
    <Card>
      <Column gap="xs">
        <Inline>
          <RoleBadge role={role} />
          <Column fill>
            <Text variant="strong" role="heading">
              {fullName || t('common.driver', { role })}
            </Text>
          </Column>
          {editable && <ChangeButton step="circumstances" />}
        </Inline>
        {statement !== '' && <Text>{statement}</Text>}
        {section.circumstances.map((circumstance) => (
          <Inline key={circumstance} gap="xs">
            <Icon glyph={Check} colour="muted" size={14} />
            <Text variant="caption" colour="muted">
              {t(`circumstance.${circumstance}`)}
            </Text>
          </Inline>
        ))}
        {statement === '' && section.circumstances.length === 0 && (
          <Text colour="muted">{t('review.notFilledIn')}</Text>
        )}
        <Facts
          facts={[fact('speedKmh'), fact('brakeMarkMetres'), fact('otherPlate'), fact('witnesses')]}
        />
        {confirmedAt && (
          <Tag
            tone="success"
            label={t('review.confirmedAt', { time: formatInstant(confirmedAt) })}
          />
        )}
      </Column>
    </Card>
  );
}
