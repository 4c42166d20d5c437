import { fingerprintOf } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HandOverButton } from '../../parts/one-phone/hand-over-button.tsx';
import { changeStep } from '../../parts/report/navigation.ts';
import { useDocument } from '../../parts/report/use-report.ts';
import { missingToAgree } from '../../reports/agreement.ts';
import { isLent } from '../../reports/document.ts';
import { guestProgress } from '../../reports/handover.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { changesSinceAgreeing } from '../../reports/since-agreeing.ts';
import { needsMending } from '../../reports/steps.ts';
import { Button, Text } from '../../ui/index.ts';

/** Review's footer on one phone, in place of Confirm and Submit. */
export function SigningButtons(): ReactNode {
  const { t } = useTranslation();
  const document = useDocument((whole) => whole);
  const report = shownReport(document);
  const missing = missingToAgree(document);
  const lent = isLent(document);
  const progress = guestProgress(document);
  const signsNext = lent || progress === 'signed';

  function status(): string {
    if (!signsNext)
      return t(progress === 'changed' ? 'signature.changedSince' : 'signature.guestFirst');
    if (changesSinceAgreeing(document).length > 0) return t('review.changesAbove');
    return t('signature.readFirst');
  }

  function goOnToSign(): void {
    if (lent && needsMending(document, 'identity')) changeStep(report.id, 'identity');
    else router.push(`/reports/${report.id}/sign?read=${fingerprintOf(report)}`);
  }

  return (
    <>
      <Text variant="caption" colour="muted" centred aria-live="polite">
        {status()}
      </Text>
      {!lent && (
        <HandOverButton
          kind={signsNext ? 'plain' : 'primary'}
          disabled={missing.some(({ role }) => role === 'A')}
        />
      )}
      {signsNext && (
        <Button label={t('signature.open')} disabled={missing.length > 0} onPress={goOnToSign} />
      )}
    </>
  );
}
