import { useLanguage } from '../../../i18n/use-language.ts';
import { useAction, type Action } from '../../../parts/use-action.ts';
import { useSession } from '../../../session/use-session.ts';

export function useSendCode(onSent: (email: string) => void): Action<string> {
  const { api } = useSession();
  const language = useLanguage();
  return useAction(async (email: string) => {
    await api.sendEmailCode(email, language);
    onSent(email);
  });
}
