import { unregisterPush } from '../../../src/services/alerts/unregister-push';

function createSession(requestJson, unregister) {
  return { api: { requestJson }, services: { pushChannel: { unregister } } };
}

afterEach(() => jest.useRealTimers());

it('deletes the registration with a short timeout', async () => {
  const requestJson = jest.fn().mockResolvedValue({ isRegistered: false });

  await unregisterPush(createSession(requestJson, async () => undefined));

  expect(requestJson.mock.calls[0][0]).toEqual({
    method: 'DELETE',
    path: 'pushRegistration',
    identifiesInstallation: true,
    timeoutMs: 3000,
  });
});

it('unregisters the device when the server is unreachable', async () => {
  const unregister = jest.fn().mockResolvedValue(undefined);

  await unregisterPush(createSession(() => Promise.reject(new Error('network')), unregister));

  expect(unregister).toHaveBeenCalled();
});

it('resolves when the platform never answers', async () => {
  jest.useFakeTimers();
  const result = unregisterPush(
    createSession(
      async () => ({}),
      () => new Promise(() => undefined),
    ),
  );

  await jest.runAllTimersAsync();

  await expect(result).resolves.toBeUndefined();
});
