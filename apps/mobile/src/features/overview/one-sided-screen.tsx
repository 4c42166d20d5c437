import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { changeStep } from '../../parts/report/navigation.ts';
import { SharePdfButton } from '../../parts/report/share-pdf-button.tsx';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useDocument, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { CallEmergencyButton } from '../../parts/safety/call-emergency-button.tsx';
import { isClosed } from '../../reports/document.ts';
import type { Step } from '../../reports/steps.ts';
import { Card, List, Row, Screen, Section } from '../../ui/index.ts';

const OWN_ACCOUNT: Step[] = ['photos', 'details', 'circumstances', 'damage'];

export const OneSidedScreen = withReport(OneSided);

function OneSided(): ReactNode {
  const { t } = useTranslation();
  const reportId = useReportId();
  const open = !useDocument(isClosed);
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
