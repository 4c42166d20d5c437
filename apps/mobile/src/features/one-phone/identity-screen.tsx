import { parseTypedName } from '@tutanak/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { StepScreen, useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { SafetyQuestions } from '../../parts/safety/safety-questions.tsx';
import { useAction } from '../../parts/use-action.ts';
import { keepNumber } from '../../reports/commands/identity.ts';
import { guestOf, halfTypedOf, isLent } from '../../reports/document.ts';
import { withTypedName } from '../../reports/edits.ts';
import { withGuest } from '../../reports/one-phone.ts';
import { ownerOf } from '../../reports/shown-report.ts';
import { stepsOf } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { Card, Choice, List, TextField } from '../../ui/index.ts';
import { NumberField } from './number-field.tsx';

export const IdentityScreen = withReport(IdentityStep, { step: 'identity' });

/** For a guest, and for a driver who is not signed in. */
function IdentityStep(): ReactNode {
  const { t } = useTranslation();
  const { current, edit } = useEditor();
  const session = useSession();
  const reportId = useReportId();
  const lent = useDocument(isLent);
  const isTheirStep = useDocument((document) => stepsOf(document).includes('identity'));
  const [answered, setAnswered] = useState(() => !lent || guestOf(current())?.fullName !== '');
  const hasPassport = useDocument((document) => lent && guestOf(document)?.idKind === 'passport');
  const idKind = hasPassport ? 'passport' : 'national_id';

  const switchKind = useAction(async () => {
    await keepNumber(session, reportId, '');
    edit((document) =>
      withGuest(document, { idKind: hasPassport ? 'national_id' : 'passport', maskedId: '' }),
    );
  });

  if (!isTheirStep) return <Redirect href={`/reports/${reportId}`} />;
  if (!answered)
    return <SafetyQuestions title={t('report.title')} onPassed={() => setAnswered(true)} />;

  return (
    <StepScreen step="identity">
      <List>
        <Card>
          <NameField />
          <SectionField field="phone" hasNext />
          <NumberField key={idKind} idKind={idKind} />
        </Card>
        {lent && (
          <Choice
            role="checkbox"
            label={t('identity.visitor')}
            checked={hasPassport}
            onPress={switchKind.run}
          />
        )}
      </List>
    </StepScreen>
  );
}

function NameField(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const checked = useChecked();
  const lent = useDocument(isLent);
  const typed = useDocument(
    (document) =>
      halfTypedOf(document).fullName ??
      (lent ? guestOf(document) : ownerOf(document))?.fullName ??
      '',
  );
  const name = parseTypedName(typed);

  return (
    <TextField
      label={t('identity.fullName')}
      value={typed}
      onChangeText={(text) => edit((document) => withTypedName(document, text))}
      error={checked && !name.ok ? t(`mistake.${name.reason}`) : null}
      autoCapitalize="words"
      autoComplete={lent ? 'off' : 'name'}
      autoCorrect={false}
      hasNext
    />
  );
}
