import { webCrypto } from '../../../dev/stand-ins/device/crypto';
import { createInstallationTokenGetter } from '../../../src/services/installation-token';

function createServices() {
  const values = new Map();
  const secureStorage = {
    read: jest.fn(async (key) => values.get(key) ?? null),
    write: async (key, value) => void values.set(key, value),
  };
  return { crypto: webCrypto, secureStorage };
}

it('is 256 bits in hexadecimal', async () => {
  expect(await createInstallationTokenGetter(createServices())()).toMatch(/^[0-9a-f]{64}$/);
});

it('is created once for concurrent callers', async () => {
  const getToken = createInstallationTokenGetter(createServices());
  const [firstToken, secondToken] = await Promise.all([getToken(), getToken()]);
  expect(secondToken).toBe(firstToken);
});

it('survives a keychain read that fails', async () => {
  const services = createServices();
  const storedToken = await createInstallationTokenGetter(services)();
  services.secureStorage.read.mockRejectedValueOnce(new Error('Keychain is locked'));
  const getToken = createInstallationTokenGetter(services);
  await Promise.allSettled([getToken()]);
  expect(await getToken()).toBe(storedToken);
});
