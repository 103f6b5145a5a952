import type { Step } from '@parvis/contract/procedures/schema';

export const onlineApplicationStep: Step = {
  title: 'Faites la demande en ligne',
  detail:
    'Déposez une photo ou un scan de vos pièces sur le site de France Titres (ANTS), puis payez. Gardez les originaux : ils peuvent vous être demandés.',
};

export const deliveryStep: Step = {
  title: 'Recevez votre permis',
  detail:
    'Il arrive en lettre suivie, environ 15 jours après le SMS de validation. Vérifiez que vos nom et prénom sont sur la boîte aux lettres.',
};
