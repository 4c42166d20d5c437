import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissNews, retry } from '../../reports/commands/agree.ts';
import { isLent } from '../../reports/document.ts';
import { isClosed } from '../../reports/shown-report.ts';
import { hasUnsentContent } from '../../reports/waiting.ts';
import { useSession } from '../../session/use-session.ts';
import { FailureNotice, Notice } from '../../ui/index.ts';
import { LeftOutNotice } from './left-out-notice.tsx';
import { ObstacleNotice } from './obstacle-notice.tsx';
import { useDocument, useReportId } from './use-report.ts';

/** Says when this report is out of step with the server, and what has ended otherwise than expected. */
export function SyncNotice(): ReactNode {
  // None of this is a guest's concern, and it must never lead one to sign in on this phone.
  if (useDocument(isLent)) return null;
  return (
    <>
      <ReportNews />
      <LeftOutNotice />
      <OutOfStep />
    </>
  );
}

function ReportNews(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const id = useReportId();

  return useDocument((document) => document.news).map((news) => (
    <Notice
      key={news}
      tone="warning"
      text={t(`news.${news}`)}
      action={{ label: t('common.gotIt'), onPress: () => dismissNews(session, id, news) }}
    />
  ));
}

function OutOfStep(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const id = useReportId();
  const unsent = useDocument(hasUnsentContent);
  const refusal = useDocument((document) =>
    isClosed(document) && !hasUnsentContent(document) ? null : document.refusal,
  );
  const isForgotten = useDocument(({ server }) => server.kind === 'forgotten');

  if (!session.account) return null;
  if (refusal) return <FailureNotice failure={refusal} onRetry={() => retry(session, id)} />;
  if (isForgotten) return <Notice tone="warning" text={t('sync.forgotten')} />;
  return <ObstacleNotice consequence={t(unsent ? 'sync.keptOnPhone' : 'sync.maybeOutdated')} />;
}
