import {
  BLANK_DRIVER,
  formatPartyField,
  isSame,
  LICENCE_FIELDS,
  parseTypedField,
} from '@tutanak/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SavedVehicles } from '../../parts/account/saved-vehicles.tsx';
import { FieldInput } from '../../parts/fields/field-input.tsx';
import { LicenceClassPicker } from '../../parts/fields/licence-class-picker.tsx';
import { LicencePicture } from '../../parts/fields/licence-picture.tsx';
import { useAsk } from '../../parts/use-ask.ts';
import { useToday } from '../../parts/use-now.ts';
import { useSession } from '../../session/use-session.ts';
import { stored } from '../../storage/stored.ts';
import { Button, Card, Screen, Section } from '../../ui/index.ts';

const FIELDS = [...LICENCE_FIELDS, 'phone'] as const;
type Field = (typeof FIELDS)[number];

/** Takes, on a quiet day, what would otherwise be typed at the roadside. Each keystroke is saved. */
export function LicenceScreen(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const today = useToday();
  const { savedDetails, storage } = useSession();
  const saved = useStore(savedDetails.state, ({ details }) => details.driver);
  // Text that does not parse yet. It is stored, so that going off to find the licence loses nothing.
  const [form] = useState(() =>
    stored<Partial<Record<Field, string>>>(storage, 'licence-form', {}),
  );
  const halfTyped = useStore(form);
  const [checked, setChecked] = useState(() => Object.values(halfTyped).some(Boolean));

  const textOf = (field: Field): string =>
    formatPartyField(field, saved[field]) || (halfTyped[field] ?? '');

  function type(field: Field, text: string): void {
    const parsed = parseTypedField(field, text, { foreignPlate: false, today });
    form.save({ ...form.getState(), [field]: parsed.ok ? '' : text });
    savedDetails.change({ driver: { [field]: parsed.ok ? parsed.value : '' } });
  }

  // What shows must be what is used, and the first release left whole values in the form.
  const saveWhatShows = useEffectEvent(() =>
    FIELDS.filter((field) => halfTyped[field]).forEach((field) => type(field, textOf(field))),
  );
  useEffect(() => saveWhatShows(), []);

  function finish(): void {
    if (FIELDS.some((field) => halfTyped[field])) setChecked(true);
    else router.back();
  }

  async function remove(): Promise<void> {
    if (!(await ask(t('licence.remove', { returnObjects: true })))) return;
    form.save({});
    savedDetails.change({ driver: BLANK_DRIVER });
  }

  function input(field: Field): ReactNode {
    return (
      <FieldInput
        field={field}
        text={textOf(field)}
        onType={(text) => type(field, text)}
        checked={checked}
        hasNext={field !== 'phone'}
      />
    );
  }

  return (
    <Screen
      title={t('licence.title')}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <Section title={t('details.licence')} hint={t('licence.savesItself')}>
        <Card>
          <LicencePicture />
          <LicenceClassPicker
            value={textOf('licenceClass')}
            checked={false}
            onPick={(name) => type('licenceClass', name)}
          />
          {input('licenceNo')}
          {input('licenceDate')}
          {input('phone')}
          {!isSame(saved, BLANK_DRIVER) && (
            <Button kind="plainDanger" label={t('licence.remove.action')} onPress={remove} />
          )}
        </Card>
      </Section>
      <SavedVehicles />
      <Button
        kind="secondary"
        icon={Plus}
        label={t('policies.addVehicle')}
        onPress={() => router.push('/vehicle')}
      />
    </Screen>
  );
}
