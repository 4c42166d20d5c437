import {
  BLANK_DRIVER,
  BLANK_SECTION,
  BLANK_VEHICLE,
  formatPlate,
  isSame,
  PARTY_FIELDS,
  type Party,
  type SectionEntry,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { stepsOf } from '../../reports/steps.ts';
import { Column, Facts, Fold, Inline, Text } from '../../ui/index.ts';
import { useDocument } from '../report/use-report.ts';
import { sectionFact } from './facts.ts';
import { ChangeButton } from './review-part.tsx';

const DETAILS: SectionEntry[] = [
  ...PARTY_FIELDS.filter(
    (field) => (field in BLANK_DRIVER || field in BLANK_VEHICLE) && field !== 'insurerCode',
  ),
  'vehicleKind',
];

interface PaperworkProps {
  party: Party;
  editable: boolean;
  hasCertificate?: boolean;
}

/** A driver's licence, vehicle and policy, folded away. */
export function Paperwork({ party, editable, hasCertificate }: PaperworkProps): ReactNode {
  const { t, i18n } = useTranslation();
  const typesIdentity = useDocument((document) => stepsOf(document).includes('identity'));
  const { role, fullName, maskedId, verified, section } = party;
  if (isSame(section, BLANK_SECTION) && maskedId === '') return null;

  return (
    <Fold
      title={t('review.paperwork', { name: fullName || t('common.driver', { role }) })}
      summary={[formatPlate(section.plate), section.insurerName, section.policyNo]
        .filter(Boolean)
        .join(' · ')}
    >
      <Inline>
        <Column fill>
          <Text colour="muted">
            {verified ? maskedId : t('review.unverified', { number: maskedId })}
          </Text>
        </Column>
        {editable && typesIdentity && <ChangeButton step="identity" />}
      </Inline>
      <Facts facts={DETAILS.map((entry) => sectionFact(i18n, section, entry))} />
      {hasCertificate && (
        <Text variant="caption" colour="muted">
          {t('documents.certificateAttached')}
        </Text>
      )}
      {editable && <ChangeButton step="details" />}
    </Fold>
  );
}
