import { router } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserPen from 'lucide-react-native/icons/user-pen';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageButton } from '../../parts/language-button.tsx';
import { openStep } from '../../parts/report/navigation.ts';
import { useDocument, useEditor, useReportId } from '../../parts/report/use-report.ts';
import { useAction } from '../../parts/use-action.ts';
import { takeBack } from '../../reports/commands/one-phone.ts';
import { guestProgress } from '../../reports/one-phone.ts';
import { ownerOf } from '../../reports/shown-report.ts';
import { nextStep } from '../../reports/steps.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, FailureNotice, Screen } from '../../ui/index.ts';
import { GuestSummary } from './guest-summary.tsx';

/**
 * What driver B sees in place of the owner's screens. Setting a title redraws the navigator, which
 * without `memo` would redraw this and set the title again.
 */
export const LentScreen = memo(Lent);

function Lent(): ReactNode {
  const { t, i18n } = useTranslation();
  const { screenLock } = useDevice();
  const session = useSession();
  const { current } = useEditor();
  const reportId = useReportId();
  const progress = useDocument(guestProgress);
  const signed = progress === 'signed';

  const unlock = useAction(async () => {
    const language = ownerOf(current()).section.language ?? i18n.language;
    if (!(await screenLock.isOwner(t('lent.unlock', { lng: language })))) return;
    await i18n.changeLanguage(language);
    takeBack(session, reportId);
    router.push(`/reports/${reportId}`);
    openStep(reportId, 'review');
  });

  function openOwnPart(): void {
    openStep(reportId, progress === 'unsigned' ? nextStep(current()) : 'review');
  }

  return (
    <Screen
      title={t(signed ? 'summary.title' : 'report.title')}
      headerAction={<LanguageButton />}
      footer={
        <>
          <FailureNotice failure={unlock.failure} />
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
      {signed ? (
        <>
          <GuestSummary />
          <Button kind="plain" label={t('lent.signed.open')} onPress={openOwnPart} />
        </>
      ) : (
        <EmptyState
          tone={progress === 'changed' ? 'warning' : 'info'}
          icon={UserPen}
          title={t(`lent.${progress}.title`)}
          text={t(`lent.${progress}.text`)}
        />
      )}
    </Screen>
  );
}
