import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useLanguage } from '../../i18n/use-language.ts';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { useSession } from '../../session/use-session.ts';

/** Tells the server how to reach this user. A guest's language is not theirs. */
export function useNoticeSettings(): void {
  const { noticeSettings, reports } = useSession();
  const mayPush = useNotificationPermission().permission === 'granted';
  const language = useLanguage();
  const isWithGuest = useStore(reports.list, (list) => list.some(({ lent }) => lent));

  useEffect(() => {
    if (!isWithGuest) noticeSettings.change({ language, mayPush });
  }, [noticeSettings, language, mayPush, isWithGuest]);
}
