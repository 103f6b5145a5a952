import type { OfficeService } from '@parvis/contract/procedures/constants';
import type { ServerContext } from '../context';

export async function listOffices(
  { firestore }: ServerContext,
  departmentCode: string,
): Promise<{ id: string; services: OfficeService[] }[]> {
  const query = firestore.collection('offices').where('departmentCode', '==', departmentCode);
  return (await query.get()).docs.map((doc) => ({ id: doc.id, services: doc.get('services') }));
}
