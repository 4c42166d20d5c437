import { inviteFrom, makeJoinCode, type Invite, type Scene } from '@tutanak/domain';
import type { Device } from '../device/device.ts';
import type { Draft } from './document.ts';

export function newInvite(device: Device): Invite {
  return inviteFrom(makeJoinCode(device.randomBytes), new Date());
}

export function newDraft(
  device: Device,
  { fullName, maskedId }: Draft['driver'],
  scene: Scene,
): Draft {
  return {
    driver: { fullName, maskedId },
    scene,
    invite: newInvite(device),
    createdAt: new Date().toISOString(),
  };
}
