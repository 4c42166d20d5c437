import type { PartyField } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { halfTypedOf } from '../../reports/document.ts';
import { fieldText } from '../../reports/edits.ts';
import { Fold } from '../../ui/index.ts';
import { useDocument } from '../report/use-report.ts';
import { SectionFields } from './section-field.tsx';

interface OptionalFieldsProps {
  title: string;
  fields: PartyField[];
  /** If not, they show only while one of them needs mending. */
  offered?: boolean;
}

/** Boxes of the paper form that a report can do without.  */
export function OptionalFields({ title, fields, offered = true }: OptionalFieldsProps): ReactNode {
  const { t } = useTranslation();
  const given = useDocument((document) =>
    fields.flatMap((field) => fieldText(document, field) || []).join(' · '),
  );
  const wrong = useDocument((document) => fields.find((field) => field in halfTypedOf(document)));
  const [wasWrong] = useState(wrong !== undefined);
  if (!offered && !wasWrong) return null;
  return (
    <Fold
      title={title}
      summary={given || t('details.optional')}
      error={wrong ? t('details.mendInside', { field: t(`field.${wrong}`) }) : null}
    >
      <SectionFields fields={fields} />
    </Fold>
  );
}
