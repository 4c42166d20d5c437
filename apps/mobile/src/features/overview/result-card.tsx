import {
  dayInIstanbul,
  formatDay,
  otherRole,
  partyOf,
  whoPays,
  type Outcome,
} from '@tutanak/domain';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { Card, Facts, Notice, Text } from '../../ui/index.ts';
import { useOwnCover } from './use-own-cover.ts';

type Decided = Extract<Outcome, { kind: 'decided' }>;

/** The driver's own share, and who pays for their car. */
export function ResultCard({ outcome }: { outcome: Decided }): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const { kasko } = useOwnCover();
  const shares = outcome.verdict.faultShares;
  const other = partyOf(report, otherRole(report.myRole));

  if (!shares || !other) {
    return (
      <Card>
        <Text variant="title">{t('next.accepted.title')}</Text>
        <Text colour="muted">{t('next.accepted.text')}</Text>
        <VerdictNotes outcome={outcome} />
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="title">{t('result.yourShare', { share: shares[report.myRole] })}</Text>
      <Text>{t(`result.whoPays.${whoPays(shares[other.role], kasko)}`)}</Text>
      <Facts
        facts={[
          {
            label: t('result.othersShare', { name: other.fullName }),
            value: t('result.share', { share: shares[other.role] }),
          },
          {
            label: t('result.decidedOn'),
            value: formatDay(dayInIstanbul(outcome.verdict.decidedAt)),
          },
        ]}
      />
      <VerdictNotes outcome={outcome} />
    </Card>
  );
}

/** The insurer's reason, and each decision that this one replaced. */
export function VerdictNotes({
  outcome: { verdict, earlier = [] },
}: {
  outcome: Decided;
}): ReactNode {
  const { t } = useTranslation();
  const { myRole } = useReport();

  const before = earlier.map(({ status, faultShares, decidedAt }) =>
    t('result.before', {
      day: formatDay(dayInIstanbul(decidedAt)),
      result:
        status === 'accepted' && faultShares
          ? t('result.yourShare', { share: faultShares[myRole] })
          : t(`state.${status}`),
    }),
  );

  return (
    <>
      {verdict.reason !== null && (
        <Notice
          tone={verdict.status === 'rejected' ? 'warning' : 'neutral'}
          title={t('report.reason')}
          text={verdict.reason}
        />
      )}
      {before.length > 0 && (
        <Notice tone="info" icon={RefreshCw} title={t('result.revised')} text={before.join('\n')} />
      )}
    </>
  );
}
