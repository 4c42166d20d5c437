import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../parts/use-ask.ts';
import { useRuntime } from '../../session/runtime.ts';
import { Button } from '../../ui/index.ts';
import { useHasUnsentWork } from './use-has-unsent-work.ts';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useRuntime();
  const ask = useAsk();
  const hasUnsentWork = useHasUnsentWork();

  async function signOut(): Promise<void> {
    const question = {
      ...t(hasUnsentWork ? 'signOut.unsent' : 'signOut.allSent', { returnObjects: true }),
      action: t('signOut.action'),
    };
    if (await ask(question)) await auth.signOut();
  }

  return <Button kind="secondary" icon={LogOut} label={t('signOut.action')} onPress={signOut} />;
}
