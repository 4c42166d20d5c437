import {
  BLANK_SECTION,
  inviteFrom,
  makeJoinCode,
  type Account,
  type PartySection,
  type Scene,
} from '@tutanak/domain';
import { withPartyEdit } from '../sync/edits.ts';
import type { SyncContext } from '../sync/push.ts';

interface NewReport {
  id: string;
  driver: Pick<Account, 'fullName' | 'maskedId'>;
  scene: Scene;
  section: Partial<PartySection>;
}

/** Makes the draft on the phone, code and all, so that it needs no connection. */
export function startReport(
  { device, reports }: Omit<SyncContext, 'api'>,
  { id, driver, scene, section }: NewReport,
): void {
  const now = new Date();
  const createdAt = now.toISOString();
  const { fullName, maskedId } = driver;
  reports.adopt({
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
  });
  reports.edit(id, (document) => withPartyEdit(document, section));
}
