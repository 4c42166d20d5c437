import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../session/runtime.ts';
import { Button, Notice } from '../../ui/index.ts';
import { useAction } from '../use-action.ts';

export function CallEmergencyButton(): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const call = useAction(() => otherApps.open('tel:112'));
  return (
    <>
      {call.failure && <Notice tone="danger" text={t('emergency.cannotDial')} />}
      <Button kind="danger" icon={Phone} label={t('emergency.call')} onPress={call.run} />
    </>
  );
}
