import type { Procedure } from '@parvis/contract/procedures/schema';

export const foreignersProcedures: Procedure[] = [];
