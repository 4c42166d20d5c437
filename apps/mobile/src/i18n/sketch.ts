import { bilingual } from './bilingual.ts';

export const SKETCH = bilingual({}, {});
