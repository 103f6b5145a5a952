import type { OnlineOption } from '@parvis/contract/procedures/schema';

export const ANEF_URL =
  'https://administration-etrangers-en-france.interieur.gouv.fr/particuliers/#/';

export const anefOption: OnlineOption = {
  kind: 'teleprocedure',
  label: 'Faire la demande sur l’ANEF',
  url: ANEF_URL,
};
