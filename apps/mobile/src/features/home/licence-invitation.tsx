import { router } from 'expo-router';
import IdCard from 'lucide-react-native/icons/id-card';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../session/use-session.ts';
import { stored } from '../../storage/stored.ts';
import { Button, Card, Column, Icon, Inline, Text } from '../../ui/index.ts';

/** Asks for the licence until it is saved or the driver says no. Profile keeps a way to it. */
export function LicenceInvitation(): ReactNode {
  const { t } = useTranslation();
  const { savedDetails, storage } = useSession();
  const hasLicence = useStore(savedDetails.state, ({ details }) => details.driver.licenceNo !== '');
  const [refusal] = useState(() => stored(storage, 'licence-invitation-declined', false));
  const declined = useStore(refusal);
  if (hasLicence || declined) return null;
  return (
    <Card>
      <Inline gap="md">
        <Icon glyph={IdCard} size={28} />
        <Column gap="xs" fill>
          <Text variant="strong">{t('licence.invitation')}</Text>
          <Text variant="caption" colour="muted">
            {t('licence.why')}
          </Text>
        </Column>
      </Inline>
      <Inline wrap gap="lg">
        <Button kind="secondary" label={t('licence.add')} onPress={() => router.push('/licence')} />
        <Button kind="plain" label={t('licence.decline')} onPress={() => refusal.save(true)} />
      </Inline>
    </Card>
  );
}
