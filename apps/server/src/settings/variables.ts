import { parseEmail, parsePhone, type Parsed } from '@tutanak/domain';
import Joi from 'joi';
import { EDEVLET_URL } from '../auth/edevlet-provider.ts';
import { oneOf, toJoi } from '../http/validation.ts';
import { parseCallbackSecret, parseKey, parseKeyRing } from './keys.ts';

const text = Joi.string().trim();
const count = Joi.number().integer().min(1);
const httpsUrl = text.uri({ scheme: 'https' }).replace(/\/+$/, '');
const proxy = Joi.alternatives(Joi.string().ip({ version: ['ipv4', 'ipv6'] }), 'loopback');
const fingerprint = Joi.string().pattern(/^([\dA-F]{2}:){31}[\dA-F]{2}$/);

/** Every environment variable that the server reads. .env.example says what each is for. */
export const variables = Joi.object({
  PUBLIC_URL: httpsUrl.pattern(/^[^/]*\/\/[^/?#]+$/, 'an address without a path').required(),
  HOST: text.hostname().default('127.0.0.1'),
  PORT: Joi.number().port().default(3000),
  METRICS_HOST: text.hostname().default('127.0.0.1'),
  METRICS_PORT: Joi.number().port().default(9464),
  TRUSTED_PROXIES: listOf(proxy, 'IP addresses or ranges').default(['loopback']),
  DATA_DIR: text.required(),

  TOKEN_KEY: readBy(parseKey).required(),
  IDENTITY_HASH_KEY: readBy(parseKey).required(),
  IDENTITY_ENCRYPTION_KEYS: readBy(parseKeyRing).required(),

  SIGN_IN_PROVIDER: oneOf(['edevlet', 'oidc']).default('edevlet'),
  SIGN_IN_URL: httpsUrl.when('SIGN_IN_PROVIDER', {
    is: 'oidc',
    then: Joi.required(),
    otherwise: Joi.any().default(EDEVLET_URL),
  }),
  SIGN_IN_CLIENT_ID: text.required(),
  SIGN_IN_CLIENT_SECRET: text.required(),
  EDEVLET_SCOPE: text.default('Ad-Soyad'),
  OIDC_SCOPE: text.pattern(/\bopenid\b/, 'scopes that include openid').default('openid profile'),
  OIDC_NATIONAL_ID_CLAIM: text.default('sub'),

  INSURER_URL: httpsUrl.required(),
  INSURER_API_KEY: text.required(),
  INSURER_CALLBACK_SECRET: readBy(parseCallbackSecret).required(),

  SMTP_URL: text.uri({ scheme: ['smtp', 'smtps'] }).required(),
  MAIL_FROM: text.pattern(/@/, 'an e-mail address').required(),
  SUPPORT_PHONE: readBy(parsePhone)
    .messages({ 'any.invalid': '{#label} must be a phone number' })
    .required(),
  SUPPORT_EMAIL: readBy(parseEmail)
    .messages({ 'any.invalid': '{#label} must be an e-mail address' })
    .required(),
  EXPO_ACCESS_TOKEN: text,
  RAYGUN_API_KEY: text,
  RAYGUN_URL: httpsUrl.default('https://api.raygun.io'),

  APP_ID: text.pattern(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'like com.example.tutanak').required(),
  APPLE_TEAM_ID: text.pattern(/^[A-Z\d]{10}$/, 'ten capitals and digits').default(null),
  APP_STORE_URL: httpsUrl.default(null),
  ANDROID_FINGERPRINTS: listOf(fingerprint, 'SHA-256 fingerprints like 14:6D:E9:…').default([]),

  USER_REQUESTS_PER_MINUTE: count.default(600),
  ADDRESS_REQUESTS_PER_MINUTE: count.default(3000),
  MIN_FREE_DISK_MB: count.default(5000),
  RETENTION_YEARS: count.default(10),
  LOG_LEVEL: oneOf(['info', 'warn', 'error']).default('info'),
}).prefs({
  abortEarly: false,
  stripUnknown: true,
  errors: { wrap: { label: false } },
  // None of these quotes the value, which may be a secret.
  messages: {
    'any.invalid': '{#label} {#reason}',
    'string.pattern.name': '{#label} must be {#name}',
    'string.uriCustomScheme': '{#label} must be an address that starts with {#scheme}://',
  },
});

function readBy<Value>(parse: (value: string) => Parsed<Value, string>): Joi.Schema {
  return text.custom((value: string, helpers) => toJoi(parse(value), helpers));
}

function listOf(item: Joi.Schema, what: string): Joi.Schema {
  return readBy((list) => {
    const value = list.split(',').map((each) => each.trim());
    return value.some((each) => item.validate(each).error)
      ? { ok: false, reason: `must be ${what}, with commas between` }
      : { ok: true, value };
  });
}
