import { requiredDetails, type PartyField } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { isLent } from '../../reports/document.ts';
import { fieldText, withTyping } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { useChecked } from '../report/step-screen.tsx';
import { useDocument, useEditor } from '../report/use-report.ts';
import { FieldInput } from './field-input.tsx';

interface SectionFieldProps {
  field: PartyField;
  /** For a field that a report can otherwise do without. */
  required?: boolean;
}

/** A field that writes straight into the report. A keystroke redraws this field alone. */
export function SectionField({ field, required }: SectionFieldProps): ReactNode {
  const { edit } = useEditor();
  const checked = useChecked();
  const text = useDocument((document) => fieldText(document, field));
  const foreignPlate = useDocument((document) => ownSection(document).foreignPlate);
  const lent = useDocument(isLent);
  return (
    <FieldInput
      field={field}
      text={text}
      onType={(typed) => edit((document) => withTyping(document, field, typed))}
      checked={checked}
      required={required ?? requiredDetails({ foreignPlate }).includes(field)}
      foreignPlate={foreignPlate}
      forGuest={lent}
    />
  );
}
