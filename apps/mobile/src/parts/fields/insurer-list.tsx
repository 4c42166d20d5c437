import { INSURERS, looseLetters, type Insurer } from '@tutanak/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, List, Row, TextField } from '../../ui/index.ts';

interface InsurerListProps {
  pickedName: string;
  onPick: (insurer: Insurer) => void;
  /** Gets whatever was searched for. */
  onOther: (name: string) => void;
}

export function InsurerList({ pickedName, onPick, onOther }: InsurerListProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const lettersOf = (name: string): string => looseLetters(name).replace(/\s/g, '');
  const matches = INSURERS.filter(({ name }) => lettersOf(name).includes(lettersOf(search)));

  return (
    <>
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
            key={insurer.name}
            role="radio"
            label={insurer.name}
            checked={insurer.name === pickedName}
            onPress={() => onPick(insurer)}
          />
        ))}
        <Row icon={Pencil} title={t('insurer.other')} onPress={() => onOther(search)} />
      </List>
    </>
  );
}
