import { doubtsAbout } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDocument } from '../../parts/report/use-report.ts';
import { useAction } from '../../parts/use-action.ts';
import { mayConfirm, maySubmit, missingToAgree } from '../../reports/agreement.ts';
import { confirmReport, submitReport } from '../../reports/commands/agree.ts';
import type { ReportDocument } from '../../reports/document.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { changesSinceAgreeing } from '../../reports/since-agreeing.ts';
import { isDone } from '../../reports/steps.ts';
import { hasUnsentContent } from '../../reports/waiting.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Column, FailureNotice, Inline, Text } from '../../ui/index.ts';

export function AgreeButtons(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const session = useSession();
  const obstacle = useStore(session.syncLoop.obstacle);
  const document = useDocument((whole) => whole);
  const report = shownReport(document);
  const confirmed = isDone(document, 'review');
  const submitting = document.ending?.kind === 'submit';
  const [missing] = missingToAgree(document);

  const confirm = useAction(async (shown: ReportDocument) => {
    await confirmReport(session, shown);
    haptics.success();
  });

  function status(): string {
    if (submitting && obstacle) return t('review.submitQueued');
    if (missing)
      return t(missing.role === report.myRole ? 'review.youLack' : 'review.waitingFor', {
        what: t(`missing.${missing.part}`),
      });
    if (hasUnsentContent(document)) return t('review.unsent');
    if (confirmed) return t('review.bothConfirmed');
    // These two appear at the top, perhaps while the driver is reading far below.
    if (changesSinceAgreeing(document).length > 0) return t('review.changesAbove');
    if (doubtsAbout(report).length > 0) return t('review.doubtsAbove');
    return t('review.notAnAdmission');
  }

  return (
    <>
      <FailureNotice failure={confirmed ? null : confirm.failure} />
      <Text variant="caption" colour="muted" centred aria-live="polite">
        {status()}
      </Text>
      <Inline>
        {/* It stays once it is done, or Submit would slide under a finger that taps twice. */}
        <Column fill>
          <Button
            label={t('review.confirm')}
            disabled={!mayConfirm(document)}
            busy={confirm.busy}
            onPress={() => confirm.run(document)}
          />
        </Column>
        <Column fill>
          <Button
            label={t('review.submit')}
            disabled={!maySubmit(document)}
            busy={submitting}
            onPress={() => submitReport(session, document)}
          />
        </Column>
      </Inline>
    </>
  );
}
