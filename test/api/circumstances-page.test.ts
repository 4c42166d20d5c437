import { readFileSync } from 'node:fs';
import { CIRCUMSTANCES, REPORT_WORDING } from '@tutanak/domain';
import { expect, test } from 'vitest';

const page = readFileSync(new URL('../../docs/what-happened.md', import.meta.url), 'utf8');

test('the manual gives an insurer every circumstance, in the words that the driver saw', () => {
  const rows = [...page.matchAll(/^\| `(\w+)` +\| (.+?) +\| (.+?) +\|$/gm)];

  expect(rows.map(([, id, tr, en]) => [id, { tr, en }])).toEqual(
    CIRCUMSTANCES.map((id) => [id, REPORT_WORDING.circumstance[id]]),
  );
});
