import * as oidc from 'openid-client';
import type { AuthProvider } from './auth-provider.ts';
import { readIdentity } from './read-identity.ts';

export interface OidcSettings {
  /** The issuer. */
  url: string;
  clientId: string;
  clientSecret: string;
  scope: string;
  nationalIdClaim: string;
}

const TIME_LIMIT_SECONDS = 10;

export function oidcProvider(settings: OidcSettings): AuthProvider {
  const { url, clientId, clientSecret, scope, nationalIdClaim } = settings;
  let discovered: oidc.Configuration | undefined;

  // Not at start: drivers who are signed in must be served while the sign-in service is down.
  async function discover(): Promise<oidc.Configuration> {
    discovered ??= await oidc.discovery(
      new URL(url),
      clientId,
      undefined,
      oidc.ClientSecretBasic(clientSecret),
      { timeout: TIME_LIMIT_SECONDS },
    );
    return discovered;
  }

  return {
    async authorizationUrl({ state, secret, callbackUrl }) {
      return oidc.buildAuthorizationUrl(await discover(), {
        redirect_uri: callbackUrl,
        scope,
        state,
        code_challenge: await oidc.calculatePKCECodeChallenge(secret),
        code_challenge_method: 'S256',
        // Or the next person to sign in on this phone would get the last one's account.
        prompt: 'login',
      }).href;
    },

    async identify(query, { state, secret, callbackUrl }) {
      if (query.get('error') === 'access_denied') return 'refused';
      const issuer = await discover();
      const tokens = await oidc.authorizationCodeGrant(issuer, new URL(`${callbackUrl}?${query}`), {
        expectedState: state,
        pkceCodeVerifier: secret,
      });
      const idToken = tokens.claims();
      if (!idToken) throw new Error('The sign-in service gave no ID token.');

      const claims = {
        ...idToken,
        ...(await oidc.fetchUserInfo(issuer, tokens.access_token, idToken.sub)),
      };
      const nameParts = claims.name ? [claims.name] : [claims.given_name, claims.family_name];
      return readIdentity(claims[nationalIdClaim], nameParts);
    },
  };
}
