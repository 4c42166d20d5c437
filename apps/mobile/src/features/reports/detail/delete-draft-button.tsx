import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../runtime.ts';
import { Button } from '../../../ui/index.ts';
import { useEditor } from '../use-report.ts';

export function DeleteDraftButton(): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const { edit } = useEditor();

  async function deleteDraft(): Promise<void> {
    const question = t('report.deleteDraft', { returnObjects: true });
    if (!(await dialogs.confirm({ ...question, cancel: t('common.cancel') }))) return;
    edit((document) => ({ ...document, request: { kind: 'delete' } }));
    router.back();
  }

  return <Button kind="plainDanger" label={t('report.deleteDraft.action')} onPress={deleteDraft} />;
}
