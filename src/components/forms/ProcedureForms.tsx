import type { ProcedureForm } from '@parvis/contract/procedures/schema';

export function ProcedureForms(_props: { forms: ProcedureForm[] }): null {
  return null;
}
