import { isOpen, may, needsPolice, partyOf, type AloneReason } from '@tutanak/domain';
import Siren from 'lucide-react-native/icons/siren';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInButton } from '../../parts/account/sign-in-button.tsx';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { CopyButton } from '../../parts/report/copy-button.tsx';
import { changeStep, openStep } from '../../parts/report/navigation.ts';
import { SharePdfButton } from '../../parts/report/share-pdf-button.tsx';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useDocument, useEditor, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { CallEmergencyButton } from '../../parts/safety/call-emergency-button.tsx';
import { useAction } from '../../parts/use-action.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { keepOwnRecord } from '../../reports/commands/ways-out.ts';
import { guestOf, type ReportDocument } from '../../reports/document.ts';
import { guestProgress } from '../../reports/one-phone.ts';
import { isClosed, shownReport } from '../../reports/shown-report.ts';
import { isOwnRecord, needsMending, type Step } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import {
  Answer,
  Button,
  Card,
  FailureNotice,
  List,
  Notice,
  Row,
  Screen,
  Section,
} from '../../ui/index.ts';
import { WindscreenNote } from './windscreen-note.tsx';

const MORE_STEPS: Step[] = ['scene', 'photos', 'details', 'damage'];

export const OwnRecordScreen = withReport(OwnRecord);

/** What a driver keeps, and should do, when there is no joint report. */
function OwnRecord(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession();
  const reportId = useReportId();
  const open = !useDocument(isClosed);
  const reason = useDocument(reasonToShow);
  const isAlone = useDocument(isOwnRecord);
  const mayGoOn = useDocument((document) => may(shownReport(document), 'goOnAlone'));
  if (!reason) return <WhyAlone />;

  return (
    <Screen
      title={t('step.own-record')}
      footer={
        account ? (
          <SharePdfButton pdf="oneSided" kind="primary" />
        ) : (
          <SignInButton
            label={t('signedOut.toGetPdf')}
            nextPath={`/reports/${reportId}/own-record`}
          />
        )
      }
    >
      <SyncNotice />
      <Card>
        <Section title={t(`alone.${reason}.title`)} hint={t(`alone.${reason}.text`)}>
          {reason === 'owner_absent' && <WindscreenNote />}
          {needsPolice(reason) && <CallEmergencyButton />}
        </Section>
      </Card>
      <Section title={t('alone.ownAccount')} hint={t('alone.ownAccountHint')}>
        {open && (
          <>
            <Card>
              {reason !== 'one_vehicle' && <SectionField field="otherPlate" hasNext />}
              <SectionField field="statement" />
            </Card>
            <List>
              {MORE_STEPS.map((step) => (
                <Row
                  key={step}
                  title={t(`step.${step}`)}
                  onPress={() => changeStep(reportId, step)}
                />
              ))}
            </List>
          </>
        )}
        {mayGoOn && <CopyButton label={t('alone.goOn')} kind="secondary" />}
      </Section>
      {open && isAlone && (
        <Button
          kind="plain"
          label={t('alone.otherIsHere')}
          onPress={() => openStep(reportId, 'other-driver')}
        />
      )}
    </Screen>
  );
}

/** Null until the driver has been asked. */
function reasonToShow(document: ReportDocument): AloneReason | null {
  const report = shownReport(document);
  if (partyOf(report, 'B')?.verified) return 'no_agreement';
  return report.scene.aloneBecause ?? (isOpen(report) ? null : 'no_agreement');
}

function WhyAlone(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const session = useSession();
  const { current } = useEditor();

  const guestHasSigned = useDocument(guestProgress) === 'signed';
  const choose = useAction(async (reason: AloneReason) => {
    const { id } = current();
    if (
      guestOf(current())?.fullName &&
      !(await ask(t('alone.dismissGuest', { returnObjects: true })))
    )
      return;
    await keepOwnRecord(session, id, reason);
    if (needsMending(current(), 'identity')) changeStep(id, 'identity');
  });

  return (
    <Screen title={t('step.own-record')}>
      {guestHasSigned && (
        <Notice
          tone="success"
          {...t('next.yourSignature', { returnObjects: true })}
          action={{ label: t('resume.review'), onPress: () => openStep(current().id, 'review') }}
        />
      )}
      <Section title={t('alone.why')}>
        <Answer
          icon={SquareParking}
          title={t('alone.owner_absent.name')}
          onPress={() => choose.run('owner_absent')}
        />
        <Answer
          icon={Siren}
          title={t('alone.no_agreement.name')}
          onPress={() => choose.run('no_agreement')}
        />
        <FailureNotice failure={choose.failure} />
      </Section>
    </Screen>
  );
}
