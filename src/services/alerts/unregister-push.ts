import { pushRemovalResponseSchema } from '@parvis/contract/alerts/push';
import { runWithTimeout } from '../../utils/timeout';
import type { ApiClient } from '../api/api-client';
import type { Session } from '../session';

const UNREGISTER_TIMEOUT_MS = 3000;

export async function deletePushRegistration(api: ApiClient, timeoutMs?: number): Promise<void> {
  await api.requestJson(
    { method: 'DELETE', path: 'pushRegistration', identifiesInstallation: true, timeoutMs },
    pushRemovalResponseSchema,
  );
}

/**
 * Call before `session.close`. Never rejects: a registration that outlives this call is removed
 * when the gateway reports its token as invalid, or when it expires.
 */
export async function unregisterPush({ api, services }: Session): Promise<void> {
  const { pushChannel } = services;
  await Promise.allSettled([
    deletePushRegistration(api, UNREGISTER_TIMEOUT_MS),
    runWithTimeout(pushChannel.unregister(), UNREGISTER_TIMEOUT_MS),
  ]);
}
