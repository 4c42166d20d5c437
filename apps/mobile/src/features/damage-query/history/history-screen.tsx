import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../../session/use-session.ts';
import { Button, EmptyState, ListScreen, Loading, Notice } from '../../../ui/index.ts';
import { HistoryCard } from './history-card.tsx';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { damageHistory } = useSession();
  const { queries } = useStore(damageHistory.state);
  const { isPending, isError, refetch } = useQuery({
    queryKey: ['damage-history'],
    // The history holds the answer itself. This query only says how the refresh went.
    queryFn: () => damageHistory.refresh().then(() => null),
  });

  const retry = { label: t('common.retry'), onPress: () => void refetch() };
  return (
    <ListScreen
      title={t('damageHistory.title')}
      items={queries}
      keyOf={({ id }) => id}
      renderItem={(query) => <HistoryCard query={query} />}
      onRefresh={refetch}
      header={
        isError ? (
          <Notice tone="warning" text={t('damageHistory.notRefreshed')} action={retry} />
        ) : undefined
      }
      empty={isPending ? <Loading /> : <NoQueries />}
    />
  );
}

function NoQueries(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Bookmark} title={t('damageHistory.none')} text={t('damageHistory.noneHint')}>
      <Button label={t('damageHistory.newQuery')} onPress={() => router.dismissTo('/damage')} />
    </EmptyState>
  );
}
