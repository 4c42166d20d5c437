import { policiesDueSoon } from '@tutanak/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { policyName, timeLeft } from '../../parts/policies/describe-policy.ts';
import { policyPath } from '../../parts/policies/policy-path.ts';
import { usePolicies } from '../../parts/policies/use-policies.ts';
import { Notice, useToday } from '../../ui/index.ts';

export function RenewalBanner(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [first, ...others] = policiesDueSoon(usePolicies().data?.policies ?? [], today);
  if (!first) return null;

  const lines = [policyName(t, first)];
  if (others.length > 0) lines.push(t('policies.moreDue', { count: others.length }));
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={timeLeft(t, first, 'due_soon', today)}
      text={lines.join('\n')}
      action={{ label: t('policies.see'), onPress: () => router.push(policyPath(first)) }}
    />
  );
}
