import { compactCode, INSURERS, type Insurer } from '@tutanak/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { useDocument, useEditor } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { withPartyEdit, withTyping } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Button, Card, Choice, List, Row, Screen, TextField } from '../../ui/index.ts';

export const InsurerScreen = withReport(InsurerPicker, { editing: true });

function InsurerPicker(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const pickedCode = useDocument((document) => ownSection(document).insurerCode);
  const [search, setSearch] = useState('');
  const [typingName, setTypingName] = useState(false);

  function pick({ code, name }: Insurer): void {
    edit((document) => withPartyEdit(document, { insurerCode: code, insurerName: name }));
    router.back();
  }

  function typeName(): void {
    // A name that was typed before stays, unless the search holds a new one.
    if (pickedCode !== '' || search !== '') {
      edit((document) =>
        withTyping(withPartyEdit(document, { insurerCode: '' }), 'insurerName', search),
      );
    }
    setTypingName(true);
  }

  if (typingName) {
    return (
      <Screen
        title={t('field.insurerName')}
        footer={<Button label={t('common.done')} onPress={router.back} />}
      >
        <Card>
          <SectionField field="insurerName" />
        </Card>
      </Screen>
    );
  }
  const matches = INSURERS.filter(({ name }) => compactCode(name).includes(compactCode(search)));
  return (
    <Screen title={t('field.insurerName')}>
      <TextField
        label={t('insurer.search')}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        returnKeyType="search"
      />
      <List>
        {matches.map((insurer) => (
          <Choice
            key={insurer.code}
            role="radio"
            label={insurer.name}
            checked={insurer.code === pickedCode}
            onPress={() => pick(insurer)}
          />
        ))}
        <Row icon={Pencil} title={t('insurer.other')} onPress={typeName} />
      </List>
    </Screen>
  );
}
