import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import type { AuthProvider, Identity, SignInVisit } from '../apps/server/src/auth/auth-provider.ts';
import { CALLBACK_PATH } from '../apps/server/src/auth/sign-in.ts';
import { sendPage } from '../apps/server/src/http/page.ts';
import { IDENTITIES, type TestIdentity } from './identities.ts';

const PAGE_PATH = '/dev/sign-in';
const TEST_KEY = Buffer.from('the fake sign-in service signs with this');

/** Stands in for e-Devlet: a page of test identities, each a link back with a signed code. */
export class FakeAuthProvider implements AuthProvider {
  readonly identities = new Map<string, TestIdentity>(Object.entries(IDENTITIES));

  async authorizationUrl({ state, callbackUrl }: SignInVisit): Promise<string> {
    return new URL(`${PAGE_PATH}?state=${state}`, callbackUrl).href;
  }

  async identify(query: URLSearchParams): Promise<Identity | 'refused'> {
    const code = query.get('code');
    if (!code) return 'refused';
    const { payload } = await jwtVerify<{ name: string }>(code, TEST_KEY);
    return this.identities.get(payload.name) ?? 'refused';
  }

  /** Where choosing the identity of that name leads. */
  async callbackPath(state: string, name: string): Promise<string> {
    const code = await new SignJWT({ name }).setProtectedHeader({ alg: 'HS256' }).sign(TEST_KEY);
    return `${CALLBACK_PATH}?${new URLSearchParams({ state, code })}`;
  }

  servePage(app: FastifyInstance): void {
    app.get<{ Querystring: { state: string } }>(PAGE_PATH, async ({ query: { state } }, reply) => {
      const choices = Object.entries(IDENTITIES).map(async ([name, { fullName, note }]) => ({
        label: `${fullName} (${note})`,
        href: await this.callbackPath(state, name),
      }));
      const refusal = {
        label: 'Reddet / Refuse',
        href: `${CALLBACK_PATH}?${new URLSearchParams({ state })}`,
      };
      return sendPage(reply, {
        title: { tr: 'Deneme girişi', en: 'Test sign-in' },
        paragraphs: [{ tr: 'Bu kişiler gerçek değildir.', en: 'These people are fictional.' }],
        links: [...(await Promise.all(choices)), refusal],
      });
    });
  }
}
