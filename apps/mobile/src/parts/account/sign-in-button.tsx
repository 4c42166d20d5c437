import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../session/runtime.ts';
import { Button, Notice, type ButtonProps } from '../../ui/index.ts';

interface SignInButtonProps extends Pick<ButtonProps, 'label' | 'kind'> {
  /** The screen to go on to. Without it, that is Home or a link that was just opened. */
  nextPath?: string;
}

export function SignInButton({ label, kind, nextPath }: SignInButtonProps): ReactNode {
  const { t } = useTranslation();
  const { auth } = useRuntime();
  const status = useStore(auth.signIn.status);

  function signIn(): void {
    if (nextPath) auth.openAfterSignIn(nextPath);
    void auth.signIn.begin();
  }

  return (
    <>
      {status === 'cancelled' && <Notice tone="info" text={t('auth.cancelled')} />}
      {(status === 'refused' || status === 'unavailable') && (
        <Notice tone="danger" text={t(`auth.${status}`)} />
      )}
      <Button
        kind={kind}
        label={status === 'unavailable' ? t('common.retry') : label}
        busy={status === 'working'}
        onPress={signIn}
      />
    </>
  );
}
