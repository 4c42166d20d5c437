import { dayInIstanbul, driverDetailsOf, vehicleDetailsOf, withVehicle } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LicenceClassPicker } from '../../parts/fields/licence-class-picker.tsx';
import { OptionalFields } from '../../parts/fields/optional-fields.tsx';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { useVehicleChoices, VehiclePicker } from '../../parts/fields/vehicle-picker.tsx';
import { StepScreen, useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { chooseVehicle } from '../../reports/commands/start.ts';
import { isLent } from '../../reports/document.ts';
import { withForeignPlate, withPartyEdit } from '../../reports/edits.ts';
import { ownSection, shownReport } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Card, Choice, List, Section } from '../../ui/index.ts';
import { InsurerField } from './insurer-field.tsx';

export const DriverAndVehicleScreen = withReport(DriverAndVehicle, { editing: true });

function DriverAndVehicle(): ReactNode {
  const { t } = useTranslation();
  const { savedDetails } = useSession();
  const { current, edit } = useEditor();
  const foreignPlate = useDocument((document) => ownSection(document).foreignPlate);
  // A driver who was handed the phone neither sees its owner's saved details nor adds to them.
  const ownsPhone = !useDocument(isLent);

  function remember(): void {
    const section = ownSection(current());
    const saved = withVehicle(savedDetails.get(), vehicleDetailsOf(section));
    savedDetails.save({ ...saved, driver: driverDetailsOf(section) });
  }

  return (
    <StepScreen step="details" onDone={ownsPhone ? remember : undefined}>
      <Section title={t('details.licence')}>
        <Card>
          <SectionField field="licenceNo" />
          <LicenceClass />
          <SectionField field="licenceDate" />
        </Card>
        <OptionalFields
          title={t('details.moreDriver')}
          fields={['phone', 'email', 'address', 'licencePlace']}
        />
      </Section>
      <Section title={t('details.vehicle')}>
        {ownsPhone && <KnownVehicles />}
        <List>
          <Card>
            <SectionField field="plate" />
          </Card>
          <Choice
            role="checkbox"
            label={t('details.foreignPlate')}
            checked={foreignPlate}
            onPress={() => edit((document) => withForeignPlate(document, !foreignPlate))}
          />
          <Card>
            {foreignPlate && <SectionField field="plateCountry" />}
            <SectionField field="make" />
            <SectionField field="model" />
          </Card>
        </List>
        <OptionalFields
          title={t('details.moreVehicle')}
          fields={['chassisNo', 'vehicleUse', 'trailerPlate']}
        />
      </Section>
      <Section title={t('details.policy')}>
        <Card>
          <InsurerField />
          {foreignPlate && <SectionField field="greenCardNo" />}
          <SectionField field="policyNo" />
        </Card>
        <OptionalFields
          title={t('details.morePolicy')}
          fields={['policyholder', 'policyStart', 'policyEnd', 'agencyNo']}
        />
      </Section>
    </StepScreen>
  );
}

function LicenceClass(): ReactNode {
  const { edit } = useEditor();
  const checked = useChecked();
  const value = useDocument((document) => ownSection(document).licenceClass);
  return (
    <LicenceClassPicker
      value={value}
      checked={checked}
      onPick={(licenceClass) => edit((document) => withPartyEdit(document, { licenceClass }))}
    />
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
  return (
    <VehiclePicker
      vehicles={vehicles}
      day={day}
      picked={picked}
      onPick={(vehicle) => chooseVehicle(session, id, vehicle)}
    />
  );
}
