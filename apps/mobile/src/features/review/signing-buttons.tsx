import { fingerprintOf } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { changeStep } from '../../parts/report/navigation.ts';
import { useDocument } from '../../parts/report/use-report.ts';
import { mayHandOver, maySign } from '../../reports/agreement.ts';
import { handOver } from '../../reports/commands/one-phone.ts';
import { isLent } from '../../reports/document.ts';
import { guestProgress } from '../../reports/one-phone.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { changesSinceAgreeing } from '../../reports/since-agreeing.ts';
import { needsMending } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Text, type ButtonProps } from '../../ui/index.ts';

/** Review's footer on one phone, in place of Confirm and Submit. */
export function SigningButtons(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const session = useSession();
  const document = useDocument((whole) => whole);
  const { id } = document;
  const progress = guestProgress(document);
  const signsNext = isLent(document) || progress === 'signed';

  function status(): string {
    if (!signsNext)
      return t(progress === 'changed' ? 'signature.changedSince' : 'signature.guestFirst');
    if (changesSinceAgreeing(document).length > 0) return t('review.changesAbove');
    return t('signature.readFirst');
  }

  function passPhone(): void {
    handOver(session, id, language);
    router.dismissTo('/');
  }

  function button(): ButtonProps {
    if (needsMending(document, 'identity'))
      return { label: t('resume.identity'), onPress: () => changeStep(id, 'identity') };
    if (!signsNext)
      return {
        label: t('onePhone.handOver'),
        disabled: !mayHandOver(document),
        onPress: passPhone,
      };
    return {
      label: t('signature.open'),
      disabled: !maySign(document),
      onPress: () =>
        router.push(`/reports/${id}/sign?read=${fingerprintOf(shownReport(document))}`),
    };
  }

  return (
    <>
      <Text variant="caption" colour="muted" centred aria-live="polite">
        {status()}
      </Text>
      <Button {...button()} />
    </>
  );
}
