import { policyStatus, renewalOf } from '@tutanak/domain';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Copy from 'lucide-react-native/icons/copy';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { policyPath } from '../../parts/policies/policy-path.ts';
import { usePolicies } from '../../parts/policies/use-policies.ts';
import { useToday } from '../../parts/use-now.ts';
import { useDevice } from '../../session/runtime.ts';
import {
  Band,
  Button,
  Card,
  Column,
  EmptyState,
  Icon,
  Inline,
  List,
  Notice,
  Plate,
  Row,
  Screen,
  showGoodNews,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { AwaitingPolicies, LastUpdated, NotUpdatedNotice } from './list-notices.tsx';
import { PolicyActions, RenewButton } from './policy-actions.tsx';
import { PolicyFacts } from './policy-facts.tsx';
import { PolicyTerm, type PolicyInList } from './policy-term.tsx';
import { ReminderSwitch } from './reminder-switch.tsx';

export function PolicyScreen(): ReactNode {
  const { t } = useTranslation();
  const { policyId } = useLocalSearchParams<{ policyId: string }>();
  const policies = usePolicies().data?.policies;
  if (!policies) {
    return (
      <Screen title={t('policies.details')}>
        <AwaitingPolicies />
      </Screen>
    );
  }
  const policy = policies.find(({ id }) => id === policyId);
  return policy ? <PolicyDetail policy={policy} policies={policies} /> : <DroppedPolicy />;
}

function PolicyDetail({ policy, policies }: PolicyInList): ReactNode {
  const { t } = useTranslation();
  const { renewalUrl } = policy;
  const renewal = renewalOf(policy, policies);
  const status = policyStatus(policy, policies, useToday());
  const needsRenewing = status === 'lapsed' || status === 'due_soon';
  return (
    <Screen
      title={t(`policies.branch.${policy.branch}`)}
      band={
        <Band>
          <Text variant="title" colour="onBand">
            {policy.insurerName}
          </Text>
          <Card>
            {policy.vehicle && <Plate plate={policy.vehicle.plate} />}
            <PolicyNumber policyNo={policy.policyNo} />
            <PolicyTerm policy={policy} policies={policies} />
          </Card>
        </Band>
      }
      footer={renewalUrl && needsRenewing && <RenewButton url={renewalUrl} />}
    >
      {status === 'lapsed' && <Notice tone="danger" text={t('policies.lapsedAdvice')} />}
      <NotUpdatedNotice />
      <PolicyActions policy={policy} />
      {renewal ? (
        <List>
          <Row
            icon={CalendarCheck}
            title={t('policies.seeRenewal')}
            detail={renewal.insurerName}
            onPress={() => router.push(policyPath(renewal))}
          />
        </List>
      ) : (
        <ReminderSwitch policy={policy} />
      )}
      <PolicyFacts policy={policy} />
      {renewalUrl && !needsRenewing && !renewal && (
        <RenewButton kind="secondary" url={renewalUrl} />
      )}
      <LastUpdated />
    </Screen>
  );
}

function PolicyNumber({ policyNo }: { policyNo: string }): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();

  async function copy(): Promise<void> {
    await otherApps.copy(policyNo);
    showGoodNews(t('policies.copied'));
  }
  return (
    <Touchable accessibilityHint={t('policies.copyHint')} onPress={copy}>
      <Inline>
        <Column gap="xs" fill>
          <Text variant="caption" colour="muted">
            {t('policies.number')}
          </Text>
          <Text variant="title" role="none">
            {policyNo}
          </Text>
        </Column>
        <Icon glyph={Copy} />
      </Inline>
    </Touchable>
  );
}

function DroppedPolicy(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('policies.details')}
      footer={<Button label={t('home.policies')} onPress={() => router.dismissTo('/policies')} />}
    >
      <EmptyState icon={ShieldOff} title={t('policies.gone')} />
    </Screen>
  );
}
