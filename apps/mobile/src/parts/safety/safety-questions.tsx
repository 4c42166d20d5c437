import { SECOND } from '@tutanak/domain';
import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Car from 'lucide-react-native/icons/car';
import Fence from 'lucide-react-native/icons/fence';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Wine from 'lucide-react-native/icons/wine';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  List,
  Notice,
  Row,
  Screen,
  Section,
  useAnnouncement,
} from '../../ui/index.ts';

const DOUBLE_TAP = 0.4 * SECOND;

interface QuestionProps {
  title: string;
  onNo: () => void;
}

/** Shows its children only to a driver whose accident may be settled without the police. */
export function SafetyQuestions({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const [asking, setAsking] = useState<'injury' | 'police' | null>('injury');
  if (asking === 'injury') return <InjuryQuestion title={title} onNo={() => setAsking('police')} />;
  if (asking === 'police') return <PoliceQuestion title={title} onNo={() => setAsking(null)} />;
  return children;
}

function InjuryQuestion({ title, onNo }: QuestionProps): ReactNode {
  const { t } = useTranslation();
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
          <Button label={t('safety.injuredNo')} onPress={onNo} />
        </>
      }
    >
      <EmptyState icon={Ambulance} title={t('safety.injured')} text={t('safety.injuredHint')} />
    </Screen>
  );
}

function PoliceQuestion({ title, onNo }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('safety.police'));

  // Its button lies where the last question's did, and one shaky tap must not answer both.
  const [justShown, setJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setJustShown(false), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, []);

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
          <Button label={t('safety.noneApply')} disabled={justShown} onPress={onNo} />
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
