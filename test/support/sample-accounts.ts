import { scenarioDraft } from '@tutanak/domain';

/** What the rear-end picture drafts for each driver, when B ran into A. */
export const ACCOUNT_A = scenarioDraft({ id: 'rear_end', car: 'second', mirrored: false }, 'tr');
export const ACCOUNT_B = scenarioDraft({ id: 'rear_end', car: 'first', mirrored: false }, 'tr');
