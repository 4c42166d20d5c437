import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SavedVehicles } from '../../parts/account/saved-vehicles.tsx';
import { useSession } from '../../session/use-session.ts';
import { Button, Column, EmptyState } from '../../ui/index.ts';

/** Many drive a car that is insured in someone else's name. Saved, it is ready for a report. */
export function NoPolicies({ incomplete }: { incomplete?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { vehicles } = useStore(useSession().savedDetails.state).details;
  const hasVehicles = vehicles.length > 0;
  return (
    <Column gap="lg">
      {!incomplete && (
        <EmptyState
          icon={Shield}
          title={t('policies.none')}
          text={t(hasVehicles ? 'policies.mayAppear' : 'policies.noneHint')}
        />
      )}
      <SavedVehicles />
      <Button
        kind={hasVehicles ? 'secondary' : 'primary'}
        icon={Plus}
        label={t(hasVehicles ? 'policies.addAnotherVehicle' : 'policies.addVehicle')}
        onPress={() => router.push('/vehicle')}
      />
    </Column>
  );
}
