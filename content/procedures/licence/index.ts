import type { Procedure } from '@parvis/contract/procedures/schema';
import { euExchange } from './eu-exchange';
import { examRegistration } from './exam-registration';
import { internationalLicence } from './international';
import { medicalCheck } from './medical-check';
import { nonEuExchange } from './non-eu-exchange';
import { pointsBalance } from './points-balance';
import { lostLicence, stolenLicence } from './replacement';

export const licenceProcedures: Procedure[] = [
  pointsBalance,
  examRegistration,
  lostLicence,
  stolenLicence,
  internationalLicence,
  medicalCheck,
  nonEuExchange,
  euExchange,
];
