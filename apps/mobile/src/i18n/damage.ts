import { bilingual } from './bilingual.ts';

export const DAMAGE = bilingual({}, {});
