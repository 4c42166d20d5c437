import { bilingual } from './bilingual.ts';

export const PROFILE = bilingual({}, {});
