import { openAuthSessionAsync } from 'expo-web-browser';
import { createDeviceLicenceServices } from '../../../src/services/device/licence/licence-services';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const AUTHORIZATION_URL = 'https://identity.example/authorize';
const { identityBrowser } = createDeviceLicenceServices();

it('opens an ephemeral session that ends on the return URL', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await identityBrowser.openSession(AUTHORIZATION_URL);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, identityBrowser.returnUrl, {
    preferEphemeralSession: true,
  });
});

it('resolves to the return link', async () => {
  const url = `${identityBrowser.returnUrl}?code=abc`;
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url });
  expect(await identityBrowser.openSession(AUTHORIZATION_URL)).toBe(url);
});

it.each(['cancel', 'dismiss'])('resolves to null on %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  expect(await identityBrowser.openSession(AUTHORIZATION_URL)).toBeNull();
});
