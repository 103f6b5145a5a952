import type { EmergencyContact } from '@parvis/contract/emergency/schema';
import type { ServerContext } from '../context';

/** One document per department, so that an import is atomic and a request costs one read. */
export const CONTACT_COLLECTION = 'emergencyContacts';

export async function listContacts(
  { firestore }: ServerContext,
  departmentCode: string,
): Promise<EmergencyContact[]> {
  const snapshot = await firestore.collection(CONTACT_COLLECTION).doc(departmentCode).get();
  return JSON.parse(snapshot.get('json') ?? '[]');
}

export async function replaceContacts(
  { firestore }: ServerContext,
  departmentCode: string,
  contacts: EmergencyContact[],
): Promise<void> {
  const reference = firestore.collection(CONTACT_COLLECTION).doc(departmentCode);
  await reference.set({ json: JSON.stringify(contacts) });
}
