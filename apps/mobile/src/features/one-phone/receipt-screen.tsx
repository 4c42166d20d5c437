import { claimLink, formatFingerprint, formatInstant, partyOf } from '@tutanak/domain';
import { Redirect, router } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Vehicles } from '../../parts/report-card/vehicles.tsx';
import { useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { useRuntime } from '../../session/runtime.ts';
import { Button, Card, Column, Facts, QrCode, Screen, Text } from '../../ui/index.ts';

export const ReceiptScreen = withReport(Receipt);

/** All that driver B needs fits in one photo: it may be the only thing that they leave with. */
function Receipt(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl, device } = useRuntime();
  const report = useReport();
  const { signing } = report;
  const owner = signing && partyOf(signing.content, 'A');
  if (!signing || !owner) return <Redirect href={`/reports/${report.id}/review`} />;

  const vehicles = signing.content.parties.map(({ role, section }) => ({ role, ...section }));
  const link = claimLink(apiUrl, report.id);
  return (
    <Screen title={t('receipt.title')}>
      <Card>
        <Vehicles vehicles={vehicles} />
        <Facts
          facts={[
            { label: t('common.driver', { role: 'A' }), value: owner.fullName },
            { label: t('field.insurerName'), value: owner.section.insurerName },
            { label: t('field.policyNo'), value: owner.section.policyNo },
          ]}
        />
        <Column gap="xs">
          <Text variant="caption" colour="muted">
            {t('receipt.fingerprint')}
          </Text>
          <Text variant="label">{formatFingerprint(signing.fingerprint)}</Text>
        </Column>
        {signing.claimable && <QrCode text={link} label={t('receipt.qr')} />}
        <Text variant="caption" centred>
          {t(signing.claimable ? 'receipt.claim' : 'receipt.visitor')}
        </Text>
        <Facts facts={[{ label: t('receipt.signedAt'), value: formatInstant(signing.signedAt) }]} />
      </Card>
      <Button label={t('common.done')} onPress={() => router.back()} />
      {signing.claimable && (
        <Button
          kind="plain"
          icon={Share}
          label={t('invite.sendLink')}
          onPress={() => device.otherApps.shareText(t('receipt.message', { link }))}
        />
      )}
    </Screen>
  );
}
