import { MAX_QUERY_NOTE_LENGTH, parseLine, type DamageQuery } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../session/use-session.ts';
import { MIN_TARGET, TextField } from '../../../ui/index.ts';
import { useAction } from '../../../ui/use-action.ts';

/** Stored as it is typed, so there is no button to forget. */
export function NoteField({ query }: { query: DamageQuery }): ReactNode {
  const { t } = useTranslation();
  const { damageHistory } = useSession();
  const write = useAction(async (typed: string) => {
    const note = parseLine(typed, MAX_QUERY_NOTE_LENGTH);
    if (note.ok) damageHistory.save({ ...query, note: note.value });
  });
  return (
    <TextField
      label={t('damageResult.note')}
      placeholder={t('damageResult.noteExample')}
      hint={t('damageResult.noteHint', { limit: MAX_QUERY_NOTE_LENGTH })}
      error={write.failure && t(`failure.${write.failure}`)}
      value={query.note}
      onChangeText={write.run}
      maxLength={MAX_QUERY_NOTE_LENGTH}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={{ minHeight: MIN_TARGET }}
    />
  );
}
