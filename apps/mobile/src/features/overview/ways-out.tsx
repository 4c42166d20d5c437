import { may } from '@tutanak/domain';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openStep } from '../../parts/report/navigation.ts';
import { useDocument, useEditor, useReport } from '../../parts/report/use-report.ts';
import { useSeparation } from '../../parts/report/use-separation.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { endReport, wayToEnd } from '../../reports/commands/ways-out.ts';
import { guestOf } from '../../reports/document.ts';
import { isOwnRecord } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { FailureNotice, List, Notice, Row, Section } from '../../ui/index.ts';

const QUESTIONS = { delete: 'waysOut.deleteDraft', withdraw: 'waysOut.withdraw' } as const;

/** All that a driver can do alone with a report that was not submitted. */
export function WaysOut(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const session = useSession();
  const { current } = useEditor();
  const report = useReport();
  const withdrawing = useDocument(({ ending }) => ending?.kind === 'withdraw');
  const ending = useDocument(wayToEnd);
  const separation = useSeparation();

  async function end(kind: 'delete' | 'withdraw'): Promise<void> {
    const question = t(QUESTIONS[kind], { returnObjects: true });
    const message =
      kind === 'withdraw' && guestOf(current()) ? t('waysOut.withdrawUnsigned') : question.message;
    if (!(await ask({ ...question, message }))) return;
    await endReport(session, report.id, kind);
    if (kind === 'delete') router.dismissTo('/');
  }

  return (
    <Section title={t('waysOut.title')}>
      <List>
        {!isOwnRecord(current()) && report.state !== 'submitting' && (
          <Row
            icon={Siren}
            title={t('alone.no_agreement.name')}
            onPress={() => openStep(report.id, 'own-record')}
          />
        )}
        {!withdrawing && may(report, 'separate') && (
          <Row
            icon={UserX}
            title={t(report.myRole === 'A' ? 'waysOut.remove.action' : 'waysOut.leave.action')}
            onPress={() => separation.run()}
          />
        )}
        {ending && (
          <Row
            danger
            icon={ending === 'delete' ? Trash : Undo}
            title={t(`${QUESTIONS[ending]}.action`)}
            onPress={() => end(ending)}
          />
        )}
      </List>
      <FailureNotice failure={separation.failure} />
      {withdrawing && <Notice tone="neutral" text={t('waysOut.withdrawing')} />}
    </Section>
  );
}
