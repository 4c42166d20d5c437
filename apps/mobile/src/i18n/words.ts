import { REPORT_WORDING, type Language } from '@tutanak/domain';
import { COMMON } from './common.ts';
import { FAILURES } from './failures.ts';
import { FAULTS } from './faults.ts';
import { JOIN } from './join.ts';
import { ONE_PHONE } from './one-phone.ts';
import { PROGRESS } from './progress.ts';
import { WAYS_OUT } from './ways-out.ts';
import { PARTY } from './party.ts';
import { REPORTS } from './reports.ts';
import { REVIEW } from './review.ts';
import { CRASH } from './crash.ts';
import { DAMAGE } from './damage.ts';
import { MEDIA } from './media.ts';
import { POLICIES } from './policies.ts';
import { PRIVACY } from './privacy.ts';
import { PROFILE } from './profile.ts';
import { SKETCH } from './sketch.ts';
import { START } from './start.ts';

export type Words = ReturnType<typeof wordsIn>;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- `Words` is inferred from it.
export function wordsIn(language: Language) {
  return {
    ...REPORT_WORDING[language],
    ...COMMON[language],
    ...FAILURES[language],
    ...FAULTS[language],
    ...JOIN[language],
    ...ONE_PHONE[language],
    ...PROGRESS[language],
    ...WAYS_OUT[language],
    ...PARTY[language],
    ...REPORTS[language],
    ...REVIEW[language],
    ...CRASH[language],
    ...DAMAGE[language],
    ...MEDIA[language],
    ...POLICIES[language],
    ...PRIVACY[language],
    ...PROFILE[language],
    ...SKETCH[language],
    ...START[language],
  };
}
