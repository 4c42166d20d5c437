import { randomBytes } from 'node:crypto';

export function newKey() {
  return randomBytes(32).toString('base64');
}

/** Just the settings that an operator must give. */
export function requiredEnvironment() {
  return {
    PUBLIC_URL: 'https://tutanak.example',
    DATA_DIR: '/var/lib/tutanak',
    TOKEN_KEY: newKey(),
    IDENTITY_HASH_KEY: newKey(),
    IDENTITY_ENCRYPTION_KEYS: `2027:${newKey()}`,
    SIGN_IN_CLIENT_ID: 'tutanak',
    SIGN_IN_CLIENT_SECRET: 'the-client-secret',
    INSURER_URL: 'https://insurer.example/hub',
    INSURER_API_KEY: 'the-api-key',
    INSURER_CALLBACK_SECRET: `whsec_${newKey()}`,
    SMTP_URL: 'smtps://user:password@mail.example',
    MAIL_FROM: 'Tutanak <bildirim@tutanak.example>',
    SUPPORT_PHONE: '0850 000 00 00',
    SUPPORT_EMAIL: 'destek@tutanak.example',
    APP_ID: 'example.tutanak.app',
  };
}
