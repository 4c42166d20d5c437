import type { Instant } from '../time.ts';

export interface Account {
  id: string;
  fullName: string;
  maskedId: string;
  deletionRequestedAt: Instant | null;
}
