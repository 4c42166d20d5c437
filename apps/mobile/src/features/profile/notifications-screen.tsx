import { useMutation } from '@tanstack/react-query';
import { PUSH_TOPICS, type PushTopic } from '@tutanak/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../../api/failure.ts';
import { NotificationsBlocked } from '../../parts/notifications/notifications-blocked.tsx';
import { PushInvitation } from '../../parts/notifications/push-invitation.tsx';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { useSession } from '../../session/use-session.ts';
import {
  FailureNotice,
  List,
  Loading,
  Row,
  Screen,
  SwitchRow,
  Text,
  toggled,
} from '../../ui/index.ts';
import { useAdoptProfile, useProfile } from './use-profile.ts';

const TOPIC_ICONS = { confirmation: FileCheck, insurer: ShieldCheck };

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { permission } = useNotificationPermission();
  const { data: profile, error, isPending, refetch } = useProfile();
  return (
    <Screen title={t('notifications.title')}>
      <PushInvitation about="insurer" />
      {permission === 'denied' && <NotificationsBlocked text={t('notifications.denied')} />}
      {isPending && <Loading />}
      {profile ? (
        <TopicSwitches saved={profile.pushTopics} />
      ) : (
        <FailureNotice failure={error && failureCodeOf(error)} onRetry={() => refetch()} />
      )}
      <List>
        <Row
          icon={CalendarClock}
          title={t('notifications.renewals')}
          detail={t('notifications.renewalsHint')}
          onPress={() => router.push('/policies')}
        />
      </List>
    </Screen>
  );
}

/** A switch moves at once, and moves back if the server could not be told. */
function TopicSwitches({ saved }: { saved: PushTopic[] }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const { mutate, isPending, variables, error } = useMutation({
    // One at a time, so that quick taps arrive in order.
    scope: { id: 'push-topics' },
    mutationFn: (pushTopics: PushTopic[]) => api.changeProfile({ pushTopics }),
    onSuccess: useAdoptProfile(),
  });
  const topics = isPending ? variables : saved;

  return (
    <>
      <List>
        {PUSH_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={t(`notifications.${topic}.title`)}
            detail={t(`notifications.${topic}.detail`)}
            value={topics.includes(topic)}
            onChange={() => mutate(toggled(PUSH_TOPICS, topics, topic))}
          />
        ))}
      </List>
      <FailureNotice failure={error && failureCodeOf(error)} />
      <Text variant="caption" colour="muted">
        {t('notifications.private')}
      </Text>
    </>
  );
}
