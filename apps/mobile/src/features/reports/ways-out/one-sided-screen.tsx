import { isOpen } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, List, Row, Screen, Section } from '../../../ui/index.ts';
import { SharePdfButton } from '../detail/share-pdf-button.tsx';
import { SectionField } from '../details/section-field.tsx';
import { CallEmergencyButton } from '../start/call-emergency-button.tsx';
import { changeStep } from '../steps/navigation.ts';
import type { Step } from '../steps/steps.ts';
import { SyncNotice } from '../sync/sync-notice.tsx';
import { useDocument, useReportId } from '../use-report.ts';
import { withReport } from '../with-report.tsx';

const OWN_ACCOUNT: Step[] = ['photos', 'details', 'circumstances', 'damage'];

export const OneSidedScreen = withReport(OneSided);

function OneSided(): ReactNode {
  const { t } = useTranslation();
  const reportId = useReportId();
  const open = useDocument(({ server }) => isOpen(server));
  return (
    <Screen title={t('oneSided.title')} footer={<SharePdfButton pdf="oneSided" kind="primary" />}>
      <Card>
        <Section title={t('oneSided.callTitle')} hint={t('oneSided.callText')}>
          <CallEmergencyButton />
        </Section>
      </Card>
      {open && (
        <Card>
          <SectionField field="otherPlate" />
        </Card>
      )}
      <Section title={t('oneSided.ownAccount')} hint={t('oneSided.ownAccountHint')}>
        {open && (
          <List>
            {OWN_ACCOUNT.map((step) => (
              <Row
                key={step}
                title={t(`step.${step}`)}
                onPress={() => changeStep(reportId, step)}
              />
            ))}
          </List>
        )}
      </Section>
      <SyncNotice />
    </Screen>
  );
}
