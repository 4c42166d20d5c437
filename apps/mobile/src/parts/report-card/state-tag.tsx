import type { ReportState } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type Tone } from '../../ui/index.ts';

const STATE_TONES: Record<ReportState, Tone> = {
  draft: 'neutral',
  awaiting_party_b: 'warning',
  awaiting_confirm: 'warning',
  submitting: 'info',
  submitted: 'info',
  // Green would read as "they will pay".
  accepted: 'info',
  rejected: 'danger',
  withdrawn: 'neutral',
};

export function StateTag({ state }: { state: ReportState }): ReactNode {
  const { t } = useTranslation();
  return <Tag tone={STATE_TONES[state]} label={t(`state.${state}`)} />;
}
