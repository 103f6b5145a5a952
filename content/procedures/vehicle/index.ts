import type { Procedure } from '@parvis/contract/procedures/schema';
import { addressChange } from './address-change';
import { duplicate } from './duplicate';
import { importedRegistration } from './imported-registration';
import { newRegistration } from './new-registration';
import { sale } from './sale';
import { statusCertificate } from './status-certificate';
import { usedRegistration } from './used-registration';

export const vehicleProcedures: Procedure[] = [
  sale,
  usedRegistration,
  addressChange,
  statusCertificate,
  duplicate,
  newRegistration,
  importedRegistration,
];
