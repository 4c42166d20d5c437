import type { Insurer } from '@tutanak/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InsurerList } from '../../parts/fields/insurer-list.tsx';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { useEditor } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { typeField } from '../../reports/commands/details.ts';
import { withPartyEdit } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Screen } from '../../ui/index.ts';

export const InsurerScreen = withReport(InsurerPicker, { editing: true });

function InsurerPicker(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { current, edit } = useEditor();
  const [pickedName] = useState(() => ownSection(current()).insurerName);
  const [typingName, setTypingName] = useState(false);

  function choose({ code, name }: Insurer): void {
    edit((document) => withPartyEdit(document, { insurerCode: code, insurerName: name }));
    router.back();
  }

  function typeName(searched: string): void {
    if (searched !== '') typeField(session, current().id, 'insurerName', searched);
    setTypingName(true);
  }

  return (
    <Screen
      title={t('field.insurerName')}
      footer={typingName && <Button label={t('common.done')} onPress={router.back} />}
    >
      {typingName ? (
        <SectionField field="insurerName" />
      ) : (
        <InsurerList pickedName={pickedName} onPick={choose} onOther={typeName} />
      )}
    </Screen>
  );
}
