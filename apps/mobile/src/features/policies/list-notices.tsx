import { formatInstant } from '@tutanak/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../../api/failure.ts';
import { usePolicies, useRefreshPolicies } from '../../parts/policies/use-policies.ts';
import {
  Column,
  FailureNotice,
  IconButton,
  Inline,
  Loading,
  Notice,
  Text,
} from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';

/** Stands in for the policies on a phone that has never had them. */
export function AwaitingPolicies(): ReactNode {
  const { error, isFetching } = usePolicies();
  const refresh = useRefreshPolicies();
  if (!error || isFetching) return <Loading />;
  return <FailureNotice failure={failureCodeOf(error)} onRetry={refresh} />;
}

/** When the insurer last answered. It is a warning if the insurer or the network has failed since. */
export function LastUpdated(): ReactNode {
  const { t } = useTranslation();
  const { data: list, isError } = usePolicies();
  const refresh = useAction(useRefreshPolicies());
  if (!list) return null;

  const lastUpdated = t('policies.lastUpdated', { time: formatInstant(list.fetchedAt) });
  if (!isError && !list.refreshFailed) {
    return (
      <Inline>
        <Column fill>
          <Text variant="caption" colour="muted">
            {lastUpdated}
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
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('policies.notUpdated')}
      text={lastUpdated}
      action={{ label: t(refresh.busy ? 'common.loading' : 'common.retry'), onPress: refresh.run }}
    />
  );
}
