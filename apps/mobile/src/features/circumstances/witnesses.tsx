import { isSame, MAX_WITNESSES, parseLine, WITNESS_LIMITS, type Witness } from '@tutanak/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument, useEditor } from '../../parts/report/use-report.ts';
import { withPartyEdit } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Button, Column, Fold, Inline, Notice, Text, TextField } from '../../ui/index.ts';

const NOBODY: Witness = { name: '', phone: '', address: '' };
const PARTS = Object.keys(NOBODY) as (keyof Witness)[];

export function Witnesses(): ReactNode {
  const { t } = useTranslation();
  const witnesses = useDocument((document) => ownSection(document).witnesses);
  const named = witnesses.map(({ name, phone, address }) => name || phone || address).join(' · ');
  return (
    <Fold title={t('witness.title')} summary={named || t('details.optional')}>
      <WitnessForms given={witnesses} />
    </Fold>
  );
}

/** An empty form stays on the screen, and out of the report. */
function WitnessForms({ given }: { given: Witness[] }): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const [forms, setForms] = useState(given.length > 0 ? given : [NOBODY]);

  const [removed, setRemoved] = useState<{ witness: Witness; index: number } | null>(null);

  function change(next: Witness[]): void {
    setForms(next);
    const witnesses = next.filter((witness) => PARTS.some((part) => witness[part] !== ''));
    edit((document) => withPartyEdit(document, { witnesses }));
  }

  function remove(witness: Witness, index: number): void {
    setRemoved(isSame(witness, NOBODY) ? null : { witness, index });
    change(forms.filter((_, at) => at !== index));
  }

  function putBack(witness: Witness, index: number): void {
    setRemoved(null);
    change([...forms.slice(0, index), witness, ...forms.slice(index)]);
  }

  function type(index: number, part: keyof Witness, text: string): void {
    const parsed = parseLine(text, WITNESS_LIMITS[part]);
    if (!parsed.ok) return;
    change(forms.map((form, at) => (at === index ? { ...form, [part]: parsed.value } : form)));
  }

  return (
    <>
      {forms.map((witness, index) => (
        // The key changes with the count, so no field keeps the text of a removed witness.
        <Column key={`${index} of ${forms.length}`} gap="md">
          <Inline>
            <Column fill>
              <Text variant="strong" role="heading">
                {t('witness.numbered', { number: index + 1 })}
              </Text>
            </Column>
            <Button
              kind="plainDanger"
              label={t('common.remove')}
              spokenLabel={`${t('common.remove')}: ${t('witness.numbered', { number: index + 1 })}`}
              onPress={() => remove(witness, index)}
            />
          </Inline>
          {PARTS.map((part) => (
            <TextField
              key={part}
              label={t(`witness.${part}`)}
              value={witness[part]}
              onChangeText={(text) => type(index, part, text)}
              maxLength={WITNESS_LIMITS[part]}
              inputMode={part === 'phone' ? 'tel' : 'text'}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
            />
          ))}
        </Column>
      ))}
      {removed && forms.length < MAX_WITNESSES && (
        <Notice
          tone="neutral"
          text={t('witness.removed')}
          action={{
            label: t('witness.undo'),
            onPress: () => putBack(removed.witness, removed.index),
          }}
        />
      )}
      {forms.length < MAX_WITNESSES && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t('witness.add')}
          onPress={() => setForms([...forms, NOBODY])}
        />
      )}
    </>
  );
}
