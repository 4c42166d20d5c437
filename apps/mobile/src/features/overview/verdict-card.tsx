import { dayInIstanbul, deadlineAfter, formatDay, type Verdict } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownReport } from '../../reports/shown-report.ts';
import { List, Notice, RoleBadge, Row, Section, Text } from '../../ui/index.ts';

interface VerdictCardProps {
  report: ShownReport;
  verdict: Verdict;
}

export function VerdictCard({ report, verdict }: VerdictCardProps): ReactNode {
  const { t } = useTranslation();
  const { status, reason, faultShares, decidedAt } = verdict;
  return (
    <>
      {reason !== null && (
        <Notice
          tone={status === 'rejected' ? 'warning' : 'neutral'}
          title={t('report.reason')}
          text={reason}
        />
      )}
      {faultShares && (
        <Section
          title={t('faultShares.title')}
          hint={t('faultShares.firstDecision', { day: formatDay(dayInIstanbul(decidedAt)) })}
        >
          <List>
            {report.parties.map(({ role, fullName }) => (
              <Row
                key={role}
                leading={<RoleBadge role={role} />}
                title={fullName}
                trailing={
                  <Text variant="heading">
                    {t('faultShares.share', { share: faultShares[role] })}
                  </Text>
                }
              />
            ))}
          </List>
          <Notice
            tone="neutral"
            title={t('faultShares.objectTitle')}
            text={t('faultShares.object', { day: formatDay(deadlineAfter(decidedAt)) })}
          />
        </Section>
      )}
    </>
  );
}
