function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createTestAlertServices() {
  const messageListeners = new Set<(message) => void>();
  const tokenListeners = new Set<(token: string) => void>();
  let token = 'test-push-token';
  return {
    pushChannel: {
      register: jest.fn(async () => ({ token, platform: 'ios' })),
      unregister: jest.fn().mockResolvedValue(undefined),
      onMessage: (listener) => addListener(messageListeners, listener),
      onToken: (listener) => addListener(tokenListeners, listener),
      deliverMessage: (message) => messageListeners.forEach((listener) => listener(message)),
      rotateToken(newToken) {
        token = newToken;
        tokenListeners.forEach((listener) => listener(token));
      },
    },
  };
}
