import { createLockStore, SYSTEM_UI_TIMEOUT_MS } from '../../../src/stores/vault/lock-store';

const PROMPT = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

async function createUnlockedStore(platform = 'android') {
  const store = createLockStore({ authenticate: async () => 'succeeded' }, platform);
  await store.getState().authenticate(PROMPT);
  return store;
}

/** Emits what Android does while a picker or prompt is in front of the app. */
function suspendAndResumeApp(store, durationMs = 0) {
  store.getState().handleAppStateChange('background');
  jest.advanceTimersByTime(durationMs);
  store.getState().handleAppStateChange('active');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('locks in the background', async () => {
  const store = await createUnlockedStore();

  store.getState().handleAppStateChange('background');

  expect(store.getState().isUnlocked).toBe(false);
});

it('stays unlocked while the app is only inactive', async () => {
  const store = await createUnlockedStore();

  store.getState().handleAppStateChange('inactive');
  store.getState().handleAppStateChange('active');

  expect(store.getState().isUnlocked).toBe(true);
});

it('stays unlocked behind its own system UI', async () => {
  const store = await createUnlockedStore();

  await store.getState().runSystemUi(async () => suspendAndResumeApp(store, SYSTEM_UI_TIMEOUT_MS));

  expect(store.getState().isUnlocked).toBe(true);
});

it('locks on iOS if the resident leaves while its own system UI is open', async () => {
  const store = await createUnlockedStore('ios');

  await store.getState().runSystemUi(async () => suspendAndResumeApp(store));

  expect(store.getState().isUnlocked).toBe(false);
});

it('locks if its own system UI exceeds the timeout', async () => {
  const store = await createUnlockedStore();

  await store
    .getState()
    .runSystemUi(async () => suspendAndResumeApp(store, SYSTEM_UI_TIMEOUT_MS + 1));

  expect(store.getState().isUnlocked).toBe(false);
});

it('ends the exemption when its system UI fails', async () => {
  const store = await createUnlockedStore();
  await expect(
    store.getState().runSystemUi(() => Promise.reject(new Error('Failed'))),
  ).rejects.toThrow();

  suspendAndResumeApp(store);

  expect(store.getState().isUnlocked).toBe(false);
});

it('does not count the return from a cancelled passcode prompt as a resume', async () => {
  const store = createLockStore(
    {
      async authenticate() {
        suspendAndResumeApp(store);
        return 'cancelled';
      },
    },
    'android',
  );

  await store.getState().authenticate(PROMPT);

  expect(store.getState().resumeCount).toBe(0);
});

it('shows one prompt for concurrent requests', async () => {
  const authenticate = jest.fn().mockResolvedValue('succeeded');
  const store = createLockStore({ authenticate }, 'android');

  await Promise.all([store.getState().authenticate(PROMPT), store.getState().authenticate(PROMPT)]);

  expect(authenticate).toHaveBeenCalledTimes(1);
});
