import { bilingual } from './bilingual.ts';

export const PRIVACY = bilingual({}, {});
