import { bilingual } from './bilingual.ts';

export const POLICIES = bilingual({}, {});
