import type { ResolvedProcedure } from '@parvis/contract/procedures/resolve';
import type { Procedure } from '@parvis/contract/procedures/schema';

export function SendFormsSheet(_props: {
  procedure: Procedure;
  resolved: ResolvedProcedure;
  onClose: () => void;
}): null {
  return null;
}
