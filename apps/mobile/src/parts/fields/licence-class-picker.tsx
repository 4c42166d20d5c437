import { LICENCE_CLASSES } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Column, FieldError, Inline, Text } from '../../ui/index.ts';

// One alone would look as if it had been chosen.
const USUAL_CLASSES = ['A2', 'B', 'C'];

interface LicenceClassPickerProps {
  value: string;
  onPick: (licenceClass: string) => void;
  checked: boolean;
}

export function LicenceClassPicker({ value, onPick, checked }: LicenceClassPickerProps): ReactNode {
  const { t } = useTranslation();
  const [showAll, setShowAll] = useState(false);
  const offered = LICENCE_CLASSES.filter(
    (name) => showAll || USUAL_CLASSES.includes(name) || name === value,
  );
  return (
    <Column gap="xs">
      <Text variant="label">{t('field.licenceClass')}</Text>
      <Inline wrap>
        {offered.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            checked={name === value}
            onPress={() => onPick(name)}
          />
        ))}
        {!showAll && (
          <Button kind="plain" label={t('details.otherClasses')} onPress={() => setShowAll(true)} />
        )}
      </Inline>
      <FieldError error={checked && value === '' ? t('mistake.licence_class') : null} />
    </Column>
  );
}
