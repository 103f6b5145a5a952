import type { Procedure } from '@parvis/contract/procedures/schema';
import { POINTS_SERVICE_URL } from './links';

export const pointsBalance: Procedure = {
  id: 'driving-licence-points-balance',
  category: 'licence',
  title: 'Consulter ses points de permis',
  summary: 'Voyez en ligne combien de points il reste sur votre permis de conduire.',
  icon: 'speed',
  keywords: [
    'solde de points',
    'mes points permis',
    'combien de points',
    'retrait de points',
    'récupérer des points',
    'relevé intégral',
    'stage',
    'lettre 48',
    'driving licence points',
  ],
  channel: 'online',
  highlights: ['En ligne'],
  fees: [{ amountEur: 0, detail: 'Le service Mes points permis est gratuit.' }],
  questions: [],
  requiredDocs: [
    {
      id: 'points-service-access',
      label: 'Accès à Mes points permis',
      detail: 'Le service en ligne du ministère de l’Intérieur.',
      url: POINTS_SERVICE_URL,
    },
  ],
  steps: [
    {
      title: 'Ouvrez Mes points permis',
      detail:
        'Vous y trouvez votre solde, votre relevé intégral et votre attestation de droit à conduire.',
    },
    {
      title: 'Surveillez votre courrier',
      detail:
        'Une lettre vous prévient d’un retrait ou d’une récupération de points. Tenez à jour l’adresse de votre carte grise.',
    },
    {
      title: 'Récupérez vos points',
      detail:
        'Hors permis probatoire et sans nouvelle infraction, un point perdu seul revient après 6 mois. Les 12 points reviennent après 2 ans, ou 3 ans après un délit ou une contravention de 4e ou 5e classe. Un stage de sensibilisation rend jusqu’à 4 points par an.',
    },
  ],
  notices: [
    {
      text: 'Si vous recevez la lettre recommandée 48 SI, vous n’avez plus de points ni le droit de conduire. Rendez votre permis à la préfecture sous 10 jours francs. La lettre compte même si vous ne la retirez pas.',
    },
  ],
  forms: [],
  onlineOptions: [
    { kind: 'teleprocedure', label: 'Voir mon solde de points', url: POINTS_SERVICE_URL },
    {
      kind: 'teleprocedure',
      label: 'Faire un recours',
      url: 'https://recours.permisdeconduire.gouv.fr/',
    },
  ],
  officeServices: ['digital_help'],
  omittedCases: 'Retrait de points sur un permis probatoire.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F17970',
    updatedOn: '2026-09-16',
  },
};
