import type { Language } from '../wording.ts';

export const PUSH_TOPICS = ['confirmation', 'insurer'] as const;
export type PushTopic = (typeof PUSH_TOPICS)[number];

/** Android shows a push only on a channel that the app has made. */
export const PUSH_CHANNEL = 'reports';

/** How the server reaches a user. */
export interface Profile {
  /** Always a verified address. */
  email: string | null;
  language: Language;
  pushTopics: PushTopic[];
}

export type ProfileChange = Partial<Pick<Profile, 'language' | 'pushTopics'>>;

/** What the operator has set and everyone may read, signed in or not. */
export interface ServiceInfo {
  support: { phone: string; email: string };
  retentionYears: number;
  /** Where the app is updated. The App Store's address comes with publishing it. */
  stores: { ios: string | null; android: string };
}
