import { formatInstant } from '@tutanak/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../../api/failure.ts';
import { usePolicies, useRefreshPolicies } from '../../parts/policies/use-policies.ts';
import { useAction } from '../../parts/use-action.ts';
import {
  Column,
  FailureNotice,
  IconButton,
  Inline,
  Loading,
  Notice,
  Text,
} from '../../ui/index.ts';

/** Stands in for the policies on a phone that has never had them. */
export function AwaitingPolicies(): ReactNode {
  const { error, isFetching } = usePolicies();
  const refresh = useRefreshPolicies();
  if (!error || isFetching) return <Loading />;
  return <FailureNotice failure={failureCodeOf(error)} onRetry={refresh} />;
}

/** When the insurer last answered. Once a refresh has failed, `NotUpdatedNotice` says it instead. */
export function LastUpdated(): ReactNode {
  const { t } = useTranslation();
  const { data: list, isError } = usePolicies();
  const refresh = useAction(useRefreshPolicies());
  if (!list || isError || list.refreshFailed) return null;
  return (
    <Inline>
      <Column fill>
        <Text variant="caption" colour="muted">
          {t('policies.lastUpdated', { time: formatInstant(list.fetchedAt) })}
        </Text>
      </Column>
      <IconButton
        icon={RefreshCw}
        label={t('policies.refresh')}
        busy={refresh.busy}
        onPress={refresh.run}
      />
    </Inline>
  );
}

export function NotUpdatedNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: list, isError } = usePolicies();
  const refresh = useAction(useRefreshPolicies());
  if (!list || !(isError || list.refreshFailed)) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('policies.notUpdated')}
      text={t('policies.lastUpdated', { time: formatInstant(list.fetchedAt) })}
      action={{ label: t(refresh.busy ? 'common.loading' : 'common.retry'), onPress: refresh.run }}
    />
  );
}
