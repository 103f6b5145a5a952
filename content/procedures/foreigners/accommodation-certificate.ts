import type { Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import { currentPermit, taxStamp } from './documents';

export const accommodationCertificate: Procedure = {
  id: 'accommodation-certificate',
  category: 'foreigners',
  title: 'Attestation d’accueil',
  summary:
    'Pour héberger un proche non européen moins de 3 mois, faites valider cette attestation par votre mairie.',
  icon: 'luggage',
  keywords: [
    'héberger un étranger',
    'certificat d’hébergement',
    'invitation',
    'visa de court séjour',
    'visite familiale',
    'accommodation certificate',
    'invitation letter',
  ],
  channel: 'counter',
  highlights: ['En mairie'],
  timing:
    'Avant la demande de visa, ou avant le voyage s’il n’en faut pas. Un silence d’un mois vaut refus.',
  fees: [{ amountEur: 30, detail: 'En timbre fiscal, non remboursé en cas de refus.' }],
  questions: [
    {
      id: 'hostNationality',
      label: 'Quelle est votre nationalité ?',
      help: 'La vôtre, pas celle de votre invité.',
      options: [
        {
          id: 'european',
          label: 'Française, européenne, suisse, andorrane ou monégasque',
          summary: 'Français ou Européen',
        },
        { id: 'other', label: 'Une autre nationalité', summary: 'Autre nationalité' },
      ],
    },
    createYesNoQuestion(
      { id: 'unaccompaniedMinor', label: 'Accueillez-vous un mineur non accompagné ?' },
      { yes: 'Mineur non accompagné', no: 'Sans mineur seul' },
    ),
  ],
  requiredDocs: [
    {
      id: 'identity-document',
      label: 'Carte d’identité ou passeport',
      vaultTypes: ['id_card', 'passport'],
      unless: [{ hostNationality: ['other'] }],
    },
    {
      ...currentPermit,
      detail: 'Il vous sert de pièce d’identité.',
      when: [{ hostNationality: ['other'] }],
    },
    {
      id: 'occupancy-proof',
      label: 'Titre de propriété ou bail',
      detail:
        'Le bail s’accompagne des dernières quittances. Un avis de taxe foncière ou d’habitation convient aussi.',
    },
    {
      id: 'address-proof',
      label: 'Justificatifs de domicile récents',
      detail: 'Pour ce logement : quittance de loyer ou facture (électricité, eau, téléphone).',
    },
    {
      id: 'income-proof',
      label: 'Justificatifs de ressources',
      detail: '3 derniers bulletins de salaire, dernier avis d’imposition.',
    },
    {
      id: 'support-pledge',
      label: 'Engagement de prise en charge',
      detail: 'Vous vous engagez à payer les frais de votre invité s’il manque de ressources.',
    },
    {
      id: 'housing-description',
      label: 'Document décrivant le logement',
      detail:
        'Il montre que sa surface, sa sécurité, sa salubrité et son confort permettent l’accueil.',
    },
    {
      id: 'guest-passport-number',
      label: 'Numéro de passeport de chaque invité',
      detail: 'Vous l’inscrirez sur le formulaire.',
    },
    {
      id: 'parental-statement',
      label: 'Attestation des parents du mineur',
      detail:
        'Sur papier libre, les titulaires de l’autorité parentale précisent l’objet et la durée du séjour.',
      when: [{ unaccompaniedMinor: ['yes'] }],
    },
    {
      ...taxStamp,
      label: 'Timbre fiscal de 30 €',
      detail: 'À acheter en ligne ou au bureau de tabac.',
    },
  ],
  steps: [
    {
      title: 'Contactez la mairie du logement',
      detail:
        'La plupart reçoivent sur rendez-vous. À Paris, Lyon et Marseille, c’est la mairie d’arrondissement.',
    },
    {
      title: 'Venez en personne, avec les originaux',
      detail:
        'Le Cerfa 10798 se remplit et se signe au guichet. Il en faut un par invité ; son conjoint et ses enfants mineurs peuvent figurer sur le même.',
    },
    {
      title: 'Attendez la validation',
      detail:
        'La mairie peut d’abord visiter le logement. Elle vous prévient quand l’attestation est prête.',
    },
    {
      title: 'Envoyez l’original à votre invité',
      detail:
        'Il le joint à sa demande de visa ou, s’il en est dispensé, le présente à la frontière.',
    },
  ],
  notices: [
    {
      text: 'Votre invité doit être assuré pour au moins 30 000 € de frais de santé. Cette assurance peut être prise par lui ou par vous.',
    },
    {
      text: 'L’attestation est inutile avec un visa de circulation Schengen, « famille de Français » ou « carte de séjour à solliciter », et pour un séjour humanitaire, un échange culturel, une urgence médicale ou les obsèques d’un proche.',
    },
  ],
  forms: [],
  onlineOptions: [],
  officeServices: ['town_hall'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2191',
    updatedOn: '2025-10-21',
  },
};
