import { BLANK_SECTION, dayInIstanbul, isSame } from '@tutanak/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Screen } from '../../../ui/index.ts';
import { useSession } from '../../auth/use-session.ts';
import { useVehicleChoices } from '../details/vehicle-picker.tsx';
import { enterReport } from '../steps/navigation.ts';
import { ownSection } from '../sync/document.ts';
import { withPartyEdit } from '../sync/edits.ts';

/** Fills in what is known about the driver who has just joined, and leads on to their details. */
export function Joined({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { reports, savedDetails, joining } = useSession();
  const occurredAt = reports.get(reportId)?.server.scene.occurredAt ?? new Date();
  const [vehicle] = useVehicleChoices(dayInIstanbul(occurredAt));

  const enter = useEffectEvent(() => {
    const known = { ...savedDetails.get().driver, ...vehicle };
    // Scanning the code a second time must not replace what the driver has written since.
    reports.edit(reportId, (document) =>
      isSame(ownSection(document), BLANK_SECTION) ? withPartyEdit(document, known) : document,
    );
    enterReport(reportId, 'details');
  });
  useEffect(() => {
    enter();
    return () => joining.forget();
  }, [joining]);

  return (
    <Screen title={t('join.title')}>
      <Loading />
    </Screen>
  );
}
