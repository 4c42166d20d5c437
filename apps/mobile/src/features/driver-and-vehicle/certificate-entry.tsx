import {
  parseOwnerNumber,
  parsePlate,
  parseRegistrationQr,
  type Registration,
} from '@tutanak/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldInput } from '../../parts/fields/field-input.tsx';
import { useEditor } from '../../parts/report/use-report.ts';
import { Scanner } from '../../parts/scanner.tsx';
import { fieldText } from '../../reports/edits.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FieldError, Screen, Section, TextField } from '../../ui/index.ts';

/** The owner's number is used for one look-up, so it lives only as long as this screen. */
export function CertificateEntry({
  onRead,
}: {
  onRead: (registration: Registration) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { account } = useSession();
  const { current } = useEditor();
  const [typedPlate, setTypedPlate] = useState(() => fieldText(current(), 'plate'));
  const [typedNumber, setTypedNumber] = useState('');
  const [checked, setChecked] = useState(false);
  const [strangeCode, setStrangeCode] = useState(false);
  const hasScanned = useRef(false);
  const plate = parsePlate(typedPlate);
  const number = parseOwnerNumber(typedNumber);

  function scan(text: string): void {
    const registration = parseRegistrationQr(text);
    if (!registration.ok) return setStrangeCode(true);
    if (hasScanned.current) return;
    hasScanned.current = true;
    haptics.tap();
    onRead(registration.value);
  }

  function find(): void {
    if (plate.ok && number.ok) onRead({ plate: plate.value, ownerNumber: number.value });
    else setChecked(true);
  }

  return (
    <Screen
      title={t('certificate.title')}
      footer={account && <Button label={t('certificate.find')} onPress={find} />}
    >
      <Section title={t('certificate.heading')}>
        <Scanner onScan={scan} />
        <FieldError error={strangeCode ? t('certificate.notACertificate') : null} />
      </Section>
      {account && (
        <Section title={t('certificate.noQr')}>
          <FieldInput
            field="plate"
            text={typedPlate}
            onType={setTypedPlate}
            checked={checked}
            required
            hasNext
          />
          <TextField
            label={t('certificate.ownerNumber')}
            hint={t('certificate.ownerNumberHint')}
            value={typedNumber}
            onChangeText={setTypedNumber}
            error={checked && !number.ok ? t(`mistake.${number.reason}`) : null}
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={find}
          />
        </Section>
      )}
    </Screen>
  );
}
