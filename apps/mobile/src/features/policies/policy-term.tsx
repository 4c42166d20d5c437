import {
  daysBetween,
  daysLeft,
  policyStatus,
  type Policy,
  type PolicyStatus,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { timeLeft } from '../../parts/policies/describe-policy.ts';
import { useToday } from '../../parts/use-now.ts';
import { Column, SPACE, Tag, Text, TONES, useColours, type Tone } from '../../ui/index.ts';

const STATUS_TONES: Record<PolicyStatus, Tone> = {
  upcoming: 'info',
  in_force: 'success',
  due_soon: 'warning',
  renewed: 'success',
  lapsed: 'danger',
  expired: 'neutral',
};

export interface PolicyInList {
  policy: Policy;
  /** All of the user's policies, since one of them may renew this one. */
  policies: Policy[];
}

/** Where a policy stands, in words and as a bar of the days gone and the days left. */
export function PolicyTerm({ policy, policies }: PolicyInList): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const today = useToday();
  const status = policyStatus(policy, policies, today);
  const tone = STATUS_TONES[status];
  const gone = Math.max(0, daysBetween(policy.startDate, today));
  const left = Math.max(0, daysLeft(policy, today));

  return (
    <Column>
      <View style={styles.words}>
        <Text variant="label">{timeLeft(t, policy, status, today)}</Text>
        <Tag tone={tone} label={t(`policies.status.${status}`)} />
      </View>
      <View style={[styles.bar, { backgroundColor: colours.mutedTint }]}>
        <View style={{ flexGrow: gone, backgroundColor: colours[TONES[tone].ink] }} />
        <View style={{ flexGrow: left }} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  bar: { flexDirection: 'row', height: 4, borderRadius: 2, overflow: 'hidden' },
});
