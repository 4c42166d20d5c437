import type { FastifyBaseLogger } from 'fastify';
import type { AuthProvider } from './auth/auth-provider.ts';
import type { IdentityKeys } from './auth/national-id.ts';
import type { Database } from './db/database.ts';
import type { InsurerClient } from './insurer/insurer-client.ts';
import type { AppIdentity } from './links/app-identity.ts';
import type { Mailer } from './mail/mailer.ts';
import { Health } from './monitoring/health.ts';
import type { Monitor } from './monitoring/monitor.ts';
import type { PushSender } from './push/push-sender.ts';

export interface Settings {
  /** The address at which phones and browsers reach this server, with no trailing slash. */
  publicUrl: string;
  /** The only addresses that a finished sign-in is sent back to. */
  appRedirectUris: string[];
  /** Holds the database and, under `reports/`, every report's files. */
  dataDir: string;
  /** Signs access tokens and upload URLs, and derives each next refresh token. */
  tokenKey: Buffer;
  identityKeys: IdentityKeys;
  /** The Standard Webhooks secret that the insurer signs its callbacks with. */
  callbackSecret: string;
  /** Uploads are refused when they would leave the disk with less than this. */
  minFreeDiskBytes: number;
  retentionYears: number;
  support: { phone: string; email: string };
  /** For each signed-in user, and for each address on the routes that have no user. */
  requestsPerMinute: { user: number; address: number };
  /** The addresses whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  phoneApp: AppIdentity;
}

/** The server's whole outside world. An entry point decides what to hand in. */
export interface Services {
  settings: Settings;
  db: Database;
  now: () => Date;
  log: FastifyBaseLogger;
  authProvider: AuthProvider;
  insurer: InsurerClient;
  mailer: Mailer;
  push: PushSender;
  monitor: Monitor | null;
  health: Health;
}
