import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { httpTo, signInCode, signInWith } from '@tutanak/test/sign-in';
import { test as base } from 'vitest';
import { openDatabase } from '../../apps/server/src/db/database.ts';
import { FakeInsurer } from '../../dev/insurer/fake-insurer.ts';
import { sendVerdict, verdictOn } from '../../dev/insurer/verdicts.ts';
import { requiredEnvironment } from '../support/environment.ts';
import { openExpoPeer } from '../support/expo-peer.ts';
import { openInsurerPeer } from '../support/insurer-peer.ts';
import { openOidcPeer } from '../support/oidc-peer.ts';
import { openRaygunPeer } from '../support/raygun-peer.ts';
import { openSmtpPeer } from '../support/smtp-peer.ts';
import { LOOPBACK_PEM, openTlsFront } from '../support/tls.ts';
import { startServer } from './server-process.ts';

export const PATIENTLY = { timeout: 30_000 };

export const test = base.extend({
  deployment: async ({}, provide) => {
    const deployment = await deploy();
    await provide(deployment);
    await deployment.close();
  },
});

/** The production entry in its own process, behind TLS, with a loopback peer for every service. */
async function deploy() {
  const folder = await mkdtemp(join(tmpdir(), 'tutanak-production-'));
  await writeFile(join(folder, 'loopback.pem'), LOOPBACK_PEM);

  const server = {};
  const proxy = await openTlsFront(server);
  const peers = {
    oidc: await openOidcPeer(`${proxy.url}/auth/callback`),
    insurer: await openInsurerPeer(new FakeInsurer(() => new Date())),
    smtp: await openSmtpPeer(),
    expo: await openExpoPeer(),
    raygun: await openRaygunPeer(),
  };
  const insurerFront = await openTlsFront(peers.insurer);
  const raygunFront = await openTlsFront(peers.raygun);

  const env = {
    ...requiredEnvironment(),
    // Each test starts the server anew, and most of that is compiling.
    NODE_COMPILE_CACHE: join(import.meta.dirname, '../../node_modules/.cache/node'),
    NODE_EXTRA_CA_CERTS: join(folder, 'loopback.pem'),
    PUBLIC_URL: proxy.url,
    PORT: '0',
    METRICS_PORT: '0',
    DATA_DIR: join(folder, 'data'),
    SIGN_IN_PROVIDER: 'oidc',
    SIGN_IN_URL: peers.oidc.url,
    SIGN_IN_CLIENT_ID: peers.oidc.clientId,
    SIGN_IN_CLIENT_SECRET: peers.oidc.clientSecret,
    OIDC_NATIONAL_ID_CLAIM: peers.oidc.nationalIdClaim,
    INSURER_URL: `${insurerFront.url}/hub`,
    INSURER_API_KEY: peers.insurer.apiKey,
    SMTP_URL: peers.smtp.url,
    EXPO_BASE_URL: peers.expo.url,
    EXPO_ACCESS_TOKEN: peers.expo.accessToken,
    RAYGUN_URL: raygunFront.url,
    RAYGUN_API_KEY: peers.raygun.apiKey,
  };
  /** Gives what the command printed. */
  async function admin(...words: string[]) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['apps/server/src/admin.ts', ...words],
      { env },
    );
    return stdout;
  }

  openDatabase(env.DATA_DIR).$client.close();
  Object.assign(server, await startServer(env));

  const http = httpTo(proxy.url);
  /** Every code and token that has passed through a sign-in. */
  const signInSecrets = [];

  async function signIn(name: string) {
    const exchange = await signInCode(http, async (url) => {
      const callback = await peers.oidc.visit(url, name);
      signInSecrets.push(callback.searchParams.get('code'));
      return callback;
    });
    const driver = await signInWith(http, exchange);
    signInSecrets.push(exchange.code, exchange.codeVerifier);
    signInSecrets.push(driver.session.accessToken, driver.session.refreshToken);
    return driver;
  }

  async function restart(change = {}) {
    await server.stop();
    Object.assign(server, await startServer({ ...env, ...change }));
  }

  return {
    ...peers,
    env,
    http,
    server,
    signIn,
    signInSecrets,
    restart,
    admin,
    /** Gives the new backup's folder. */
    async backUp() {
      const command = ['apps/server/src/backup.ts', join(folder, 'backups')];
      const { stdout } = await promisify(execFile)(process.execPath, command, { env });
      return stdout.trim();
    },
    async restore(backup: string) {
      await server.stop();
      await admin('restore', backup);
      await restart();
    },
    sendVerdict: (report: { id: string }) =>
      sendVerdict(
        { publicUrl: env.PUBLIC_URL, callbackSecret: env.INSURER_CALLBACK_SECRET },
        verdictOn(peers.insurer.fake.submissions.get(report.id)),
      ),
    async close() {
      await server.stop();
      const everything = [proxy, insurerFront, raygunFront, ...Object.values(peers)];
      await Promise.all(everything.map((each) => each.close()));
      await rm(folder, { recursive: true });
    },
  };
}
