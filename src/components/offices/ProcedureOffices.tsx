import type { Procedure } from '@parvis/contract/procedures/schema';

export function ProcedureOffices(_props: { procedure: Procedure }): null {
  return null;
}
