import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { edevletProvider } from './edevlet-provider.ts';

const CLIENT = { clientId: 'tutanak', clientSecret: 'the secret' };
const VISIT = { state: 'the-state', callbackUrl: 'https://tutanak.example/auth/callback' };
const WITH_CODE = new URLSearchParams({ code: 'the-code' });
const AYSE = { kimlikNo: '11111111110', ad: 'AYŞE', soyad: 'DENEME' };

async function againstEdevlet({
  token = { access_token: 'the-token' },
  person = { sonucKodu: 'EDV09.000', sonucAciklamasi: 'Başarılı', kullaniciBilgileri: AYSE },
} = {}) {
  const received = [];
  const app = Fastify({ forceCloseConnections: true }).register(formbody);
  app.addHook('preHandler', async ({ body, query }) => void received.push({ ...body, ...query }));
  app.post('/oauth/AccessTokenController', () => token);
  app.post('/oauth/AuthenticationController', () => person);
  const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/oauth`;
  onTestFinished(() => app.close());
  return {
    provider: edevletProvider({ url, scope: 'Kimlik-Dogrula;Ad-Soyad', ...CLIENT }),
    received,
  };
}

test('the user is sent to a fresh login, with the scope that is set', async () => {
  const { provider } = await againstEdevlet();

  const url = new URL(await provider.authorizationUrl(VISIT));

  expect(url.pathname).toBe('/oauth/AuthorizationController');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    response_type: 'code',
    client_id: 'tutanak',
    state: 'the-state',
    scope: 'Kimlik-Dogrula;Ad-Soyad',
    prompt: 'login',
    redirect_uri: VISIT.callbackUrl,
  });
});

test('signing in gives the name and the identity number', async () => {
  const { provider } = await againstEdevlet();

  expect(await provider.identify(WITH_CODE, VISIT)).toEqual({
    nationalId: '11111111110',
    fullName: 'AYŞE DENEME',
  });
});

test('the code buys a token, and the token the person', async () => {
  const { provider, received } = await againstEdevlet();

  await provider.identify(WITH_CODE, VISIT);

  expect(received).toEqual([
    {
      grant_type: 'authorization_code',
      client_id: 'tutanak',
      client_secret: 'the secret',
      code: 'the-code',
      redirect_uri: VISIT.callbackUrl,
    },
    { accessToken: 'the-token', resourceId: '1', kapsam: 'Ad-Soyad', clientId: 'tutanak' },
  ]);
});

test('a user who says no is refused, and that is no failure', async () => {
  const { provider } = await againstEdevlet();

  expect(await provider.identify(new URLSearchParams('error=access_denied'), VISIT)).toBe(
    'refused',
  );
});

test.for([
  ['Kod geçersiz', { token: { error_description: 'Kod geçersiz' } }],
  ['not JSON', { token: '<html>Bakım çalışması</html>' }],
  ['EDV09.005', { person: { sonucKodu: 'EDV09.005', kullaniciBilgileri: AYSE } }],
  ['no valid identity number', { person: { sonucKodu: 'EDV09.000', kullaniciBilgileri: null } }],
])('a failure that comes with status 200 is named: %s', async ([message, answers]) => {
  const { provider } = await againstEdevlet(answers);

  await expect(provider.identify(WITH_CODE, VISIT)).rejects.toThrow(message);
});
