import type { Fee } from '@parvis/contract/procedures/schema';

export const registrationFee: Fee = {
  amountEur: null,
  detail:
    'Le prix dépend du véhicule et de votre région : estimez-le avec le simulateur. Un professionnel y ajoute ses frais.',
};
