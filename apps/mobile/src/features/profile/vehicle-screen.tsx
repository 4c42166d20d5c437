import { BLANK_VEHICLE, insurerCodeOf, parseTypedField } from '@tutanak/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FieldInput } from '../../parts/fields/field-input.tsx';
import { useToday } from '../../parts/use-now.ts';
import { useSession } from '../../session/use-session.ts';
import { stored } from '../../storage/stored.ts';
import { Button, Card, Screen, showGoodNews, Text } from '../../ui/index.ts';

const REQUIRED = ['plate', 'make', 'model'] as const;
const FIELDS = [...REQUIRED, 'insurerName', 'policyNo'] as const;
type Typed = Partial<Record<(typeof FIELDS)[number], string>>;

/** Saves a car that is insured in someone else's name, so that a report has it ready. */
export function VehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { savedDetails, storage } = useSession();
  // Stored, so that going off to find the papers loses nothing.
  const [form] = useState(() => stored<Typed>(storage, 'vehicle-form', {}));
  const typed = useStore(form);
  const [checked, setChecked] = useState(false);

  function save(): void {
    const vehicle = { ...BLANK_VEHICLE };
    for (const field of FIELDS) {
      const parsed = parseTypedField(field, typed[field] ?? '', { foreignPlate: false, today });
      if (!parsed.ok) return setChecked(true);
      vehicle[field] = parsed.value;
    }
    if (REQUIRED.some((field) => vehicle[field] === '')) return setChecked(true);

    savedDetails.change({
      vehicles: [{ ...vehicle, insurerCode: insurerCodeOf(vehicle.insurerName) }],
    });
    router.back();
    setChecked(false);
    form.save({});
    showGoodNews(t('licence.saved'));
  }

  return (
    <Screen
      title={t('details.vehicle')}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <Text colour="muted">{t('licence.vehicleHint')}</Text>
      <Card>
        {FIELDS.map((field, index) => (
          <FieldInput
            key={field}
            field={field}
            text={typed[field] ?? ''}
            onType={(text) => form.save({ ...form.getState(), [field]: text })}
            checked={checked}
            required={index < REQUIRED.length}
            hasNext={field !== FIELDS.at(-1)}
          />
        ))}
      </Card>
    </Screen>
  );
}
