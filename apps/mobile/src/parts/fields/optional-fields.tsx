import type { PartyField } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fieldText } from '../../reports/edits.ts';
import { Fold } from '../../ui/index.ts';
import { useDocument } from '../report/use-report.ts';
import { SectionField } from './section-field.tsx';

/** Boxes of the paper form that a report can do without. What they hold is never out of sight. */
export function OptionalFields({
  title,
  fields,
}: {
  title: string;
  fields: PartyField[];
}): ReactNode {
  const { t } = useTranslation();
  const given = useDocument((document) =>
    fields.flatMap((field) => fieldText(document, field) || []).join(' · '),
  );
  const wrong = useDocument(({ halfTyped }) => fields.find((field) => field in halfTyped));
  return (
    <Fold
      title={title}
      summary={given || t('details.optional')}
      error={wrong ? t('details.mendInside', { field: t(`field.${wrong}`) }) : null}
    >
      {fields.map((field) => (
        <SectionField key={field} field={field} />
      ))}
    </Fold>
  );
}
