import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import type { Procedure } from '@parvis/contract/procedures/schema';
import type { ServerContext } from '../context';

export const PROCEDURE_COLLECTION = 'procedures';

/** The published catalogue, or the deployed one until the first publication. */
export async function listProcedures({ firestore }: ServerContext): Promise<Procedure[]> {
  const { docs } = await firestore.collection(PROCEDURE_COLLECTION).orderBy('index').get();
  return docs.length > 0 ? docs.map((snapshot) => JSON.parse(snapshot.get('json'))) : PROCEDURES;
}

/** Replaces the catalogue atomically. */
export async function replaceProcedures(
  { firestore }: ServerContext,
  procedures: Procedure[],
): Promise<void> {
  const collection = firestore.collection(PROCEDURE_COLLECTION);
  const batch = firestore.batch();
  for (const { id, ref } of (await collection.select().get()).docs) {
    if (!procedures.some((procedure) => procedure.id === id)) batch.delete(ref);
  }
  procedures.forEach((procedure, index) => {
    batch.set(collection.doc(procedure.id), { index, json: JSON.stringify(procedure) });
  });
  await batch.commit();
}
