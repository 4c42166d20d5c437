import { partyOf } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { discardHandover } from '../../reports/commands/one-phone.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, List, Notice, RoleBadge, Row, Section } from '../../ui/index.ts';
import { useDocument } from '../report/use-report.ts';
import { useAsk } from '../use-ask.ts';

/** Who does what on one phone, and the way back to two. */
export function OnePhonePlan(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const session = useSession();
  const { id, server, handover } = useDocument((whole) => whole);
  const joined = server.kind === 'held' && partyOf(server.report, 'B');

  async function cancel(): Promise<void> {
    const question = t('onePhone.cancel', { returnObjects: true });
    if (await ask(question)) await discardHandover(session, id);
  }

  return (
    <Section title={t('onePhone.title')} hint={t('onePhone.hint')}>
      <List>
        <Row leading={<RoleBadge role="A" />} title={t('onePhone.ownPart')} />
        <Row leading={<RoleBadge role="B" />} title={t('onePhone.otherPart')} />
        <Row leading={<RoleBadge role="A" />} title={t('onePhone.ownSignature')} />
      </List>
      {joined && <Notice tone="info" text={t('onePhone.alsoJoined', { name: joined.fullName })} />}
      {handover && <Button kind="plain" label={t('onePhone.cancel.action')} onPress={cancel} />}
    </Section>
  );
}
