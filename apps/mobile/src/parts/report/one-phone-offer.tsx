import { hasConfirmed } from '@tutanak/domain';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseOnePhone } from '../../reports/commands/one-phone.ts';
import { heldReport } from '../../reports/document.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, List, Row } from '../../ui/index.ts';
import { changeStep } from './navigation.ts';
import { useDocument, useReport } from './use-report.ts';

/** For driver A, once B has joined: the way to one phone if B's dies, and the way back. */
export function OnePhoneOffer({ onChosen }: { onChosen?: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const report = useReport();
  const stage = useDocument(({ onePhone }) => onePhone.stage);
  const hasJoined = useDocument((document) =>
    heldReport(document)?.parties.some(({ role, verified }) => role === 'B' && verified),
  );
  if (report.myRole !== 'A' || !hasJoined || report.signing) return null;

  function choose(): void {
    chooseOnePhone(session, report.id);
    onChosen?.();
  }

  if (stage === 'with_owner')
    return (
      <Button
        kind="plain"
        label={t('onePhone.cancel.action')}
        onPress={() => changeStep(report.id, 'other-driver')}
      />
    );
  if (stage !== 'off' || hasConfirmed(report, 'B')) return null;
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
