import type { OnlineOption } from '@parvis/contract/procedures/schema';

export const HOSTING_STATEMENT_URL =
  'https://www.service-public.gouv.fr/simulateur/calcul/AttestationHebergement';
export const SWORN_STATEMENT_URL =
  'https://www.service-public.gouv.fr/simulateur/calcul/AttestationHonneur';

export const trackingLink: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Suivre ma demande',
  url: 'https://moncompte.ants.gouv.fr/connexion',
};

export const onlineComplaintLink: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Porter plainte en ligne',
  url: 'https://www.masecurite.interieur.gouv.fr/fr/demarches-en-ligne/plainte-en-ligne',
};
