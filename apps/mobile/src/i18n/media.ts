import { bilingual } from './bilingual.ts';

export const MEDIA = bilingual({}, {});
