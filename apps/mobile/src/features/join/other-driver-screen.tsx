import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useContinue, useTurnPage } from '../../parts/report/navigation.ts';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useDocument, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { useAction } from '../../parts/use-action.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { chooseOnePhone, chooseTwoPhones } from '../../reports/commands/one-phone.ts';
import { guestOf } from '../../reports/document.ts';
import { isDone } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { Answer, FailureNotice, Notice, Screen, Section } from '../../ui/index.ts';

export const OtherDriverScreen = withReport(OtherDriver, { step: 'other-driver' });

function OtherDriver(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const session = useSession();
  const id = useReportId();
  const guest = useDocument(guestOf);
  const hasPhotos = useDocument((document) => isDone(document, 'photos'));
  const goOn = useContinue('other-driver');
  const turnPage = useTurnPage();

  const twoPhones = useAction(async () => {
    if (guest?.fullName && !(await ask(t('onePhone.cancel', { returnObjects: true })))) return;
    await chooseTwoPhones(session, id);
    turnPage('invite');
  });

  function onePhone(): void {
    chooseOnePhone(session, id);
    goOn();
  }

  return (
    <Screen title={t('step.other-driver')}>
      <SyncNotice />
      <Notice
        tone={hasPhotos ? 'success' : 'warning'}
        icon={CarFront}
        {...t(hasPhotos ? 'otherDriver.moveCars' : 'otherDriver.photosFirst', {
          returnObjects: true,
        })}
      />
      <Section title={t('otherDriver.question')}>
        <Answer
          icon={QrCode}
          {...t('otherDriver.theirPhone', { returnObjects: true })}
          onPress={twoPhones.run}
        />
        <Answer
          icon={Smartphone}
          {...t('otherDriver.thisPhone', { returnObjects: true })}
          onPress={onePhone}
        />
        <Answer
          icon={UserX}
          {...t('otherDriver.notHere', { returnObjects: true })}
          onPress={() => router.push(`/reports/${id}/own-record`)}
        />
        <FailureNotice failure={twoPhones.failure} />
      </Section>
    </Screen>
  );
}
