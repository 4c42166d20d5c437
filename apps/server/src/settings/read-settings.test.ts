import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { newKey, requiredEnvironment } from '@tutanak/test/environment';
import { expect, test } from 'vitest';
import { readSettings } from './read-settings.ts';
import { variables } from './variables.ts';

const REQUIRED = requiredEnvironment();
const EXAMPLE = readFileSync('.env.example', 'utf8');
const WHOLE_EXAMPLE = parseEnv(EXAMPLE.replace(/^# (?=[A-Z_]+=)/gm, ''));

function readWith(change) {
  return readSettings({ ...REQUIRED, ...change });
}

test('every missing setting is named in one message', () => {
  const faults = readSettings({}).reason.split('\n');

  expect(faults.sort()).toEqual(
    Object.keys(REQUIRED)
      .map((name) => `${name} is required`)
      .sort(),
  );
});

test('.env.example lists every setting', () => {
  expect(Object.keys(WHOLE_EXAMPLE).sort()).toEqual(Object.keys(variables.describe().keys).sort());
});

test('.env.example shows the true defaults', () => {
  expect(readSettings({ ...WHOLE_EXAMPLE, ...REQUIRED })).toEqual({
    ok: true,
    value: readSettings(REQUIRED).value,
  });
});

test.for(['PUBLIC_URL', 'INSURER_URL', 'SIGN_IN_URL', 'RAYGUN_URL'])('%s must be HTTPS', (name) => {
  expect(readWith({ [name]: 'http://plain.example' }).reason).toBe(
    `${name} must be an address that starts with https://`,
  );
});

test.for([
  ['short', newKey().slice(0, 24)],
  ['all zeros', Buffer.alloc(32).toString('base64')],
  ['a passphrase', Buffer.from('the quick brown fox jumps over a').toString('base64')],
  ['not base64', 'please-change-this-key-before-going-live-ok'],
])('a key that is %s is refused, and not repeated', ([, key]) => {
  expect(readWith({ TOKEN_KEY: key }).reason).toBe(
    'TOKEN_KEY must be a key from `openssl rand -base64 32`',
  );
});

test.for([
  ['PUBLIC_URL', 'https://tutanak.example/api'],
  ['TRUSTED_PROXIES', 'true'],
  ['IDENTITY_ENCRYPTION_KEYS', `2027:${newKey()},2027:${newKey()}`],
  ['INSURER_CALLBACK_SECRET', 'whsec_secret'],
  ['SUPPORT_PHONE', '12'],
  ['ANDROID_FINGERPRINTS', '14:6D'],
])('a malformed %s is named', ([name, value]) => {
  expect(readWith({ [name]: value }).reason).toMatch(new RegExp(`^${name} must [^\n]+$`));
});

test('an OpenID provider needs its address', () => {
  expect(readWith({ SIGN_IN_PROVIDER: 'oidc' }).reason).toBe('SIGN_IN_URL is required');
});

test('a trailing slash and spaces in a list are forgiven', () => {
  const { value } = readWith({
    PUBLIC_URL: 'https://tutanak.example/',
    TRUSTED_PROXIES: '192.0.2.0/24, loopback',
  });

  expect(value).toMatchObject({
    publicUrl: 'https://tutanak.example',
    trustedProxies: ['192.0.2.0/24', 'loopback'],
  });
});
