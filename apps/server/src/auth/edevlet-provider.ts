import { SECOND } from '@tutanak/domain';
import Joi from 'joi';
import ky, { type Options } from 'ky';
import { readReply } from '../http/read-reply.ts';
import type { AuthProvider } from './auth-provider.ts';
import { readIdentity } from './read-identity.ts';

interface EdevletSettings {
  scope: string;
  url: string;
  clientId: string;
  clientSecret: string;
}

export const EDEVLET_URL = 'https://giris.turkiye.gov.tr/OAuth2AuthorizationServer';

const SUCCESS = 'EDV09.000';
const TIME_LIMIT = 10 * SECOND;

const tokenReply = Joi.object<{ access_token?: string; error_description?: string }>({
  access_token: Joi.string().allow('', null).optional(),
  error_description: Joi.string().allow('', null).optional(),
});

const personReply = Joi.object<{ sonucKodu: string; kullaniciBilgileri?: Record<string, unknown> }>(
  {
    sonucKodu: Joi.string(),
    kullaniciBilgileri: Joi.object().empty(null).optional(),
  },
);

/** e-Devlet speaks plain OAuth 2, with no discovery and no ID token. */
export function edevletProvider({
  url,
  clientId,
  clientSecret,
  scope,
}: EdevletSettings): AuthProvider {
  const http = ky.create({ prefix: url, redirect: 'error', retry: 0, timeout: false });

  async function post<Reply>(
    path: string,
    schema: Joi.Schema<Reply>,
    options: Options,
  ): Promise<Reply> {
    const signal = AbortSignal.timeout(TIME_LIMIT);
    return readReply(await http.post(path, { ...options, signal }), schema);
  }

  return {
    async authorizationUrl({ state, callbackUrl }) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: clientId,
        state,
        scope,
        // Or the next person to sign in on this phone might get the last one's account.
        prompt: 'login',
        redirect_uri: callbackUrl,
      });
      return `${url}/AuthorizationController?${query}`;
    },

    async identify(query, { callbackUrl }) {
      if (query.get('error') === 'access_denied') return 'refused';
      const code = query.get('code');
      if (!code) throw new Error(`e-Devlet gave no code: ${query.get('error')}`);

      const token = await post('AccessTokenController', tokenReply, {
        body: new URLSearchParams({
          grant_type: 'authorization_code',
          client_id: clientId,
          client_secret: clientSecret,
          code,
          redirect_uri: callbackUrl,
        }),
      });
      if (!token.access_token)
        throw new Error(`e-Devlet gave no token: ${token.error_description}`);

      const person = await post('AuthenticationController', personReply, {
        searchParams: {
          accessToken: token.access_token,
          resourceId: 1,
          kapsam: 'Ad-Soyad',
          clientId,
        },
      });
      if (person.sonucKodu !== SUCCESS) throw new Error(`e-Devlet answered ${person.sonucKodu}`);
      const { kimlikNo, ad, soyad } = person.kullaniciBilgileri ?? {};
      return readIdentity(kimlikNo, [ad, soyad]);
    },
  };
}
