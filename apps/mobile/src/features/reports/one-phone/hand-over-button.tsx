import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/index.ts';
import { useEditor } from '../use-report.ts';
import { withHandover, withHolder } from './handover.ts';

export function HandOverButton({ disabled }: { disabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();

  function handOver(): void {
    edit((document) => withHolder(withHandover(document), 'B'));
    router.dismissTo('/');
  }

  return <Button label={t('onePhone.handOver')} disabled={disabled} onPress={handOver} />;
}
