import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeStep } from '../../parts/report/navigation.ts';
import { useDocument } from '../../parts/report/use-report.ts';
import { missingToAgree } from '../../reports/agreement.ts';
import { guestOf } from '../../reports/document.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { STEP_FOR } from '../../reports/steps.ts';
import { List, RoleBadge, Row, Section } from '../../ui/index.ts';

/** The other driver's gaps that this driver can still do something about. */
const SHARED_PARTS = ['photo', 'video'];

export function MissingList(): ReactNode {
  const { t } = useTranslation();
  const document = useDocument((whole) => whole);
  const { id, holderRole } = shownReport(document);
  // The footer says how to bring the other driver in, or to hand them the phone.
  const missing = missingToAgree(document).filter(
    ({ role, part }) => part !== 'second_driver' && (role === holderRole || !guestOf(document)),
  );
  if (missing.length === 0) return null;
  return (
    <Section title={t('review.missing')}>
      <List>
        {missing.map(({ role, part }) => {
          const mine = role === holderRole;
          return (
            <Row
              key={role + part}
              leading={<RoleBadge role={role} />}
              title={t(`missing.${part}`)}
              detail={mine ? undefined : t('review.fromOther')}
              onPress={
                mine || SHARED_PARTS.includes(part)
                  ? () => changeStep(id, STEP_FOR[part])
                  : undefined
              }
            />
          );
        })}
      </List>
    </Section>
  );
}
