import { inviteFrom, makeJoinCode, pick, type Invite, type Scene } from '@tutanak/domain';
import type { SyncContext } from './context.ts';
import type { Draft } from './document.ts';

type Maker = Pick<SyncContext, 'device' | 'clock'>;

export function newInvite({ device, clock }: Maker, code: string | null = null): Invite {
  return inviteFrom(code ?? makeJoinCode(device.randomBytes), clock.now());
}

/** With no `driver`, nobody is signed in, and the driver will type who they are. */
export function newDraft(maker: Maker, driver: Draft['driver'] | null, scene: Scene): Draft {
  return {
    driver: driver ? pick(driver, ['fullName', 'maskedId']) : { fullName: '', maskedId: '' },
    isSignedOut: driver === null,
    scene,
    invite: newInvite(maker),
    createdAt: maker.clock.now().toISOString(),
    suggestedTime: null,
    clockOffset: maker.clock.offset,
  };
}
