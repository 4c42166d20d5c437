import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserPen from 'lucide-react-native/icons/user-pen';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../runtime.ts';
import { Button, EmptyState, Screen } from '../../../ui/index.ts';
import { openStep } from '../steps/navigation.ts';
import { nextStep } from '../steps/steps.ts';
import { useDocument, useEditor, useReportId } from '../use-report.ts';
import { guestSignature, withHolder } from './handover.ts';

/**
 * What driver B sees in place of the owner's screens. Setting a title redraws the navigator, which
 * without `memo` would redraw this and set the title again.
 */
export const LentScreen = memo(Lent);

function Lent(): ReactNode {
  const { t } = useTranslation();
  const { screenLock } = useDevice();
  const { current, edit } = useEditor();
  const reportId = useReportId();
  const signed = useDocument((document) => guestSignature(document) !== null);

  async function takeBack(): Promise<void> {
    if (!(await screenLock.isOwner(t('lent.unlock')))) return;
    edit((document) => withHolder(document, 'A'));
    router.push(`/reports/${reportId}`);
    openStep(reportId, 'review');
  }

  return (
    <Screen
      title={t('report.title')}
      footer={
        <>
          <Button
            kind={signed ? 'primary' : 'plain'}
            icon={LockKeyhole}
            label={t('lent.takeBack')}
            onPress={takeBack}
          />
          {!signed && (
            <Button
              label={t('lent.begin')}
              onPress={() => openStep(reportId, nextStep(current()))}
            />
          )}
        </>
      }
    >
      {signed ? (
        <EmptyState
          tone="success"
          icon={CircleCheck}
          title={t('lent.signed')}
          text={t('lent.signedHint')}
        />
      ) : (
        <EmptyState icon={UserPen} title={t('lent.fillIn')} text={t('lent.fillInHint')} />
      )}
    </Screen>
  );
}
