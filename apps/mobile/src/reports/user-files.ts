import type { MediaKind } from '@tutanak/domain';
import type { Device } from '../device/device.ts';

export function userFolder(userId: string): string {
  return `users/${userId}`;
}

export function filePath(folder: string, name: string, kind: MediaKind): string {
  // iOS's player goes by the name.
  return `${folder}/${name}.${kind === 'video' ? 'mp4' : 'jpg'}`;
}

export function eraseUserFiles({ files }: Device, userId: string): void {
  files.eraseFolder(userFolder(userId));
}
