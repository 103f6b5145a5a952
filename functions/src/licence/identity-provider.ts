import { HOUR_MS } from '@parvis/contract/time';
import * as logger from 'firebase-functions/logger';
import * as oidc from 'openid-client';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { isLoopbackHost, secureUrlSchema } from '../shared/addresses';
import { createMemoryCache } from '../shared/memory-cache';
import { positiveIntegerSchema, readSettings, type Environment } from '../shared/settings';

const providerSettingsSchema = z.object({
  OIDC_ISSUER: secureUrlSchema,
  OIDC_CLIENT_ID: z.string().min(1),
  OIDC_CLIENT_SECRET: z.string().min(1),
  OIDC_SIGNING_ALGORITHM: z.enum(['ES256', 'RS256']).default('ES256'),
  OIDC_TIMEOUT_SECONDS: positiveIntegerSchema.default(8),
});

/** FranceConnect's pivot identity. Each claim is requested with the scope of the same name. */
const identitySchema = z.object({
  given_name: z.string(),
  family_name: z.string().min(1),
  birthdate: z.string().min(1),
  gender: z.string(),
  /** An INSEE commune code; empty or absent for a birth abroad. */
  birthplace: z.string().default(''),
  birthcountry: z.string(),
});

const SCOPE = ['openid', ...Object.keys(identitySchema.shape)].join(' ');
const ACCEPTED_ACR_VALUES: unknown[] = ['eidas1', 'eidas2', 'eidas3'];

export type Identity = z.infer<typeof identitySchema>;

export interface ProviderTokens {
  idToken: string;
  accessToken: string;
  claims: oidc.IDToken;
}

export interface IdentityProvider {
  configuration: oidc.Configuration;
  redirectUri: string;
  postLogoutRedirectUri: string;
}

const readConfigurationCache = createMemoryCache<oidc.Configuration>(HOUR_MS);

/** openid-client attaches tokens and claims to its errors, so only their codes are logged. */
function throwProviderError(error: Error & { code?: string; error?: string }): never {
  const { name, code, error: oauthError } = error;
  logger.error('Identity provider request failed', { name, code, oauthError });
  throw code === 'OAUTH_TIMEOUT'
    ? new HttpError(504, 'upstream_timeout', 'The identity provider timed out')
    : new HttpError(502, 'upstream_failed', 'The identity provider returned no valid reply');
}

export async function discoverIdentityProvider(
  environment: Environment,
): Promise<IdentityProvider> {
  const settings = readSettings(environment, providerSettingsSchema);
  const issuer = new URL(settings.OIDC_ISSUER);
  const isHttpAllowed = isLoopbackHost(issuer.hostname);
  const redirectUriSchema = z.url({ protocol: isHttpAllowed ? /^https?$/ : /^https$/ });
  const { OIDC_REDIRECT_URI, OIDC_POST_LOGOUT_REDIRECT_URI } = readSettings(
    environment,
    z.object({
      OIDC_REDIRECT_URI: redirectUriSchema,
      OIDC_POST_LOGOUT_REDIRECT_URI: redirectUriSchema,
    }),
  );

  // Without the non-repudiation checks, openid-client relies on TLS and verifies no signature.
  const extensions = [oidc.enableNonRepudiationChecks];
  if (isHttpAllowed) extensions.push(oidc.allowInsecureRequests);
  const configuration = await readConfigurationCache(JSON.stringify(settings), () =>
    oidc.discovery(
      issuer,
      settings.OIDC_CLIENT_ID,
      {
        id_token_signed_response_alg: settings.OIDC_SIGNING_ALGORITHM,
        userinfo_signed_response_alg: settings.OIDC_SIGNING_ALGORITHM,
      },
      oidc.ClientSecretPost(settings.OIDC_CLIENT_SECRET),
      { execute: extensions, timeout: settings.OIDC_TIMEOUT_SECONDS },
    ),
  ).catch(throwProviderError);

  return {
    configuration,
    redirectUri: OIDC_REDIRECT_URI,
    postLogoutRedirectUri: OIDC_POST_LOGOUT_REDIRECT_URI,
  };
}

/** FranceConnect rejects every parameter that it does not list, PKCE included. */
export function buildAuthorizationUrl(
  provider: IdentityProvider,
  checks: { state: string; nonce: string },
): string {
  return oidc.buildAuthorizationUrl(provider.configuration, {
    ...checks,
    redirect_uri: provider.redirectUri,
    scope: SCOPE,
    acr_values: 'eidas1',
    // An abandoned sign-in never reaches the logout, so its session must not be reusable.
    prompt: 'login consent',
  }).href;
}

/** `parameters` is the query string that the provider sent to the redirect URI. */
export async function exchangeCode(
  provider: IdentityProvider,
  parameters: URLSearchParams,
  checks: { expectedState: string; expectedNonce: string },
): Promise<ProviderTokens> {
  const callbackUrl = new URL(`${provider.redirectUri}?${parameters}`);
  const response = await oidc
    .authorizationCodeGrant(provider.configuration, callbackUrl, checks)
    .catch(throwProviderError);
  const claims = response.claims();
  if (!response.id_token || !claims) throw new Error('The token response has no id_token');
  return { idToken: response.id_token, accessToken: response.access_token, claims };
}

export async function fetchIdentity(
  provider: IdentityProvider,
  { accessToken, claims }: ProviderTokens,
): Promise<Identity> {
  if (!ACCEPTED_ACR_VALUES.includes(claims.acr)) {
    throw new Error(`The id_token has acr ${claims.acr}; expected eidas1 or higher`);
  }
  return oidc
    .fetchUserInfo(provider.configuration, accessToken, claims.sub)
    .then((userInfo) => identitySchema.parse(userInfo))
    .catch(throwProviderError);
}

export function buildLogoutUrl(provider: IdentityProvider, idToken: string, state: string): string {
  return oidc.buildEndSessionUrl(provider.configuration, {
    id_token_hint: idToken,
    state,
    post_logout_redirect_uri: provider.postLogoutRedirectUri,
  }).href;
}
