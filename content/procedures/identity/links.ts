import type { OnlineOption, ProcedureForm } from '@parvis/contract/procedures/schema';
import { onlineComplaintLink } from '../shared-links';
import type { Application } from './application';
import { createNoRecentDocumentCondition } from './questions';

const ANTS_URL = 'https://passeport.ants.gouv.fr';
const CIVIL_RECORDS_URL = 'https://demarches.service-public.gouv.fr/mademarche';

export const TAX_STAMP_URL = 'https://timbres.impots.gouv.fr';
export const FRENCH_BIRTH_CERTIFICATE_URL = `${CIVIL_RECORDS_URL}/EtatCivil/demarche?action=NAISSANCE`;
export const FOREIGN_BIRTH_CERTIFICATE_URL = `${CIVIL_RECORDS_URL}/delivrance_demat/demarche?action=NAISSANCE`;

const PRE_APPLICATION_PATHS = {
  passport: {
    first: 'faire-une-premiere-demande-de-passeport',
    replacement: 'effectuer-le-renouvellement-de-votre-passeport',
  },
  id_card: {
    first: 'faire-une-premiere-demande-de-carte-nationale-d-identite',
    replacement: 'effectuer-le-renouvellement-de-votre-carte-didentite',
  },
};

export const lossDeclarationForm: ProcedureForm = {
  code: '14011',
  version: '02',
  title: 'Déclaration de perte',
  url: 'https://www.service-public.fr/simulateur/calcul/14011',
};

export function getPreApplicationUrl({ documentType, reason }: Application): string {
  const path = PRE_APPLICATION_PATHS[documentType][reason === 'first' ? 'first' : 'replacement'];
  return `${ANTS_URL}/demarches-en-ligne/${path}`;
}

/** The official text for an adult's stolen passport (F21247) allows only a report in person. */
export function allowsOnlineComplaint({ documentType, audience, reason }: Application): boolean {
  return reason === 'stolen' && !(documentType === 'passport' && audience === 'adult');
}

export function listOnlineOptions(application: Application): OnlineOption[] {
  return [
    {
      kind: 'appointment_web',
      label: 'Trouver un rendez-vous en mairie',
      url: 'https://rendezvouspasseport.ants.gouv.fr/',
    },
    {
      kind: 'teleprocedure',
      label: 'Faire la pré-demande',
      url: getPreApplicationUrl(application),
    },
    ...(allowsOnlineComplaint(application) ? [onlineComplaintLink] : []),
    {
      kind: 'teleprocedure',
      label: 'Vérifier si l’acte de naissance est exigé',
      url: `${ANTS_URL}/services/villes-adherentes-a-la-dematerialisation`,
      when:
        application.audience === 'adult'
          ? [createNoRecentDocumentCondition(application)]
          : undefined,
    },
    {
      kind: 'teleprocedure',
      label: 'Suivre la fabrication',
      url: 'https://moncompte.ants.gouv.fr/suivi_cni_passeport',
    },
  ];
}
