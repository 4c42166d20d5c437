import { bilingual } from './bilingual.ts';

export const CRASH = bilingual({}, {});
