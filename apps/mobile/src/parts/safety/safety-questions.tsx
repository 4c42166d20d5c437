import type { AloneReason } from '@tutanak/domain';
import { router } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Car from 'lucide-react-native/icons/car';
import Fence from 'lucide-react-native/icons/fence';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import SquareParking from 'lucide-react-native/icons/square-parking';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import Wine from 'lucide-react-native/icons/wine';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../session/use-session.ts';
import {
  Answer,
  Button,
  EmptyState,
  List,
  Row,
  Screen,
  Section,
  useAnnouncement,
} from '../../ui/index.ts';

interface SafetyQuestionsProps {
  title: string;
  /** The accident may be settled without the police. */
  onPassed: () => void;
}

interface QuestionProps {
  title: string;
  onNo: () => void;
  onStop: (reason: 'injury' | AloneReason) => void;
}

export function SafetyQuestions({ title, onPassed }: SafetyQuestionsProps): ReactNode {
  const { joining } = useSession();
  const [nobodyIsInjured, setNobodyIsInjured] = useState(false);

  function stop(reason: 'injury' | AloneReason): void {
    joining.end();
    router.push(`/emergency?reason=${reason}`);
  }

  if (nobodyIsInjured) return <PoliceQuestion title={title} onNo={onPassed} onStop={stop} />;
  return <InjuryQuestion title={title} onNo={() => setNobodyIsInjured(true)} onStop={stop} />;
}

function InjuryQuestion({ title, onNo, onStop }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      <EmptyState icon={HeartPulse} title={t('safety.injured')} text={t('safety.injuredHint')} />
      <Answer
        icon={Ambulance}
        iconColour="danger"
        title={t('safety.injuredYes')}
        onPress={() => onStop('injury')}
      />
      <Answer icon={UserCheck} title={t('safety.injuredNo')} onPress={onNo} />
    </Screen>
  );
}

function PoliceQuestion({ title, onNo, onStop }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(t('safety.police'));
  const needPolice = (): void => onStop('police');

  return (
    <Screen title={title} footer={<Button label={t('safety.noneApply')} onPress={onNo} />}>
      <Section title={t('safety.police')} hint={t('safety.policeHint')}>
        <List>
          <Row icon={IdCard} title={t('safety.noLicence')} onPress={needPolice} />
          <Row icon={Wine} title={t('safety.impaired')} onPress={needPolice} />
          <Row icon={ShieldOff} title={t('safety.uninsured')} onPress={needPolice} />
          <Row icon={Landmark} title={t('safety.publicVehicle')} onPress={needPolice} />
          <Row icon={Fence} title={t('safety.property')} onPress={needPolice} />
          <Row
            icon={Car}
            title={t('alone.one_vehicle.name')}
            onPress={() => onStop('one_vehicle')}
          />
          <Row
            icon={Users}
            title={t('alone.many_vehicles.name')}
            onPress={() => onStop('many_vehicles')}
          />
          <Row
            icon={SquareParking}
            title={t('alone.owner_absent.name')}
            onPress={() => onStop('owner_absent')}
          />
        </List>
      </Section>
    </Screen>
  );
}
