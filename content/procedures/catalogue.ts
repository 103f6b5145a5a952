import type { Procedure } from '@parvis/contract/procedures/schema';
import { foreignersProcedures } from './foreigners';
import { identityProcedures } from './identity';
import { licenceProcedures } from './licence';
import { otherProcedures } from './other';
import { vehicleProcedures } from './vehicle';
import { weaponsProcedures } from './weapons';

/** Every procedure, in display order. */
export const PROCEDURES: Procedure[] = [
  ...identityProcedures,
  ...vehicleProcedures,
  ...licenceProcedures,
  ...foreignersProcedures,
  ...weaponsProcedures,
  ...otherProcedures,
];
