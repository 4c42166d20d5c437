import { dayInIstanbul } from '@tutanak/domain';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionalFields } from '../../parts/fields/optional-fields.tsx';
import { SectionFields } from '../../parts/fields/section-field.tsx';
import { useVehicleChoices, VehiclePicker } from '../../parts/fields/vehicle-picker.tsx';
import { useDocument, useReportId } from '../../parts/report/use-report.ts';
import { chooseVehicle, markPlateAsForeign } from '../../reports/commands/details.ts';
import { isLent } from '../../reports/document.ts';
import { ownSection, shownReport } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Answer, Card, Choice, List, Section } from '../../ui/index.ts';
import { InsurerField } from './insurer-field.tsx';

/** `whole` adds the driver's known vehicles and the optional fields. */
export function VehicleFields({ whole }: { whole: boolean }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const reportId = useReportId();
  const foreignPlate = useDocument((document) => ownSection(document).foreignPlate);

  return (
    <Section title={t('details.vehicle')}>
      {whole && <KnownVehicles />}
      {!foreignPlate && (
        <Answer
          icon={ScanLine}
          title={t('certificate.scan')}
          detail={t('certificate.scanHint')}
          onPress={() => router.push(`/reports/${reportId}/certificate`)}
        />
      )}
      <List>
        <Card>
          <SectionFields
            fields={
              foreignPlate ? ['plate', 'plateCountry', 'make', 'model'] : ['plate', 'make', 'model']
            }
          />
        </Card>
        <Choice
          role="checkbox"
          label={t('details.foreignPlate')}
          checked={foreignPlate}
          onPress={() => markPlateAsForeign(session, reportId, !foreignPlate)}
        />
      </List>
      <OptionalFields
        offered={whole}
        title={t('details.moreVehicle')}
        fields={['chassisNo', 'vehicleUse', 'trailerPlate']}
      />
    </Section>
  );
}

export function PolicyFields({ whole }: { whole: boolean }): ReactNode {
  const { t } = useTranslation();
  const foreignPlate = useDocument((document) => ownSection(document).foreignPlate);

  return (
    <Section title={t('details.policy')} hint={foreignPlate ? undefined : t('details.policyHint')}>
      <Card>
        <InsurerField />
        <SectionFields fields={foreignPlate ? ['greenCardNo', 'policyNo'] : ['policyNo']} />
      </Card>
      <OptionalFields
        offered={whole}
        title={t('details.morePolicy')}
        fields={['policyholder', 'policyStart', 'policyEnd', 'agencyNo']}
      />
    </Section>
  );
}

function KnownVehicles(): ReactNode {
  const session = useSession();
  const id = useReportId();
  const day = useDocument((document) => dayInIstanbul(shownReport(document).scene.occurredAt));
  const vehicles = useVehicleChoices(day);
  const picked = useDocument((document) =>
    vehicles.find(({ plate }) => plate === ownSection(document).plate),
  );
  // A guest sees none of the owner's.
  if (useDocument(isLent)) return null;

  return (
    <VehiclePicker
      vehicles={vehicles}
      day={day}
      picked={picked}
      onPick={(vehicle) => chooseVehicle(session, id, vehicle)}
    />
  );
}
