import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Car from 'lucide-react-native/icons/car';
import Fence from 'lucide-react-native/icons/fence';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wine from 'lucide-react-native/icons/wine';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, List, Notice, Row, Screen, Section } from '../../../ui/index.ts';

/** Shows its children only to a driver whose accident may be settled without the police. */
export function SafetyQuestions({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'injury' | 'police' | null>('injury');

  if (asking === 'injury') {
    return (
      <Screen
        title={title}
        footer={
          <>
            <Button
              kind="plainDanger"
              label={t('safety.injuredYes')}
              onPress={() => router.push('/emergency?reason=injury')}
            />
            <Button label={t('safety.injuredNo')} onPress={() => setAsking('police')} />
          </>
        }
      >
        <EmptyState icon={Ambulance} title={t('safety.injured')} text={t('safety.injuredHint')} />
      </Screen>
    );
  }
  if (asking === 'police') {
    return (
      <Screen
        title={title}
        footer={
          <>
            <Button
              kind="plain"
              label={t('safety.oneApplies')}
              onPress={() => router.push('/emergency?reason=police')}
            />
            <Button label={t('safety.noneApply')} onPress={() => setAsking(null)} />
          </>
        }
      >
        <Section title={t('safety.police')} hint={t('safety.policeHint')}>
          <List>
            <Row icon={IdCard} title={t('safety.noLicence')} />
            <Row icon={Wine} title={t('safety.impaired')} />
            <Row icon={ShieldOff} title={t('safety.uninsured')} />
            <Row icon={Landmark} title={t('safety.publicVehicle')} />
            <Row icon={Fence} title={t('safety.property')} />
            <Row icon={Car} title={t('safety.oneVehicle')} />
          </List>
        </Section>
        <Notice tone="info" text={t('safety.threeVehicles')} />
      </Screen>
    );
  }
  return children;
}
