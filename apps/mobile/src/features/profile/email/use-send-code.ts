import { useLanguage } from '../../../i18n/use-language.ts';
import { useSession } from '../../../session/use-session.ts';
import { useAction, type Action } from '../../../ui/use-action.ts';

export function useSendCode(onSent: (email: string) => void): Action<string> {
  const { api } = useSession();
  const language = useLanguage();
  return useAction(async (email: string) => {
    await api.sendEmailCode(email, language);
    onSent(email);
  });
}
