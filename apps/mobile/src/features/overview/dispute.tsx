import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { useAction } from '../../parts/use-action.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { disputeSigning } from '../../reports/commands/agree.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Card, FailureNotice, Notice, Text } from '../../ui/index.ts';

/** For someone who finds that a report was signed in their name on another driver's phone. */
export function Dispute(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const session = useSession();
  const { id, signing } = useReport();
  const dispute = useAction(async () => {
    if (await ask(t('dispute.question', { returnObjects: true })))
      await disputeSigning(session, id);
  });

  if (signing?.notes.includes('guest_disputes'))
    return <Notice tone="info" text={t('dispute.received')} />;
  return (
    <Card>
      <Text colour="muted">{t('dispute.why')}</Text>
      <FailureNotice failure={dispute.failure} />
      <Button
        kind="plainDanger"
        label={t('dispute.question.action')}
        busy={dispute.busy}
        onPress={dispute.run}
      />
    </Card>
  );
}
