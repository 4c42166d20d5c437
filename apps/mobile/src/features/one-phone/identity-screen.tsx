import { maskId, parseFullName, parseNationalId, parsePassportNo } from '@tutanak/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { StepScreen, useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { SafetyQuestions } from '../../parts/safety/safety-questions.tsx';
import { isLent, type Guest } from '../../reports/document.ts';
import { guestIdEntry } from '../../reports/guest-id.ts';
import { withGuest } from '../../reports/handover.ts';
import { useDevice } from '../../session/runtime.ts';
import { Card, Choice, FailureNotice, List, TextField } from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';

const ID_PARSERS = { national_id: parseNationalId, passport: parsePassportNo };

export const IdentityScreen = withReport(IdentityStep, { editing: true });

function IdentityStep(): ReactNode {
  const { t } = useTranslation();
  const { current, edit } = useEditor();
  const reportId = useReportId();
  const lent = useDocument(isLent);
  const [isFirstVisit] = useState(() => !current().handover?.guest.fullName);
  const idKind = useDocument(({ handover }) => handover?.guest.idKind ?? 'national_id');
  const otherKind = idKind === 'passport' ? 'national_id' : 'passport';

  // The fingerprint covers only the masked number, so it would not show the owner replacing it.
  if (!lent) return <Redirect href={`/reports/${reportId}`} />;
  const form = (
    <StepScreen step="identity">
      <List>
        <Card>
          <NameField />
          <SectionField field="phone" required />
          <NumberField key={idKind} idKind={idKind} />
        </Card>
        <Choice
          role="checkbox"
          label={t('identity.visitor')}
          checked={idKind === 'passport'}
          onPress={() =>
            edit((document) => withGuest(document, { idKind: otherKind, maskedId: '' }))
          }
        />
      </List>
    </StepScreen>
  );
  return isFirstVisit ? <SafetyQuestions title={t('report.title')}>{form}</SafetyQuestions> : form;
}

function NameField(): ReactNode {
  const { t } = useTranslation();
  const { current, edit } = useEditor();
  const checked = useChecked();
  const [typed, setTyped] = useState(() => current().handover?.guest.fullName ?? '');
  const name = parseFullName(typed);

  function type(text: string): void {
    setTyped(text);
    const parsed = parseFullName(text);
    edit((document) => withGuest(document, { fullName: parsed.ok ? parsed.value : '' }));
  }

  return (
    <TextField
      label={t('identity.fullName')}
      value={typed}
      onChangeText={type}
      error={checked && !name.ok ? t(`mistake.${name.reason}`) : null}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

/** Write-only: the number goes to the keychain, and the report gets its masked form. */
function NumberField({ idKind }: Pick<Guest, 'idKind'>): ReactNode {
  const { t } = useTranslation();
  const { keychain } = useDevice();
  const { edit } = useEditor();
  const entry = guestIdEntry(useReportId());
  const checked = useChecked();
  const saved = useDocument(({ handover }) => handover?.guest.maskedId);
  const [typed, setTyped] = useState('');
  const number = ID_PARSERS[idKind](typed);

  function saveMasked(maskedId: string): void {
    edit((document) => withGuest(document, { maskedId }));
  }

  const keep = useAction(async (nationalId: string) => {
    try {
      await keychain.set(entry, nationalId);
    } catch (error) {
      // Signed without its number, the report could never be claimed.
      saveMasked('');
      throw error;
    }
  });

  function type(text: string): void {
    setTyped(text);
    const parsed = ID_PARSERS[idKind](text);
    saveMasked(parsed.ok ? maskId(parsed.value) : '');
    if (parsed.ok && idKind === 'national_id') keep.run(parsed.value);
  }

  return (
    <>
      <TextField
        label={t(`identity.${idKind}`)}
        value={typed}
        onChangeText={type}
        error={checked && !saved && !number.ok ? t(`mistake.${number.reason}`) : null}
        hint={
          saved && typed === ''
            ? t('identity.saved', { number: saved })
            : t(`identity.hint.${idKind}`)
        }
        inputMode={idKind === 'passport' ? 'text' : 'numeric'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FailureNotice failure={keep.failure} onRetry={() => type(typed)} />
    </>
  );
}
