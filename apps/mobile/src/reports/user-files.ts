import type { MediaKind } from '@tutanak/domain';
import type { Device } from '../device/device.ts';

// iOS's player goes by the name.
const EXTENSIONS = { photo: 'jpg', video: 'mp4' };

export function userFolder(userId: string): string {
  return `users/${userId}`;
}

export function filePath(folder: string, name: string, kind: MediaKind): string {
  return `${folder}/${name}.${EXTENSIONS[kind]}`;
}

export function eraseUserFiles({ files }: Device, userId: string): void {
  files.eraseFolder(userFolder(userId));
}
