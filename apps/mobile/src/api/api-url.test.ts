import { expect, test } from 'vitest';
import { requireApiUrl } from './api-url.ts';

test('a release build refuses an API that is not HTTPS', () => {
  expect(() => requireApiUrl('http://tutanak.example', { release: true })).toThrow('https://');
});

test('a development build may use plain HTTP', () => {
  expect(requireApiUrl('http://localhost:3000/', { release: false })).toBe('http://localhost:3000');
});
