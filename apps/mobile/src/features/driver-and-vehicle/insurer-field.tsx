import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useReportId } from '../../parts/report/use-report.ts';
import { ownSection } from '../../reports/shown-report.ts';
import {
  Column,
  FIELD_BOX,
  FieldError,
  Icon,
  Inline,
  Text,
  Touchable,
  useColours,
} from '../../ui/index.ts';

export function InsurerField(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const reportId = useReportId();
  const name = useDocument((document) => ownSection(document).insurerName);
  const error = useChecked() && name === '' ? t('mistake.required') : null;
  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {t('field.insurerName')}
      </Text>
      <Touchable
        aria-label={name ? `${t('field.insurerName')}: ${name}` : t('insurer.choose')}
        onPress={() => router.push(`/reports/${reportId}/insurer`)}
        style={[
          FIELD_BOX,
          { justifyContent: 'center', borderColor: error ? colours.danger : colours.outline },
        ]}
      >
        <Inline>
          <Column fill>
            <Text colour={name ? 'text' : 'muted'}>{name || t('insurer.choose')}</Text>
          </Column>
          <Icon glyph={ChevronRight} colour="muted" size={20} />
        </Inline>
      </Touchable>
      <FieldError error={error} />
    </Column>
  );
}
