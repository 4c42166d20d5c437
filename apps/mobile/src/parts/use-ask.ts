import { useTranslation } from 'react-i18next';
import type { Question } from '../device/dialogs.ts';
import { useDevice } from '../session/runtime.ts';

/** Asks before something that cannot be undone, and says whether the user agreed. */
export function useAsk(): (question: Omit<Question, 'cancel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  return (question) => dialogs.confirm({ ...question, cancel: t('common.cancel') });
}
