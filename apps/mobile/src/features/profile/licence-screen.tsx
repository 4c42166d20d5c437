import { formatPartyField, LICENCE_FIELDS, parsePartyField } from '@tutanak/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FieldInput } from '../../parts/fields/field-input.tsx';
import { LicenceClassPicker } from '../../parts/fields/licence-class-picker.tsx';
import { useSession } from '../../session/use-session.ts';
import { stored } from '../../storage/stored.ts';
import { Button, Card, Screen, Section, showGoodNews } from '../../ui/index.ts';

const FIELDS = [...LICENCE_FIELDS, 'phone'] as const;
type Field = (typeof FIELDS)[number];
type Typed = Partial<Record<Field, string>>;

/** Takes, on a quiet day, what would otherwise be typed at the roadside. */
export function LicenceScreen(): ReactNode {
  const { t } = useTranslation();
  const { savedDetails, storage } = useSession();
  const saved = useStore(savedDetails.state, ({ details }) => details.driver);
  // Stored, so that going off to find the licence loses nothing.
  const [form] = useState(() => stored<Typed>(storage, 'licence-form', {}));
  const typed = useStore(form);
  const [checked, setChecked] = useState(false);

  const textOf = (field: Field): string => typed[field] ?? formatPartyField(field, saved[field]);
  const type = (field: Field, text: string): void =>
    form.save({ ...form.getState(), [field]: text });

  function save(): void {
    const driver = { ...saved };
    for (const field of FIELDS) {
      const parsed = parsePartyField(field, textOf(field), { foreignPlate: false });
      if (!parsed.ok || (isRequired(field) && parsed.value === '')) return setChecked(true);
      driver[field] = parsed.value;
    }
    savedDetails.save({ ...savedDetails.get(), driver });
    form.save({});
    showGoodNews(t('licence.saved'));
    router.back();
  }

  function input(field: Field): ReactNode {
    return (
      <FieldInput
        field={field}
        text={textOf(field)}
        onType={(text) => type(field, text)}
        checked={checked}
        required={isRequired(field)}
      />
    );
  }

  return (
    <Screen title={t('licence.title')} footer={<Button label={t('common.save')} onPress={save} />}>
      <Section title={t('details.licence')} hint={t('licence.why')}>
        <Card>
          {input('licenceNo')}
          <LicenceClassPicker
            value={textOf('licenceClass')}
            checked={checked}
            onPick={(name) => type('licenceClass', name)}
          />
          {input('licenceDate')}
        </Card>
      </Section>
      <Section title={t('licence.phone')} hint={t('licence.phoneHint')}>
        <Card>{input('phone')}</Card>
      </Section>
    </Screen>
  );
}

function isRequired(field: Field): boolean {
  return field !== 'phone';
}
