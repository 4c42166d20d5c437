import type { Instant } from '../time.ts';

export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Account {
  id: string;
  fullName: string;
  maskedId: string;
  deletionRequestedAt: Instant | null;
}
