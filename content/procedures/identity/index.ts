import type { Procedure } from '@parvis/contract/procedures/schema';
import {
  identityCardAdultFirst,
  identityCardAdultLost,
  identityCardAdultRenewal,
  identityCardAdultStolen,
  identityCardMinorFirst,
  identityCardMinorLost,
  identityCardMinorRenewal,
  identityCardMinorStolen,
} from './cards';
import {
  passportAdultFirst,
  passportAdultLost,
  passportAdultRenewal,
  passportAdultStolen,
  passportMinorFirst,
  passportMinorLost,
  passportMinorRenewal,
  passportMinorStolen,
} from './passports';

export const identityProcedures: Procedure[] = [
  passportAdultRenewal,
  identityCardAdultRenewal,
  identityCardMinorFirst,
  identityCardAdultLost,
  passportAdultFirst,
  passportMinorFirst,
  passportMinorRenewal,
  identityCardMinorRenewal,
  identityCardAdultStolen,
  passportAdultLost,
  identityCardAdultFirst,
  identityCardMinorLost,
  passportAdultStolen,
  passportMinorLost,
  identityCardMinorStolen,
  passportMinorStolen,
];
