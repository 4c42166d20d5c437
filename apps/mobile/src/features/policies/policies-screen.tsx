import { policiesByBranch, type Branch } from '@tutanak/domain';
import CarFront from 'lucide-react-native/icons/car-front';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExpiredNotice } from '../../parts/account/expired-notice.tsx';
import { usePolicies, useRefreshPolicies } from '../../parts/policies/use-policies.ts';
import { useToday } from '../../parts/use-now.ts';
import {
  Column,
  Icon,
  Inline,
  ListScreen,
  Notice,
  SPACE,
  Text,
  type Glyph,
} from '../../ui/index.ts';
import { AwaitingPolicies, LastUpdated, NotUpdatedNotice } from './list-notices.tsx';
import { NoPolicies } from './no-policies.tsx';
import { PolicyCard } from './policy-card.tsx';

const BRANCH_GLYPHS: Record<Branch, Glyph> = {
  traffic: CarFront,
  comprehensive: ShieldCheck,
  home: House,
  health: HeartPulse,
  other: Umbrella,
};

export function PoliciesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: list } = usePolicies();
  const refresh = useRefreshPolicies();
  const policies = list?.policies ?? [];
  const rows = policiesByBranch(policies, useToday()).flatMap((ofBranch) =>
    ofBranch.map((policy, index) => ({ policy, opensBranch: index === 0 })),
  );

  return (
    <ListScreen
      title={t('home.policies')}
      items={rows}
      keyOf={({ policy }) => policy.id}
      renderItem={({ policy, opensBranch }) => (
        <Column gap="md">
          {opensBranch && <BranchHeading branch={policy.branch} />}
          <PolicyCard policy={policy} policies={policies} />
        </Column>
      )}
      onRefresh={refresh}
      header={
        <Column gap="md">
          <ExpiredNotice />
          <NotUpdatedNotice />
          <LastUpdated />
          {list?.incomplete && (
            <Notice
              tone="info"
              title={t('policies.incomplete')}
              text={t('policies.incompleteHint')}
            />
          )}
        </Column>
      }
      empty={list ? <NoPolicies incomplete={list.incomplete} /> : <AwaitingPolicies />}
    />
  );
}

function BranchHeading({ branch }: { branch: Branch }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ paddingTop: SPACE.sm }}>
      <Inline>
        <Icon glyph={BRANCH_GLYPHS[branch]} />
        <Text variant="heading">{t(`policies.branch.${branch}`)}</Text>
      </Inline>
    </View>
  );
}
