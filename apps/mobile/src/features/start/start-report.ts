import {
  BLANK_SECTION,
  inviteFrom,
  makeJoinCode,
  type Account,
  type PartySection,
  type ReportView,
  type Scene,
} from '@tutanak/domain';
import type { Device } from '../../device/device.ts';
import { withPartyEdit } from '../../reports/edits.ts';
import type { SyncContext } from '../../reports/sync/push.ts';

interface NewReport {
  id: string;
  driver: Pick<Account, 'fullName' | 'maskedId'>;
  scene: Scene;
}

export function startReport(
  { device, reports }: Omit<SyncContext, 'api'>,
  { section, ...report }: NewReport & { section: Partial<PartySection> },
): void {
  reports.adopt(newDraft(device, report));
  reports.edit(report.id, (document) => withPartyEdit(document, section));
}

/** Made on the phone, code and all, so that it needs no connection. */
export function newDraft(device: Device, { id, driver, scene }: NewReport): ReportView {
  const now = new Date();
  const createdAt = now.toISOString();
  const { fullName, maskedId } = driver;
  return {
    id,
    myRole: 'A',
    state: 'draft',
    revision: 0,
    version: 0,
    scene,
    parties: [
      { role: 'A', fullName, maskedId, verified: true, section: BLANK_SECTION, confirmedAt: null },
    ],
    media: [],
    invite: inviteFrom(makeJoinCode(device.randomBytes), now),
    signing: null,
    origin: null,
    outcome: { kind: 'open' },
    timeline: [{ state: 'draft', at: createdAt }],
    createdAt,
    updatedAt: createdAt,
  };
}
