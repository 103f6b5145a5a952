import type { PushDevice, PushRegistration } from '@parvis/contract/alerts/push';
import type { Alert } from '@parvis/contract/alerts/schema';
import { DAY_MS } from '@parvis/contract/time';
import { FieldPath, type DocumentData, type Query } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';
import type { Client } from '../../http/client-identity';
import { computeSha256 } from '../../shared/hash';
import { consumeRateLimits, createHourlyLimit } from '../../shared/rate-limit';

export const REGISTRATION_COLLECTION = 'pushRegistrations';
export const REGISTRATION_LIFETIME_MS = 270 * DAY_MS;
export const MAX_OWNER_WRITE_COUNT = 60;
/** High, because a mobile carrier puts many phones behind one address. */
const MAX_NETWORK_WRITE_COUNT = 1000;

type Audience = Pick<Alert, 'departmentCode' | 'category'>;

export interface RegistrationPage {
  /** Unexpired, one per token. */
  devices: PushDevice[];
  idsByToken: Map<string, string[]>;
  /** Null on the last page. */
  nextCursor: string | null;
}

/** One array field that holds both criteria, so that the query needs no composite index. */
function getTopic({ departmentCode, category }: Audience): string {
  return `${departmentCode}:${category}`;
}

function queryAudience({ firestore }: ServerContext, audience: Audience): Query {
  return firestore
    .collection(REGISTRATION_COLLECTION)
    .where('topics', 'array-contains', getTopic(audience));
}

function queryOwner({ firestore }: ServerContext, ownerId: string): Query {
  return firestore.collection(REGISTRATION_COLLECTION).where('ownerId', '==', ownerId);
}

/**
 * The id ends with `ownerId`, so no client can address another's document. It starts with the
 * token's hash, so a token registered again after a reinstall sorts beside its earlier document.
 */
export function createRegistrationDocument(
  ownerId: string,
  { token, platform, departmentCode, categories }: PushRegistration,
  expiresAt: Date,
): { id: string; data: DocumentData } {
  const topics = categories.map((category) => getTopic({ departmentCode, category }));
  return {
    id: `${computeSha256(token)}-${ownerId}`,
    data: { ownerId, token, platform, topics, expiresAt },
  };
}

/** Replaces the owner's registration, and returns its expiry. */
export function saveRegistration(
  context: ServerContext,
  { ownerId, network }: Client,
  registration: PushRegistration,
): Promise<Date> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryOwner(context, ownerId));
    const now = await consumeRateLimits(context, transaction, [
      createHourlyLimit('push-owner', ownerId, MAX_OWNER_WRITE_COUNT),
      createHourlyLimit('push-network', network, MAX_NETWORK_WRITE_COUNT),
    ]);
    const expiresAt = new Date(now + REGISTRATION_LIFETIME_MS);
    const { id, data } = createRegistrationDocument(ownerId, registration, expiresAt);
    for (const snapshot of docs) {
      if (snapshot.id !== id) transaction.delete(snapshot.ref);
    }
    transaction.set(firestore.collection(REGISTRATION_COLLECTION).doc(id), data);
    return expiresAt;
  });
}

export async function deleteRegistrations(
  { firestore }: ServerContext,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const batch = firestore.batch();
  for (const id of ids) batch.delete(firestore.collection(REGISTRATION_COLLECTION).doc(id));
  await batch.commit();
}

export async function deleteOwnerRegistration(
  context: ServerContext,
  ownerId: string,
): Promise<void> {
  const { docs } = await queryOwner(context, ownerId).get();
  await deleteRegistrations(
    context,
    docs.map(({ id }) => id),
  );
}

export async function countRegistrations(
  context: ServerContext,
  audience: Audience,
): Promise<number> {
  return (await queryAudience(context, audience).count().get()).data().count;
}

export async function readRegistrationPage(
  context: ServerContext,
  audience: Audience,
  cursor: string | null,
  pageSize: number,
): Promise<RegistrationPage> {
  const query = queryAudience(context, audience)
    .select('token', 'platform', 'expiresAt')
    .orderBy(FieldPath.documentId())
    .limit(pageSize);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();

  const now = context.getNow().getTime();
  const devices: PushDevice[] = [];
  const idsByToken = new Map<string, string[]>();
  for (const snapshot of docs) {
    const { token, platform, expiresAt } = snapshot.data();
    // The TTL policy can lag by a day.
    if (expiresAt.toMillis() <= now) continue;
    const ids = idsByToken.get(token) ?? [];
    if (ids.length === 0) devices.push({ token, platform });
    idsByToken.set(token, [...ids, snapshot.id]);
  }

  const lastSnapshot = docs[pageSize - 1];
  if (!lastSnapshot) return { devices, idsByToken, nextCursor: null };
  const lastToken: string = lastSnapshot.get('token');
  // `~` sorts after every id of a token, so the next page does not repeat one that was sent.
  const nextCursor = idsByToken.has(lastToken) ? `${computeSha256(lastToken)}~` : lastSnapshot.id;
  return { devices, idsByToken, nextCursor };
}
