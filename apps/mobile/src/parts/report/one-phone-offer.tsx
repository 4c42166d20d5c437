import { hasConfirmed, partyOf } from '@tutanak/domain';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseOnePhone } from '../../reports/commands/one-phone.ts';
import { useSession } from '../../session/use-session.ts';
import { List, Row } from '../../ui/index.ts';
import { useReport } from './use-report.ts';

/** For driver A, when the phone of a driver B who has joined is dead or has no signal. */
export function OnePhoneOffer({ onChosen }: { onChosen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const report = useReport();
  if (
    report.myRole !== 'A' ||
    !partyOf(report, 'B')?.verified ||
    report.signing ||
    hasConfirmed(report, 'B')
  )
    return null;

  function choose(): void {
    chooseOnePhone(session, report.id);
    onChosen?.();
  }

  return (
    <List>
      <Row
        icon={BatteryLow}
        title={t('onePhone.offer')}
        detail={t('onePhone.offerHint')}
        onPress={choose}
      />
    </List>
  );
}
