import {
  countCharacters,
  dayInIstanbul,
  MAX_STATEMENT_LENGTH,
  parseTypedField,
  withDateDots,
  type PartyField,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../session/runtime.ts';
import { TextField, type TextFieldProps } from '../../ui/index.ts';

type Keyboard = Partial<TextFieldProps>;

const CODE: Keyboard = { autoCapitalize: 'characters', autoCorrect: false };
const NAME: Keyboard = { autoCapitalize: 'words', autoCorrect: false };
const NUMBER: Keyboard = { inputMode: 'numeric' };
// Whichever separator the decimal pad offers is accepted, and so is none.
const DATE: Keyboard = { inputMode: 'decimal', shape: withDateDots };
const NO_AUTOFILL: Keyboard = { autoComplete: 'off', importantForAutofill: 'no' };

const KEYBOARDS: Record<PartyField, Keyboard> = {
  licenceNo: CODE,
  licenceClass: CODE,
  licenceDate: DATE,
  licencePlace: NAME,
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  address: { ...NAME, autoComplete: 'street-address' },
  plate: CODE,
  plateCountry: NAME,
  greenCardNo: CODE,
  make: NAME,
  model: NAME,
  chassisNo: CODE,
  vehicleUse: NAME,
  trailerPlate: CODE,
  insurerCode: NUMBER,
  insurerName: NAME,
  policyNo: CODE,
  policyholder: NAME,
  agencyNo: CODE,
  policyStart: DATE,
  policyEnd: DATE,
  statement: { multiline: true },
  speedKmh: NUMBER,
  brakeMarkMetres: NUMBER,
  otherPlate: CODE,
};

interface FieldInputProps extends Pick<TextFieldProps, 'hint' | 'hasNext'> {
  field: PartyField;
  text: string;
  onType: (text: string) => void;
  /** Whether to say yet what is wrong. */
  checked: boolean;
  required?: boolean;
  foreignPlate?: boolean;
  /** Keeps the keyboard from offering the phone number and addresses of the phone's owner. */
  forGuest?: boolean;
}

/** One typed field of a driver's section, with its label, keyboard and rule. */
export function FieldInput({
  field,
  text,
  onType,
  checked,
  required = false,
  foreignPlate = false,
  forGuest = false,
  hint,
  hasNext,
}: FieldInputProps): ReactNode {
  const { t } = useTranslation();
  const today = dayInIstanbul(useRuntime().clock.now());
  const parsed = parseTypedField(field, text, { foreignPlate, today });

  function error(): string | null {
    if (!parsed.ok)
      return checked || parsed.reason === 'too_long' ? t(`mistake.${parsed.reason}`) : null;
    return checked && required && parsed.value === '' ? t('mistake.required') : null;
  }

  const hints: Partial<Record<PartyField, string>> = {
    licenceNo: t('details.licenceNoHint'),
    licenceDate: t('details.licenceDateHint'),
    otherPlate: t('alone.plateHint'),
    statement: t('circumstances.count', {
      used: countCharacters(text),
      limit: MAX_STATEMENT_LENGTH,
    }),
  };

  return (
    <TextField
      label={t(`field.${field}`)}
      value={text}
      onChangeText={onType}
      error={error()}
      hint={hint ?? hints[field]}
      hasNext={hasNext}
      placeholder={KEYBOARDS[field] === DATE ? t('details.datePattern') : undefined}
      {...KEYBOARDS[field]}
      {...(forGuest && NO_AUTOFILL)}
    />
  );
}
