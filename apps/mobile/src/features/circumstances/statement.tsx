import { draftedStatement } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { useDocument } from '../../parts/report/use-report.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Card, Column, Section, Text } from '../../ui/index.ts';

/** What the app drafted, and beneath it the field for the driver's own words. */
export function Statement(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const drafted = useDocument((document) => draftedStatement(ownSection(document), language));
  return (
    <Section title={t('circumstances.statement')} hint={t('circumstances.statementHint')}>
      <Card>
        {drafted !== '' && (
          <Column gap="xs">
            <Text variant="strong">{drafted}</Text>
            <Text variant="caption" colour="muted">
              {t('circumstances.drafted')}
            </Text>
          </Column>
        )}
        <SectionField field="statement" />
      </Card>
    </Section>
  );
}
