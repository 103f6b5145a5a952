import {
  discoverIdentityProvider,
  fetchIdentity,
} from '../../../functions/src/licence/identity-provider';

const SETTINGS = {
  OIDC_ISSUER: 'https://identity.example/api/v2',
  OIDC_CLIENT_ID: 'client',
  OIDC_CLIENT_SECRET: 'secret',
  OIDC_REDIRECT_URI: 'https://api.example/licence/callback',
  OIDC_POST_LOGOUT_REDIRECT_URI: 'https://api.example/licence/logoutCallback',
};

beforeAll(() => jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request')));

it.each(['OIDC_ISSUER', 'OIDC_REDIRECT_URI', 'OIDC_POST_LOGOUT_REDIRECT_URI'])(
  'requires HTTPS in %s outside loopback',
  async (name) => {
    const environment = { ...SETTINGS, [name]: SETTINGS[name].replace('https:', 'http:') };
    await expect(discoverIdentityProvider(environment)).rejects.toThrow(`${name} is malformed`);
  },
);

it.each([undefined, 'eidas0'])('rejects an ID token whose acr is %p', async (acr) => {
  const tokens = { claims: { sub: 'subject', acr } };
  await expect(fetchIdentity({}, tokens)).rejects.toThrow('expected eidas1 or higher');
});
