import type { Instant } from '../time.ts';
import type { Role } from './party.ts';
import type { ReportView } from './report.ts';
import type { Coordinates } from './scene.ts';

/** Photos of a driver's papers. They show an identity number, so only their owner and the insurer see them. */
export const DOCUMENT_KINDS = ['licence', 'certificate'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const MEDIA_KINDS = ['photo', 'video', ...DOCUMENT_KINDS] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MEDIA_TYPES: Record<MediaKind, string> = {
  photo: 'image/jpeg',
  video: 'video/mp4',
  licence: 'image/jpeg',
  certificate: 'image/jpeg',
};

export function isDocument(kind: MediaKind): kind is DocumentKind {
  return kind === 'licence' || kind === 'certificate';
}

export function hasCertificate(media: Pick<MediaItem, 'role' | 'kind'>[], role: Role): boolean {
  return media.some((item) => item.role === role && item.kind === 'certificate');
}

export type MediaStatus = 'pending' | 'uploading' | 'uploaded' | 'failed';

/** What a phone says about a file before it sends the bytes. */
export interface MediaDeclaration {
  kind: MediaKind;
  sizeBytes: number;
  sha256: string;
  durationSec: number | null;
  /** Time and place are known for a camera shot only, never for a gallery pick. */
  takenAt: Instant | null;
  coordinates: Coordinates | null;
}

export interface MediaItem extends MediaDeclaration {
  id: string;
  role: Role;
  status: MediaStatus;
  uploadedAt: Instant | null;
}

/** Where to PUT a file's chunks, and the byte to begin with. */
export interface Upload {
  url: string;
  offset: number;
}

export interface DeclarationAnswer {
  report: ReportView;
  /** Null when nothing is left to send: the item has arrived, or has been dropped. */
  upload: Upload | null;
}
