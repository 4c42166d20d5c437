import { deadlineAfter, formatDay, type Instant } from '@tutanak/domain';
import { useTranslation } from 'react-i18next';
import { useToday } from '../use-now.ts';

export function useHandInPeriod(occurredAt: Instant): { hasPassed: boolean; text: string } {
  const { t } = useTranslation();
  const lastDay = deadlineAfter(occurredAt);
  const hasPassed = lastDay < useToday();
  return {
    hasPassed,
    text: t(hasPassed ? 'handIn.passed' : 'handIn.by', { day: formatDay(lastDay) }),
  };
}
