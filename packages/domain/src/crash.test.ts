import { expect, test } from 'vitest';
import { redact } from './crash.ts';

const REPORT_ID = '7d0c1a52-6f0e-4c57-9d55-012345678901';

test.for([
  ['an identity number', 'No policy for 11111111110.', 'No policy for [redacted].'],
  ['a phone number', 'Bad number +905321234567', 'Bad number [redacted]'],
  ['an e-mail address', '550 <ayse.d@posta.example> unknown', '550 <[redacted]> unknown'],
  ['a token', `Bearer ${'aZ9_-'.repeat(9)}`, 'Bearer [redacted]'],
  ['a query', 'POST /person?accessToken=abc&id=1 failed', 'POST /person[redacted] failed'],
  ['a join code', `No route for /join/${REPORT_ID}/K7M2QX`, 'No route for [redacted]'],
])('%s is redacted', ([, text, redacted]) => {
  expect(redact(text)).toBe(redacted);
});

test.for([
  `The submission of report ${REPORT_ID} is overdue.`,
  'at send (/srv/node_modules/@fastify/static/index.js:120:9)',
  'at render (address at index.android.bundle:1:2048576)',
])('what an engineer needs is kept: %s', (text) => {
  expect(redact(text)).toBe(text);
});
