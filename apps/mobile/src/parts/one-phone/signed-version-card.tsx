import { formatInstant, type Signing } from '@tutanak/domain';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section } from '../../ui/index.ts';
import { SharePdfButton } from '../report/share-pdf-button.tsx';
import { useReport } from '../report/use-report.ts';

export function SignedVersionCard({ signing }: { signing: Signing }): ReactNode {
  const { t } = useTranslation();
  const { id, myRole } = useReport();
  return (
    <Card>
      <Section
        title={t('receipt.signedVersion')}
        hint={t('receipt.signedVersionHint', { time: formatInstant(signing.signedAt) })}
      >
        <SharePdfButton pdf="signed" kind="secondary" />
        {myRole === 'A' && (
          <Button
            kind="plain"
            icon={ReceiptText}
            label={t('receipt.entry')}
            onPress={() => router.push(`/reports/${id}/receipt`)}
          />
        )}
      </Section>
    </Card>
  );
}
