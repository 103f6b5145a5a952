import type { OnlineOption } from '@parvis/contract/procedures/schema';

export const POINTS_SERVICE_URL = 'https://mespoints.permisdeconduire.gouv.fr';

export const examRegistrationLink: OnlineOption = {
  kind: 'teleprocedure',
  label: 'S’inscrire à l’examen',
  url: 'https://permisdeconduire.ants.gouv.fr/demarches-en-ligne/inscription-examen-permis',
};

export const exchangeLink: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Demander l’échange',
  url: 'https://permisdeconduire.ants.gouv.fr/demarches-en-ligne/echanger-un-permis-etranger',
};
