import type { OnlineOption } from '@parvis/contract/procedures/schema';
import { isFiledByProfessional } from './questions';

export const HISTOVEC_URL = 'https://histovec.interieur.gouv.fr/histovec/accueil';

export const firstRegistrationLink: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Demander la carte grise',
  url: 'https://immatriculation.ants.gouv.fr/demarches-en-ligne/immatriculer-pour-la-premiere-fois-un-vehicule-en-france',
};

export const professionalDirectoryLink: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Trouver un professionnel habilité',
  url: 'https://immatriculation.ants.gouv.fr/services-et-formulaires/geolocaliser-des-professionnels-habilites-a-limmatriculation',
  when: [isFiledByProfessional],
};

export const costSimulatorLink: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Estimer le prix de la carte grise',
  url: 'https://www.service-public.gouv.fr/simulateur/calcul/cout-certificat-immatriculation',
};

export const simplimmatLink: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Utiliser l’application Simplimmat',
  url: 'https://ants.gouv.fr/nos-missions/les-solutions-numeriques/simplimmat',
};
