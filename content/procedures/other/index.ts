import type { Procedure } from '@parvis/contract/procedures/schema';
import { associationCreation } from './association-creation';
import { demonstrationDeclaration } from './demonstration-declaration';
import { minorExitAuthorisation } from './minor-exit-authorisation';
import { proxyVote } from './proxy-vote';

export const otherProcedures: Procedure[] = [
  minorExitAuthorisation,
  proxyVote,
  associationCreation,
  demonstrationDeclaration,
];
