import type { FormDefinition } from '@parvis/contract/forms/definition';
import type { ProcedureForm } from '@parvis/contract/procedures/schema';
import { PROCEDURES } from '../procedures/catalogue';
import { registrationRequest } from './13750/definition';
import { lossDeclaration } from './13753';
import { registrationMandate } from './13757';
import { associationDeclaration } from './13973';
import { minorExitAuthorisation } from './15646';
import { transferCertificate } from './15776/definition';

export const FORM_DEFINITIONS: FormDefinition[] = [
  registrationRequest,
  transferCertificate,
  registrationMandate,
  lossDeclaration,
  minorExitAuthorisation,
  associationDeclaration,
];

export function findFormDefinition(code: string): FormDefinition | undefined {
  return FORM_DEFINITIONS.find((definition) => definition.code === code);
}

/** The form as the bundled procedures name it, with its official address. */
export function findProcedureForm(code: string): ProcedureForm | undefined {
  return PROCEDURES.flatMap((procedure) => procedure.forms).find((form) => form.code === code);
}
