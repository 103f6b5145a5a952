import type { Procedure } from '@parvis/contract/procedures/schema';
import { findCatalogueErrors } from '@parvis/contract/procedures/validate';
import type { ServerContext } from '../context';
import { replaceProcedures } from './repository';

export async function publishProcedures(
  context: ServerContext,
  procedures: Procedure[],
): Promise<void> {
  const errors = findCatalogueErrors(procedures);
  if (errors.length > 0) throw new Error(`Nothing was published:\n${errors.join('\n')}`);
  await replaceProcedures(context, procedures);
}
