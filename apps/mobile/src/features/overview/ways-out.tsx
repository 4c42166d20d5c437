import { isOpen, partyOf } from '@tutanak/domain';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, useEditor, useReport } from '../../parts/report/use-report.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { FailureNotice, List, Notice, Row, Section } from '../../ui/index.ts';
import { useDiscardHandover } from '../one-phone/use-discard-handover.ts';
import { useSeparation } from './use-separation.ts';

const QUESTIONS = { delete: 'waysOut.deleteDraft', withdraw: 'waysOut.withdraw' } as const;

/** All that a driver can do alone with a report that was not submitted. */
export function WaysOut(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const { current, edit } = useEditor();
  const report = useReport();
  const withdrawing = useDocument(({ request }) => request?.kind === 'withdraw');
  const separation = useSeparation();
  const discardHandover = useDiscardHandover();
  const open = isOpen(report) && !withdrawing;
  const ending = report.state === 'draft' ? 'delete' : 'withdraw';

  async function end(): Promise<void> {
    const question = t(QUESTIONS[ending], { returnObjects: true });
    const message = current().handover ? t('waysOut.withdrawUnsigned') : question.message;
    if (!(await ask({ ...question, message }))) return;
    await discardHandover();
    edit((document) => ({ ...document, request: { kind: ending } }));
    if (ending === 'delete') router.back();
  }

  return (
    <Section title={t('waysOut.title')}>
      <List>
        <Row
          icon={Siren}
          title={t('oneSided.entry')}
          onPress={() => router.push(`/reports/${report.id}/one-sided`)}
        />
        {open && !report.signing && partyOf(report, 'B')?.verified && (
          <Row
            icon={UserX}
            title={t(report.myRole === 'A' ? 'waysOut.remove.action' : 'waysOut.leave.action')}
            onPress={() => separation.run()}
          />
        )}
        {open && (
          <Row
            danger
            icon={ending === 'delete' ? Trash : Undo}
            title={t(`${QUESTIONS[ending]}.action`)}
            onPress={end}
          />
        )}
      </List>
      <FailureNotice failure={separation.failure} />
      {withdrawing && <Notice tone="neutral" text={t('waysOut.withdrawing')} />}
    </Section>
  );
}
