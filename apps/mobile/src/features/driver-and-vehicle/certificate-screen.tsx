import { useMutation } from '@tanstack/react-query';
import type { Registration } from '@tutanak/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../../api/failure.ts';
import { useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { CallEmergencyButton } from '../../parts/safety/call-emergency-button.tsx';
import { lookUpVehicle } from '../../reports/commands/details.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, FailureNotice, Loading, Screen } from '../../ui/index.ts';
import { CertificateEntry } from './certificate-entry.tsx';

export const CertificateScreen = withReport(Certificate, { editing: true });

/** Fills in somebody else's car from its registration certificate. */
function Certificate(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const reportId = useReportId();
  const {
    mutate,
    reset,
    isPending,
    data: answer,
    error,
  } = useMutation({
    mutationFn: (registration: Registration) => lookUpVehicle(session, reportId, registration),
  });

  function lookUp(registration: Registration): void {
    // Given to `mutate`, this is not called once the driver has left the screen.
    mutate(registration, { onSuccess: (kind) => kind === 'found' && router.back() });
  }

  if (isPending || answer === 'found')
    return (
      <Screen title={t('certificate.title')}>
        <Loading />
      </Screen>
    );
  if (!answer && !error) return <CertificateEntry onRead={lookUp} />;

  const outcome = answer === 'no_cover' || answer === 'no_match' ? answer : 'not_looked_up';
  return (
    <Screen
      title={t('certificate.title')}
      footer={
        <>
          <Button kind="plain" label={t('certificate.typeRest')} onPress={router.back} />
          <Button
            icon={Camera}
            label={t('documents.add.certificate')}
            onPress={() => router.replace(`/reports/${reportId}/camera?kind=certificate`)}
          />
        </>
      }
    >
      <EmptyState
        tone={outcome === 'no_cover' ? 'warning' : 'info'}
        icon={outcome === 'no_cover' ? ShieldOff : ScanLine}
        title={t(`certificate.${outcome}.title`)}
        text={t(`certificate.${outcome}.text`)}
      />
      {outcome === 'no_cover' && <CallEmergencyButton />}
      {error && failureCodeOf(error) === 'lookup_quota_exceeded' && (
        <FailureNotice failure="lookup_quota_exceeded" />
      )}
      {(error || outcome === 'no_match') && (
        <Button kind="secondary" label={t('common.retry')} onPress={reset} />
      )}
    </Screen>
  );
}
