import type { Procedure } from '@parvis/contract/procedures/schema';
import { HISTOVEC_URL } from './links';

export const statusCertificate: Procedure = {
  id: 'vehicle-status-certificate',
  category: 'vehicle',
  title: 'Certificat de non-gage',
  summary:
    'Ce certificat de situation administrative indique si un gage ou une opposition pèse sur le véhicule. Le vendeur doit le remettre à l’acheteur.',
  icon: 'fact-check',
  keywords: [
    'non-gage',
    'non gage',
    'situation administrative',
    'CSA',
    'HistoVec',
    'opposition',
    'historique du véhicule',
    'vente',
    'voiture',
    'moto',
    'vehicle history',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Immédiat'],
  timing:
    'Vous l’obtenez tout de suite. Il doit avoir moins de 15 jours quand vous le remettez à l’acheteur.',
  fees: [{ amountEur: 0, detail: 'Le site officiel HistoVec est gratuit.' }],
  questions: [],
  requiredDocs: [
    {
      id: 'registration-certificate',
      label: 'Carte grise',
      detail:
        'Vous y lirez le numéro d’immatriculation, l’identité du titulaire et les autres informations demandées.',
    },
  ],
  steps: [
    {
      title: 'Identifiez le véhicule sur HistoVec',
      detail: 'C’est au propriétaire de le faire, à l’aide de la carte grise.',
    },
    {
      title: 'Lisez le certificat',
      detail:
        'Un gage n’interdit pas la vente. Une opposition la bloque jusqu’à ce qu’elle soit levée.',
    },
    {
      title: 'Régularisez si nécessaire',
      detail:
        'Un gage prend fin une fois le crédit remboursé. Pour des amendes impayées, appelez le Centre Amendes de Toulouse au 05 40 13 08 80. Pour une saisie, voyez le commissaire de justice. Un véhicule déclaré irréparable ou gravement endommagé doit repasser une expertise.',
    },
    {
      title: 'Remettez-le à l’acheteur',
      detail: 'Avant la cession, imprimez-le ou envoyez le lien du rapport HistoVec.',
    },
  ],
  notices: [{ text: 'Ce certificat n’existe pas pour un véhicule immatriculé à l’étranger.' }],
  forms: [],
  onlineOptions: [
    { kind: 'teleprocedure', label: 'Obtenir le certificat sur HistoVec', url: HISTOVEC_URL },
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Levée d’une opposition pour un véhicule signalé volé ou qui risque la confiscation.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1360',
    updatedOn: '2026-10-16',
  },
};
