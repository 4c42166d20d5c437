import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LicenceClassPicker } from '../../parts/fields/licence-class-picker.tsx';
import { LicencePicture } from '../../parts/fields/licence-picture.tsx';
import { OptionalFields } from '../../parts/fields/optional-fields.tsx';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useReportId } from '../../parts/report/use-report.ts';
import { typeField } from '../../reports/commands/details.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Card, Section } from '../../ui/index.ts';
import type { Topic } from './topics.ts';

interface DriverFieldsProps {
  asked: Topic[];
  /** With the optional fields. */
  whole: boolean;
}

export function DriverFields({ asked, whole }: DriverFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t(asked.includes('licence') ? 'details.licence' : 'licence.phone')}>
      <Card>
        {asked.includes('licence') && (
          <>
            <LicencePicture />
            <LicenceClass />
            <SectionField field="licenceNo" hasNext />
            <SectionField field="licenceDate" hasNext={asked.includes('phone')} />
          </>
        )}
        {asked.includes('phone') && <SectionField field="phone" />}
      </Card>
      <OptionalFields
        offered={whole}
        title={t('details.moreDriver')}
        fields={['email', 'address', 'licencePlace']}
      />
    </Section>
  );
}

function LicenceClass(): ReactNode {
  const session = useSession();
  const reportId = useReportId();
  const checked = useChecked();
  const value = useDocument((document) => ownSection(document).licenceClass);
  return (
    <LicenceClassPicker
      value={value}
      checked={checked}
      onPick={(name) => typeField(session, reportId, 'licenceClass', name)}
    />
  );
}
