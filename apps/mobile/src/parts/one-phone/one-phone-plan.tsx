import { partyOf } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardHandover } from '../../features/one-phone/use-discard-handover.ts';
import { Button, List, Notice, RoleBadge, Row, Section } from '../../ui/index.ts';
import { useDocument } from '../report/use-report.ts';
import { useAsk } from '../use-ask.ts';

/** Who does what on one phone, and the way back to two. */
export function OnePhonePlan(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const discardHandover = useDiscardHandover();
  const { server, handover } = useDocument((whole) => whole);
  const joined = partyOf(server, 'B');

  async function cancel(): Promise<void> {
    const question = t('onePhone.cancel', { returnObjects: true });
    if (await ask(question)) await discardHandover();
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
