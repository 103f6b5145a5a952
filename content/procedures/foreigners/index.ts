import type { Procedure } from '@parvis/contract/procedures/schema';
import { accommodationCertificate } from './accommodation-certificate';
import { permitAddressChange } from './address-change';
import { lostPermit, stolenPermit } from './duplicate';
import { employeePermit } from './employee';
import { minorTravelDocument } from './minor-travel-document';
import { naturalisation } from './naturalisation';
import { privateLifePermit } from './private-life';
import { residentCard } from './resident-card';
import { studentPermit } from './student';

export const foreignersProcedures: Procedure[] = [
  studentPermit,
  privateLifePermit,
  employeePermit,
  residentCard,
  naturalisation,
  permitAddressChange,
  minorTravelDocument,
  accommodationCertificate,
  lostPermit,
  stolenPermit,
];
