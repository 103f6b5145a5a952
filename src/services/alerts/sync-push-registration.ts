import {
  pushRegistrationResponseSchema,
  type PushRegistration,
} from '@parvis/contract/alerts/push';
import { DAY_MS } from '@parvis/contract/time';
import {
  deletePushConfirmation,
  findPushConfirmation,
  savePushConfirmation,
  type PushConfirmation,
} from '../../storage/alerts/push-confirmation';
import { createTaskQueue } from '../../utils/task-queue';
import { memoizeBySession } from '../memoize-by-session';
import type { Session } from '../session';
import { deletePushRegistration } from './unregister-push';

const RENEWAL_INTERVAL_MS = DAY_MS;

export type PushStatus = 'active' | 'no_permission' | 'no_category' | 'no_token' | 'no_gateway';

const getTaskQueue = memoizeBySession(createTaskQueue);

/** The `pushToken` setting is not null while the server may hold a registration. */
async function removeRegistration({ api, database, settingsStore }: Session): Promise<void> {
  const { pushToken, updateSettings } = settingsStore.getState();
  if (pushToken === null) return;
  await deletePushConfirmation(database);
  await deletePushRegistration(api);
  await updateSettings({ pushToken: null });
}

async function putRegistration(
  { api, database, settingsStore }: Session,
  registration: PushRegistration,
): Promise<PushConfirmation> {
  await settingsStore.getState().updateSettings({ pushToken: registration.token });
  const { expiresAt, isDeliveryAvailable } = await api.requestJson(
    { method: 'PUT', path: 'pushRegistration', body: registration, identifiesInstallation: true },
    pushRegistrationResponseSchema,
  );
  const confirmation = {
    requestJson: JSON.stringify(registration),
    confirmedAt: Date.now(),
    expiresAt: Date.parse(expiresAt),
    isDeliveryAvailable,
  };
  await savePushConfirmation(database, confirmation);
  return confirmation;
}

async function confirmRegistration(
  session: Session,
  registration: PushRegistration,
): Promise<PushConfirmation> {
  const confirmation = await findPushConfirmation(session.database);
  const now = Date.now();
  if (confirmation?.requestJson !== JSON.stringify(registration) || confirmation.expiresAt <= now) {
    // If the response is lost, the server's state is unknown, and no confirmation may remain.
    await deletePushConfirmation(session.database);
    return putRegistration(session, registration);
  }
  if (now - confirmation.confirmedAt < RENEWAL_INTERVAL_MS) return confirmation;
  // A failed renewal leaves the registration valid until it expires.
  return putRegistration(session, registration).catch(() => confirmation);
}

async function reconcileRegistration(session: Session): Promise<PushStatus> {
  const { notifications, pushChannel } = session.services;
  const isAllowed = (await notifications.getPermission()) === 'granted';
  const { departmentCode, alertCategories: categories } = session.settingsStore.getState();
  if (!isAllowed || categories.length === 0 || departmentCode === null) {
    await removeRegistration(session);
    return isAllowed ? 'no_category' : 'no_permission';
  }

  const device = await pushChannel.register().catch(() => undefined);
  if (!device) return 'no_token';
  const confirmation = await confirmRegistration(session, {
    ...device,
    departmentCode,
    categories,
  });
  return confirmation.isDeliveryAvailable ? 'active' : 'no_gateway';
}

/**
 * Makes the server's registration match the permission, settings and token, and rejects if the
 * server is unreachable. Calls run one at a time, so that an older request never lands last.
 */
export function syncPushRegistration(session: Session): Promise<PushStatus> {
  const enqueueTask = getTaskQueue(session);
  return enqueueTask(() => reconcileRegistration(session));
}
