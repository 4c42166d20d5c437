import { useTranslation } from 'react-i18next';
import { useDevice } from '../runtime.ts';
import type { Question } from './dialogs.ts';

/** Asks before something that cannot be undone, and says whether the user agreed. */
export function useAsk(): (question: Omit<Question, 'cancel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  return (question) => dialogs.confirm({ ...question, cancel: t('common.cancel') });
}
