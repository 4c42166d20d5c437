import { awaitsSending, isOpen, may } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SignInButton } from '../../parts/account/sign-in-button.tsx';
import { CopyButton } from '../../parts/report/copy-button.tsx';
import { openStep } from '../../parts/report/navigation.ts';
import { SharePdfButton } from '../../parts/report/share-pdf-button.tsx';
import { useDocument } from '../../parts/report/use-report.ts';
import { maySubmit } from '../../reports/agreement.ts';
import { retry, submitReport } from '../../reports/commands/agree.ts';
import { correctionOf } from '../../reports/report-list.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { stepToResume } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { Button } from '../../ui/index.ts';

/** The one thing to do next. */
export function MainButton(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const document = useDocument((whole) => whole);
  const report = shownReport(document);
  const { id } = report;
  const correctionId = useStore(session.reports.list, (list) => correctionOf(id, list));

  if (document.onePhone.stage === 'signed') {
    if (!session.account)
      return <SignInButton label={t('signedOut.toSend')} nextPath={`/reports/${id}`} />;
    return <Button label={t('report.sendNow')} onPress={() => retry(session, id)} />;
  }
  if (correctionId)
    return (
      <Button
        label={t('origin.openCorrection')}
        onPress={() => router.push(`/reports/${correctionId}`)}
      />
    );
  if (may(report, 'correct')) return <CopyButton label={t('waysOut.correct')} />;
  if (!isOpen(report)) return <SharePdfButton pdf="report" kind="primary" />;
  if (awaitsSending(report))
    return (
      <Button
        label={t('report.sendSigned')}
        disabled={!maySubmit(document)}
        busy={document.ending?.kind === 'submit'}
        onPress={() => submitReport(session, document)}
      />
    );

  const step = stepToResume(document);
  return <Button label={t(`resume.${step}`)} onPress={() => openStep(id, step)} />;
}
