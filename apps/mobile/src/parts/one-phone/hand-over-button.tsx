import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withHandover, withHolder } from '../../reports/handover.ts';
import { Button, type ButtonProps } from '../../ui/index.ts';
import { useEditor } from '../report/use-report.ts';

export function HandOverButton(props: Pick<ButtonProps, 'kind' | 'disabled'>): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();

  function handOver(): void {
    edit((document) => withHolder(withHandover(document), 'B'));
    router.dismissTo('/');
  }

  return <Button label={t('onePhone.handOver')} onPress={handOver} {...props} />;
}
