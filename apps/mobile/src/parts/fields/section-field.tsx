import type { PartyField } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { typeField } from '../../reports/commands/details.ts';
import { isLent } from '../../reports/document.ts';
import { fieldText } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { requiredFields } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { useChecked } from '../report/step-screen.tsx';
import { useDocument, useReportId } from '../report/use-report.ts';
import { FieldInput } from './field-input.tsx';

interface SectionFieldProps {
  field: PartyField;
  hasNext?: boolean;
}

/** A field that writes straight into the report. A keystroke redraws this field alone. */
export function SectionField({ field, hasNext }: SectionFieldProps): ReactNode {
  const session = useSession();
  const reportId = useReportId();
  const checked = useChecked();
  const text = useDocument((document) => fieldText(document, field));
  const required = useDocument((document) => requiredFields(document).includes(field));
  const foreignPlate = useDocument((document) => ownSection(document).foreignPlate);
  const lent = useDocument(isLent);

  return (
    <FieldInput
      field={field}
      text={text}
      onType={(typed) => typeField(session, reportId, field, typed)}
      checked={checked}
      required={required}
      foreignPlate={foreignPlate}
      forGuest={lent}
      hasNext={hasNext}
    />
  );
}

/** The return key leads from each to the next. */
export function SectionFields({ fields }: { fields: PartyField[] }): ReactNode {
  return fields.map((field) => (
    <SectionField key={field} field={field} hasNext={field !== fields.at(-1)} />
  ));
}
