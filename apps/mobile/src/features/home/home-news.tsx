import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SignedOutReport } from '../../parts/account/signed-out-report.tsx';
import type { ListedReport } from '../../reports/report-list.ts';
import { SignedOutWork } from '../../session/signed-out-work.ts';
import { useSession } from '../../session/use-session.ts';
import { Notice } from '../../ui/index.ts';

/** What has happened to any report while its driver was elsewhere. */
export function HomeNews({ reports }: { reports: ListedReport[] }): ReactNode {
  const { t } = useTranslation();
  const { signedOutWork } = useSession();
  return (
    <>
      {reports.flatMap(({ id, news }) =>
        news.map((each) => (
          <Notice
            key={id + each}
            tone="warning"
            text={t(`news.${each}`)}
            action={{ label: t('common.open'), onPress: () => router.push(`/reports/${id}`) }}
          />
        )),
      )}
      {signedOutWork && <SignedOutReports work={signedOutWork} />}
    </>
  );
}

function SignedOutReports({ work }: { work: SignedOutWork }): ReactNode {
  return useStore(work.reports.list).map(({ id }) => (
    <SignedOutReport key={id} work={work} reportId={id} />
  ));
}
