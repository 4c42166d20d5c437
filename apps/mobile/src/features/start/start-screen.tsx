import { BLANK_VEHICLE, dayInIstanbul, isInFuture, parsePlate } from '@tutanak/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FieldInput } from '../../parts/fields/field-input.tsx';
import { useVehicleChoices, VehiclePicker } from '../../parts/fields/vehicle-picker.tsx';
import { enterReport } from '../../parts/report/navigation.ts';
import { SafetyQuestions } from '../../parts/safety/safety-questions.tsx';
import { startReport } from '../../reports/commands/start.ts';
import { withSceneEdit, withTyping } from '../../reports/edits.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import type { Stored } from '../../storage/stored.ts';
import { Button, Card, Screen, Section } from '../../ui/index.ts';
import type { SceneChange } from './find-place.ts';
import { SceneFields } from './scene-fields.tsx';
import { changeStartForm, openStartForm, type StartForm } from './start-form.ts';

export function StartScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SafetyQuestions title={t('start.title')}>
      <Start />
    </SafetyQuestions>
  );
}

function Start(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const session = useSession();
  const [form] = useState(() => openStartForm(session, device));
  const [checked, setChecked] = useState(false);
  const day = useStore(form, ({ scene }) => dayInIstanbul(scene.occurredAt));
  const pickedPlate = useStore(form, (values) => values.pickedPlate);
  const vehicles = useVehicleChoices(day);
  const vehicle =
    pickedPlate === null ? vehicles[0] : vehicles.find(({ plate }) => plate === pickedPlate);

  // Leaving on purpose gives the form up. A killed app never gets here.
  useEffect(() => () => changeStartForm(form, { keptUntil: new Date().toISOString() }), [form]);

  function start({ foreignPlate }: { foreignPlate: boolean }): void {
    const { account, reports, savedDetails } = session;
    const { reportId, scene, typedPlate } = form.getState();
    if (isInFuture(scene.occurredAt, new Date())) return;
    if (!vehicle && !foreignPlate && !parsePlate(typedPlate).ok) return setChecked(true);

    const section = {
      ...savedDetails.get().driver,
      ...(vehicle ?? { ...BLANK_VEHICLE, foreignPlate }),
    };
    startReport(session, { id: reportId, driver: account, scene, section });
    if (!vehicle) reports.edit(reportId, (document) => withTyping(document, 'plate', typedPlate));
    enterReport(reportId, 'photos');
  }

  return (
    <Screen
      title={t('start.title')}
      footer={<Button label={t('start.start')} onPress={() => start({ foreignPlate: false })} />}
    >
      <Section title={t('start.vehicle')}>
        <VehiclePicker
          vehicles={vehicles}
          day={day}
          picked={vehicle}
          onPick={({ plate }) => changeStartForm(form, { pickedPlate: plate })}
        />
        {!vehicle && (
          <Card>
            <TypedPlate form={form} checked={checked} />
            {checked && (
              <Button
                kind="plain"
                label={t('start.foreign')}
                onPress={() => start({ foreignPlate: true })}
              />
            )}
          </Card>
        )}
      </Section>
      <Section title={t('step.scene')}>
        <StartScene form={form} />
      </Section>
    </Screen>
  );
}

function TypedPlate({ form, checked }: { form: Stored<StartForm>; checked: boolean }): ReactNode {
  const text = useStore(form, (values) => values.typedPlate);
  return (
    <FieldInput
      field="plate"
      text={text}
      required
      checked={checked}
      onType={(typedPlate) => changeStartForm(form, { typedPlate, pickedPlate: '' })}
    />
  );
}

function StartScene({ form }: { form: Stored<StartForm> }): ReactNode {
  const { reports } = useSession();
  const scene = { current: () => form.getState().scene, subscribe: form.subscribe };

  // Nobody waits for the location: when it comes after Start, it goes into the report.
  function change(next: SceneChange): void {
    const values = form.getState();
    if (reports.get(values.reportId))
      reports.edit(values.reportId, (document) =>
        withSceneEdit(document, next(shownReport(document).scene)),
      );
    else changeStartForm(form, { scene: { ...values.scene, ...next(values.scene) } });
  }

  return <SceneFields scene={scene} onChange={change} locateAtOnce />;
}
