import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserPen from 'lucide-react-native/icons/user-pen';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openStep } from '../../parts/report/navigation.ts';
import { useDocument, useEditor, useReportId } from '../../parts/report/use-report.ts';
import { takeBack } from '../../reports/commands/one-phone.ts';
import { guestProgress } from '../../reports/handover.ts';
import { nextStep } from '../../reports/steps.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, FailureNotice, Screen } from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';

const LOOKS = {
  unsigned: { tone: 'info', icon: UserPen },
  changed: { tone: 'warning', icon: FilePen },
  signed: { tone: 'success', icon: CircleCheck },
} as const;

/**
 * What driver B sees in place of the owner's screens. Setting a title redraws the navigator, which
 * without `memo` would redraw this and set the title again.
 */
export const LentScreen = memo(Lent);

function Lent(): ReactNode {
  const { t } = useTranslation();
  const { screenLock } = useDevice();
  const session = useSession();
  const { current } = useEditor();
  const reportId = useReportId();
  const progress = useDocument(guestProgress);
  const signed = progress === 'signed';

  const unlock = useAction(async () => {
    if (!(await screenLock.isOwner(t('lent.unlock')))) return;
    takeBack(session, reportId);
    router.push(`/reports/${reportId}`);
    openStep(reportId, 'review');
  });

  function openOwnPart(): void {
    openStep(reportId, progress === 'unsigned' ? nextStep(current()) : 'review');
  }

  return (
    <Screen
      title={t('report.title')}
      footer={
        <>
          <FailureNotice failure={unlock.failure} />
          {signed && <Button kind="plain" label={t('lent.signed.open')} onPress={openOwnPart} />}
          <Button
            kind={signed ? 'primary' : 'plain'}
            icon={LockKeyhole}
            label={t('lent.takeBack')}
            busy={unlock.busy}
            onPress={unlock.run}
          />
          {!signed && <Button label={t(`lent.${progress}.open`)} onPress={openOwnPart} />}
        </>
      }
    >
      <EmptyState
        {...LOOKS[progress]}
        title={t(`lent.${progress}.title`)}
        text={t(`lent.${progress}.text`)}
      />
    </Screen>
  );
}
