import { useTranslation } from 'react-i18next';
import { useDevice } from '../session/runtime.ts';
import { showGoodNews } from '../ui/index.ts';

/** Opens a phone number, mail address or link in its app. A phone with no such app copies it. */
export function useOpenOrCopy(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { otherApps } = useDevice();

  return async (url) => {
    try {
      await otherApps.open(url);
    } catch {
      const address = url.replace(/^(tel|mailto):/, '');
      await otherApps.copy(address);
      showGoodNews(t('common.copied', { address }));
    }
  };
}
