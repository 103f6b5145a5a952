import type { Step } from '@parvis/contract/procedures/schema';

export const civicExamStep: Step = {
  title: 'Passez l’examen civique',
  detail: 'Dans un centre agréé : 40 questions en 45 minutes, et 32 bonnes réponses pour réussir.',
};

export const scanStep: Step = {
  title: 'Numérisez vos pièces',
  detail: 'Vérifiez que chaque fichier est bien lisible.',
};

export const onlineSubmissionStep: Step = {
  title: 'Déposez la demande en ligne',
  detail:
    'Sur l’ANEF, le site des étrangers en France, entre 4 et 2 mois avant la fin de votre titre ou de votre visa. L’attestation de dépôt reçue ne prouve pas que votre séjour est régulier.',
};

export const collectionStep: Step = {
  title: 'Retirez votre carte',
  detail:
    'La préfecture vous prévient quand elle est prête. Le retrait se fait le plus souvent sur rendez-vous.',
};
