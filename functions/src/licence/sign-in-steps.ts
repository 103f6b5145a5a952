import type { SignInError } from '@parvis/contract/licence/constants';
import type { PointsBalance, SignInRequest } from '@parvis/contract/licence/schema';
import { MINUTE_MS } from '@parvis/contract/time';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import { computeSha256 } from '../shared/hash';

export const SIGN_IN_COLLECTION = 'licenceSignIns';

/** `balance` is null if the registry has no licence for the person who signed in. */
export type SignInOutcome = { balance: PointsBalance | null } | { error: SignInError };

/** What each step of a sign-in leaves for the next request. None holds identity data. */
interface StepData {
  /** Keyed by the OIDC `state`. */
  authorization: SignInRequest & { nonce: string };
  /** Keyed by the `state` of the logout request. */
  logout: SignInRequest & { outcome: SignInOutcome };
  /** Keyed by the code in the return link. */
  return: { challenge: string; balance: PointsBalance | null };
  /** Keyed by the Firebase uid. */
  points: { balance: PointsBalance | null };
}

type StepName = keyof StepData;

export const STEP_LIFETIMES_MS: Record<StepName, number> = {
  authorization: 10 * MINUTE_MS,
  logout: 2 * MINUTE_MS,
  return: MINUTE_MS,
  points: MINUTE_MS,
};

function getStepReference(context: ServerContext, name: StepName, key: string): DocumentReference {
  return context.firestore.collection(SIGN_IN_COLLECTION).doc(`${name}-${computeSha256(key)}`);
}

export async function saveStep<Name extends StepName>(
  context: ServerContext,
  name: Name,
  key: string,
  data: StepData[Name],
): Promise<void> {
  const expiresAt = new Date(context.getNow().getTime() + STEP_LIFETIMES_MS[name]);
  await getStepReference(context, name, key).create({ data, expiresAt });
}

/** Reads and deletes a step in one transaction, so that `key` works once. */
export function consumeStep<Name extends StepName>(
  context: ServerContext,
  name: Name,
  key: string,
): Promise<(StepData[Name] & { isExpired: boolean }) | null> {
  const reference = getStepReference(context, name, key);
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) return null;
    transaction.delete(reference);
    const isExpired = snapshot.get('expiresAt').toDate() <= context.getNow();
    return { ...snapshot.get('data'), isExpired };
  });
}

export async function deleteExpiredSteps({ firestore, getNow }: ServerContext): Promise<void> {
  const query = firestore.collection(SIGN_IN_COLLECTION).where('expiresAt', '<=', getNow());
  const { docs } = await query.select().get();
  const writer = firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
