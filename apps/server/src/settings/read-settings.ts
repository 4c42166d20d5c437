import { resolve } from 'node:path';
import { MEGABYTE, type Parsed } from '@tutanak/domain';
import type { OidcSettings } from '../auth/oidc-provider.ts';
import type { InsurerSettings } from '../insurer/http-insurer.ts';
import { APP_SCHEME } from '../links/app-identity.ts';
import type { SmtpOptions } from '../mail/smtp-mailer.ts';
import type { RaygunSettings } from '../monitoring/raygun.ts';
import type { ExpoPushOptions } from '../push/expo-push-sender.ts';
import type { Settings } from '../services.ts';
import { variables } from './variables.ts';

export interface ProductionSettings extends Settings {
  listen: { host: string; port: number };
  metricsListen: { host: string; port: number };
  logLevel: string;
  signIn: OidcSettings & { provider: 'edevlet' | 'oidc' };
  insurer: InsurerSettings;
  smtp: SmtpOptions;
  expoPush: ExpoPushOptions;
  raygun: RaygunSettings | null;
}

/** A refusal's reason names every fault, one on each line. */
export function readSettings(environment: NodeJS.ProcessEnv): Parsed<ProductionSettings, string> {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { value: env, error } = variables.validate(Object.fromEntries(given));
  if (error) return { ok: false, reason: error.details.map(({ message }) => message).join('\n') };

  const settings: ProductionSettings = {
    publicUrl: env.PUBLIC_URL,
    listen: { host: env.HOST, port: env.PORT },
    metricsListen: { host: env.METRICS_HOST, port: env.METRICS_PORT },
    trustedProxies: env.TRUSTED_PROXIES,
    dataDir: resolve(env.DATA_DIR),
    tokenKey: env.TOKEN_KEY,
    identityKeys: { hash: env.IDENTITY_HASH_KEY, encryption: env.IDENTITY_ENCRYPTION_KEYS },
    signIn: {
      provider: env.SIGN_IN_PROVIDER,
      url: env.SIGN_IN_URL,
      clientId: env.SIGN_IN_CLIENT_ID,
      clientSecret: env.SIGN_IN_CLIENT_SECRET,
      scope: env.SIGN_IN_PROVIDER === 'oidc' ? env.OIDC_SCOPE : env.EDEVLET_SCOPE,
      nationalIdClaim: env.OIDC_NATIONAL_ID_CLAIM,
    },
    appRedirectUris: [`${APP_SCHEME}welcome`],
    insurer: { url: env.INSURER_URL, apiKey: env.INSURER_API_KEY },
    callbackSecret: env.INSURER_CALLBACK_SECRET,
    smtp: { url: env.SMTP_URL, from: env.MAIL_FROM },
    support: { phone: env.SUPPORT_PHONE, email: env.SUPPORT_EMAIL },
    expoPush: { accessToken: env.EXPO_ACCESS_TOKEN },
    raygun: env.RAYGUN_API_KEY ? { url: env.RAYGUN_URL, apiKey: env.RAYGUN_API_KEY } : null,
    phoneApp: {
      id: env.APP_ID,
      appleTeamId: env.APPLE_TEAM_ID,
      appStoreUrl: env.APP_STORE_URL,
      androidFingerprints: env.ANDROID_FINGERPRINTS,
    },
    requestsPerMinute: {
      user: env.USER_REQUESTS_PER_MINUTE,
      address: env.ADDRESS_REQUESTS_PER_MINUTE,
    },
    minFreeDiskBytes: env.MIN_FREE_DISK_MB * MEGABYTE,
    retentionYears: env.RETENTION_YEARS,
    logLevel: env.LOG_LEVEL,
  };
  return { ok: true, value: settings };
}
