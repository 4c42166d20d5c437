import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../ui/index.ts';
import { lacking } from '../review/lacking.ts';
import { needsMending } from '../steps/steps.ts';
import { isLent } from '../sync/document.ts';
import { useDocument } from '../use-report.ts';
import { HandOverButton } from './hand-over-button.tsx';
import { guestSignature } from './handover.ts';

/** Review's footer on one phone, in place of Confirm and Submit. */
export function SigningButtons(): ReactNode {
  const { t } = useTranslation();
  const document = useDocument((whole) => whole);
  const missing = lacking(document);
  const awaitsGuest = !isLent(document) && !guestSignature(document);
  const page = needsMending(document, 'identity') ? 'identity' : 'sign';

  function status(): string {
    if (!awaitsGuest) return t('signature.readFirst');
    return t(document.handover?.guestSigned ? 'signature.changedSince' : 'signature.guestFirst');
  }

  return (
    <>
      <Text variant="caption" colour="muted" centred>
        {status()}
      </Text>
      {awaitsGuest ? (
        <HandOverButton disabled={missing.some(({ role }) => role === 'A')} />
      ) : (
        <Button
          label={t('signature.open')}
          disabled={missing.length > 0}
          onPress={() => router.push(`/reports/${document.server.id}/${page}`)}
        />
      )}
    </>
  );
}
