import {
  ALONE_REASONS,
  BLANK_VEHICLE,
  dayInIstanbul,
  isInFuture,
  parsePartyField,
  type Scene,
} from '@tutanak/domain';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLanguage } from '../../i18n/use-language.ts';
import { FieldInput } from '../../parts/fields/field-input.tsx';
import { useVehicleChoices, VehiclePicker } from '../../parts/fields/vehicle-picker.tsx';
import { enterReport } from '../../parts/report/navigation.ts';
import { SafetyQuestions } from '../../parts/safety/safety-questions.tsx';
import { typeField } from '../../reports/commands/details.ts';
import { startReport } from '../../reports/commands/start.ts';
import { withSceneEdit } from '../../reports/edits.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import type { Stored } from '../../storage/stored.ts';
import { Button, Card, Notice, Screen, Section } from '../../ui/index.ts';
import type { SceneChange } from './find-place.ts';
import { SceneFields } from './scene-fields.tsx';
import { changeStartForm, openStartForm, type StartForm } from './start-form.ts';

export function StartScreen(): ReactNode {
  const { t } = useTranslation();
  const { alone } = useLocalSearchParams();
  const aloneBecause = ALONE_REASONS.find((reason) => reason === alone) ?? null;
  // It was the questions that led to a record of one's own.
  const [answered, setAnswered] = useState(aloneBecause !== null);

  if (answered) return <Start aloneBecause={aloneBecause} />;
  return <SafetyQuestions title={t('start.title')} onPassed={() => setAnswered(true)} />;
}

function Start({ aloneBecause }: Pick<Scene, 'aloneBecause'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const session = useSession();
  const { account, clock, known } = session;
  const [form] = useState(() => openStartForm(session));
  const [checked, setChecked] = useState(false);
  const day = useStore(form, ({ scene }) => dayInIstanbul(scene.occurredAt));
  const pickedPlate = useStore(form, (values) => values.pickedPlate);
  const vehicles = useVehicleChoices(day);
  const vehicle =
    pickedPlate === null ? vehicles[0] : vehicles.find(({ plate }) => plate === pickedPlate);

  // Leaving on purpose gives the form up. A killed app never gets here.
  useFocusEffect(
    useCallback(
      () => () => changeStartForm(form, { keptUntil: clock.now().toISOString() }),
      [clock, form],
    ),
  );

  function start({ foreignPlate }: { foreignPlate: boolean }): void {
    const { reportId, scene, suggestedTime, typedPlate } = form.getState();
    if (isInFuture(scene.occurredAt, clock.now())) return;
    if (!vehicle && !foreignPlate && !parsePartyField('plate', typedPlate, { foreignPlate }).ok)
      return setChecked(true);

    const section = {
      ...known.driver(),
      ...(vehicle ?? { ...BLANK_VEHICLE, foreignPlate }),
      language,
    };
    startReport(session, {
      id: reportId,
      driver: account,
      scene: { ...scene, aloneBecause },
      suggestedTime,
      section,
    });
    if (!vehicle) typeField(session, reportId, 'plate', typedPlate);
    enterReport(reportId, 'photos');
  }

  return (
    <Screen
      title={t(aloneBecause ? 'step.own-record' : 'start.title')}
      footer={
        <Button
          label={t(aloneBecause ? 'common.continue' : 'start.start')}
          onPress={() => start({ foreignPlate: false })}
        />
      }
    >
      {!account && <Notice tone="info" text={t('signedOut.atStart')} />}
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
  const { t } = useTranslation();
  const text = useStore(form, (values) => values.typedPlate);
  return (
    <FieldInput
      field="plate"
      text={text}
      hint={t('start.plateHint')}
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
