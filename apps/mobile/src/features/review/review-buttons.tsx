import { partyOf } from '@tutanak/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { changeStep } from '../../parts/report/navigation.ts';
import { useDocument } from '../../parts/report/use-report.ts';
import { leaveFilesOut } from '../../reports/commands/media.ts';
import { guestOf } from '../../reports/document.ts';
import { filesNeedingChoice } from '../../reports/entries.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Text } from '../../ui/index.ts';
import { AgreeButtons } from './agree-buttons.tsx';
import { SigningButtons } from './signing-buttons.tsx';

export function ReviewButtons(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const document = useDocument((whole) => whole);
  const { id } = document;
  const leftOut = filesNeedingChoice(document).length;

  if (leftOut > 0 && !document.ending) {
    return (
      <>
        <Text variant="caption" colour="warning" centred>
          {t('media.notInReport', { number: leftOut })}
        </Text>
        <Button kind="plain" label={t('media.choose')} onPress={() => changeStep(id, 'photos')} />
        <Button label={t('media.goOnWithout')} onPress={() => leaveFilesOut(session, id)} />
      </>
    );
  }
  if (guestOf(document)) return <SigningButtons />;
  if (partyOf(shownReport(document), 'B')?.verified) return <AgreeButtons />;
  return (
    <>
      <Text variant="caption" colour="muted" centred aria-live="polite">
        {t('missing.second_driver')}
      </Text>
      <Button
        icon={UserPlus}
        label={t('resume.other-driver')}
        onPress={() => changeStep(id, 'other-driver')}
      />
    </>
  );
}
