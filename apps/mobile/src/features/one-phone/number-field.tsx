import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCodeOf } from '../../api/failure.ts';
import { useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor, useReportId } from '../../parts/report/use-report.ts';
import { useAction } from '../../parts/use-action.ts';
import {
  halfTypedNumber,
  isOwnersNumber,
  keepNumber,
  looksLikeOwnersNumber,
  parseHoldersNumber,
  withTypedNumber,
} from '../../reports/commands/identity.ts';
import { guestOf, isLent } from '../../reports/document.ts';
import { ownerOf } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FailureNotice, TextField } from '../../ui/index.ts';

/** Write-only: the number goes to the keychain, and the report gets its masked form. */
export function NumberField({ idKind }: { idKind: 'national_id' | 'passport' }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { current } = useEditor();
  const reportId = useReportId();
  const checked = useChecked();
  const lent = useDocument(isLent);
  const saved = useDocument((document) => (lent ? guestOf(document) : ownerOf(document))?.maskedId);
  const [typedNow, setTypedNow] = useState<string | null>(null);
  const { data: typedBefore = '' } = useQuery({
    queryKey: ['half-typed-number', reportId, lent, idKind],
    queryFn: () => halfTypedNumber(session, current()),
    gcTime: 0,
  });
  const { mutate, error } = useMutation({
    // One at a time, so that the keychain ends up with the last keystroke.
    scope: { id: 'typed-number' },
    mutationFn: (text: string) => keepNumber(session, reportId, text),
  });

  const typed = typedNow ?? typedBefore;
  const number = parseHoldersNumber(current(), typed);
  const isLikeOwners = looksLikeOwnersNumber(current(), typed);

  function type(text: string, { insists = false } = {}): void {
    setTypedNow(text);
    if (!lent) session.unlockedReportId.setState(reportId);
    session.reports.edit(reportId, (document) => withTypedNumber(document, text, { insists }));
    mutate(text);
  }

  function mistake(): string | null {
    if (saved) return null;
    if (isLikeOwners) return t('identity.ownersNumber');
    return checked && !number.ok ? t(`mistake.${number.reason}`) : null;
  }

  return (
    <>
      <TextField
        label={t(`identity.${idKind}`)}
        value={typed}
        onChangeText={type}
        error={mistake()}
        hint={
          saved && typed === ''
            ? t('identity.saved', { number: saved })
            : t(lent ? 'identity.guestHint' : 'identity.ownerHint')
        }
        inputMode={idKind === 'passport' ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {isLikeOwners && (
        <LookAlikeNumber typed={typed} onDiffers={() => type(typed, { insists: true })} />
      )}
      <FailureNotice failure={error && failureCodeOf(error)} onRetry={() => type(typed)} />
    </>
  );
}

/** A number that is masked like the owner's is taken once it is known to be another. */
function LookAlikeNumber({
  typed,
  onDiffers,
}: {
  typed: string;
  onDiffers: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const reportId = useReportId();
  const isTaken = useDocument((document) => guestOf(document)?.maskedId !== '');
  const check = useAction(async () => {
    if (!(await isOwnersNumber(session, reportId, typed))) onDiffers();
  });

  if (isTaken) return null;
  return (
    <>
      <FailureNotice failure={check.failure && 'offline'} />
      <Button kind="plain" label={t('identity.itIsMine')} busy={check.busy} onPress={check.run} />
    </>
  );
}
