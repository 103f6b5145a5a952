import type { AlertServices } from '../../../src/services/device/alerts/alert-services';
import type { PushChannel, PushMessage } from '../../../src/services/device/alerts/push-channel';
import { PORTS } from '../../ports';

const RECONNECT_DELAY_MS = 2000;

/** A channel that long-polls the stand-in push server at `serverUrl`. */
function createPollingPushChannel(serverUrl: string): PushChannel {
  const listeners = new Set<(message: PushMessage) => void>();
  let token: string | null = null;
  let abortController: AbortController | undefined;

  async function pollMessages(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        const response = await fetch(`${serverUrl}/devices/${token}/messages`, { signal });
        for (const message of (await response.json()) as PushMessage[]) {
          listeners.forEach((listener) => listener(message));
        }
      } catch {
        if (signal.aborted) return;
        await new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));
      }
    }
  }

  function restartPolling(): void {
    abortController?.abort();
    abortController = new AbortController();
    if (token && listeners.size > 0) void pollMessages(abortController.signal);
  }

  return {
    async register() {
      if (!token) {
        token = `stand-in-${Math.random().toString(36).slice(2)}`;
        restartPolling();
      }
      return { token, platform: 'android' };
    },
    onMessage(listener) {
      listeners.add(listener);
      restartPolling();
      return () => {
        listeners.delete(listener);
        restartPolling();
      };
    },
    onToken: () => () => undefined,
    async unregister() {
      token = null;
      restartPolling();
    },
  };
}

/** Replaces the push channel, on a phone and in the preview alike. */
export function createDevAlertServices(host: string): AlertServices {
  return { pushChannel: createPollingPushChannel(`http://${host}:${PORTS.push}`) };
}
