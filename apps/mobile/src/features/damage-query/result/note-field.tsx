import { useMutation } from '@tanstack/react-query';
import { MAX_QUERY_NOTE_LENGTH, parseLine, type DamageQuery } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../../../api/failure.ts';
import { useSession } from '../../../session/use-session.ts';
import { MIN_TARGET, TextField } from '../../../ui/index.ts';

/** Stored as it is typed, so there is no button to forget. */
export function NoteField({ query }: { query: DamageQuery }): ReactNode {
  const { t } = useTranslation();
  const { damageHistory } = useSession();

  async function store(typed: string): Promise<void> {
    const note = parseLine(typed, MAX_QUERY_NOTE_LENGTH);
    if (note.ok) damageHistory.save({ ...query, note: note.value });
  }
  const { mutate, error } = useMutation({ mutationFn: store });
  return (
    <TextField
      label={t('damageResult.note')}
      placeholder={t('damageResult.noteExample')}
      hint={t('damageResult.noteHint', { limit: MAX_QUERY_NOTE_LENGTH })}
      error={error && t(`failure.${failureCodeOf(error)}`)}
      value={query.note}
      onChangeText={mutate}
      maxLength={MAX_QUERY_NOTE_LENGTH}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={{ minHeight: MIN_TARGET }}
    />
  );
}
