import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Provider, { type ClientMetadata } from 'oidc-provider';
import { renderErrorPage, renderLogoutPage } from './provider-pages';
import { TEST_LOGINS } from './test-records';

const IDENTITY_CLAIMS = [
  'given_name',
  'family_name',
  'birthdate',
  'gender',
  'birthplace',
  'birthcountry',
];

const SESSION_TTL_SECONDS = 1800;

/** oidc-provider with FranceConnect v2's routes, algorithms, scopes and lifetimes. */
export function createProvider(issuer: string, client: ClientMetadata): Provider {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return new Provider(issuer, {
    clients: [
      {
        ...client,
        token_endpoint_auth_method: 'client_secret_post',
        id_token_signed_response_alg: 'ES256',
        userinfo_signed_response_alg: 'ES256',
      },
    ],
    clientAuthMethods: ['client_secret_post'],
    responseTypes: ['code'],
    acrValues: ['eidas1'],
    pkce: { required: () => false },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: {
      acr: null,
      openid: ['sub'],
      ...Object.fromEntries(IDENTITY_CLAIMS.map((claim) => [claim, [claim]])),
    },
    routes: { authorization: '/authorize', userinfo: '/userinfo' },
    ttl: {
      AuthorizationCode: 30,
      AccessToken: 60,
      IdToken: 60,
      Grant: SESSION_TTL_SECONDS,
      Interaction: SESSION_TTL_SECONDS,
      Session: SESSION_TTL_SECONDS,
    },
    features: {
      devInteractions: { enabled: false },
      jwtUserinfo: { enabled: true },
      rpInitiatedLogout: {
        logoutSource(context, logoutForm) {
          context.body = renderLogoutPage(logoutForm);
        },
      },
    },
    renderError(context, { error, error_description: description }) {
      context.type = 'html';
      context.body = renderErrorPage(`${error}: ${description}`);
    },
    findAccount(_context, accountId) {
      const account = TEST_LOGINS.find(({ login }) => login === accountId);
      return account && { accountId, claims: () => ({ sub: accountId, ...account.identity }) };
    },
  });
}
