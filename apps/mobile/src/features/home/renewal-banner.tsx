import { daysBetween, formatPlate, policiesWithStatus } from '@tutanak/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { policyName, timeLeft } from '../../parts/policies/describe-policy.ts';
import { policyPath } from '../../parts/policies/policy-path.ts';
import { usePolicies } from '../../parts/policies/use-policies.ts';
import { useToday } from '../../parts/use-now.ts';
import {
  Column,
  Icon,
  RADIUS,
  ROW_STYLE,
  Text,
  TONES,
  Touchable,
  useColours,
  type Glyph,
  type Tone,
} from '../../ui/index.ts';

/** For a vehicle whose compulsory traffic insurance has run out. */
export function LapsedCoverBanner(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const policies = usePolicies().data?.policies ?? [];
  const [first, ...others] = policiesWithStatus('lapsed', policies, today);
  if (!first?.vehicle) return null;

  const lines = [t('policies.trafficEndedAgo', { count: daysBetween(first.endDate, today) })];
  if (others.length > 0) lines.push(t('policies.moreLapsed', { count: others.length }));
  return (
    <Banner
      tone="danger"
      icon={ShieldAlert}
      title={t('policies.uninsured', { plate: formatPlate(first.vehicle.plate) })}
      lines={lines}
      path={others.length > 0 ? '/policies' : policyPath(first)}
    />
  );
}

export function RenewalBanner(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const policies = usePolicies().data?.policies ?? [];
  const [first, ...others] = policiesWithStatus('due_soon', policies, today);
  if (!first) return null;

  const lines = [policyName(t, first)];
  if (others.length > 0) lines.push(t('policies.moreDue', { count: others.length }));
  return (
    <Banner
      tone="warning"
      icon={CalendarClock}
      title={timeLeft(t, first, 'due_soon', today)}
      lines={lines}
      path={others.length > 0 ? '/policies' : policyPath(first)}
    />
  );
}

interface BannerProps {
  tone: Tone;
  icon: Glyph;
  title: string;
  lines: string[];
  path: string;
}

function Banner({ tone, icon, title, lines, path }: BannerProps): ReactNode {
  const colours = useColours();
  const { ink, fill } = TONES[tone];
  return (
    <Touchable
      onPress={() => router.push(path)}
      style={[ROW_STYLE, { borderRadius: RADIUS, backgroundColor: colours[fill] }]}
    >
      <Icon glyph={icon} colour={ink} />
      <Column gap="xs" fill>
        <Text variant="strong" colour={ink}>
          {title}
        </Text>
        <Text variant="caption">{lines.join('\n')}</Text>
      </Column>
      <Icon glyph={ChevronRight} colour={ink} size={20} />
    </Touchable>
  );
}
