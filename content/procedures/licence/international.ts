import type { Procedure, Question } from '@parvis/contract/procedures/schema';
import { housingQuestion } from '../shared';
import { SWORN_STATEMENT_URL } from '../shared-links';
import {
  addressProof,
  hostDocuments,
  identityDocuments,
  photoSignature,
  residenceDocuments,
  stayAbroadDocuments,
} from './documents';
import { isAbroad, locationQuestion, nationalityQuestion } from './questions';
import { deliveryStep, onlineApplicationStep } from './steps';

const requestQuestion: Question = {
  id: 'request',
  label: 'Avez-vous déjà eu un permis international ?',
  options: [
    { id: 'first', label: 'Non, c’est ma première demande', summary: 'Première demande' },
    { id: 'expired', label: 'Oui, sa validité prend fin', summary: 'Renouvellement' },
    { id: 'missing', label: 'Oui, il est perdu ou volé', summary: 'Perte ou vol' },
    {
      id: 'new_category',
      label: 'Oui, et j’ai obtenu une nouvelle catégorie',
      summary: 'Nouvelle catégorie',
    },
  ],
};

export const internationalLicence: Procedure = {
  id: 'driving-licence-international',
  category: 'licence',
  title: 'Permis de conduire international',
  summary:
    'Certains pays l’exigent en plus de votre permis. Il est valable 3 ans, ou moins si votre permis expire avant.',
  icon: 'flight-takeoff',
  keywords: [
    'permis international',
    'conduire à l’étranger',
    'voyage',
    'louer une voiture',
    'PCI',
    'international driving permit',
    'driving licence',
  ],
  channel: 'online',
  highlights: ['En ligne', '1 mois avant'],
  timing: 'Faites la demande au moins 1 mois avant votre départ.',
  fees: [{ amountEur: 7.25, detail: 'Pour la fabrication et l’envoi, à payer en ligne.' }],
  questions: [requestQuestion, locationQuestion, nationalityQuestion, housingQuestion],
  requiredDocs: [
    {
      id: 'driving-licence',
      label: 'Permis de conduire',
      detail: 'Valide, en bon état, photo comprise, et à jour de toutes vos catégories.',
      vaultTypes: ['driving_licence'],
    },
    {
      id: 'previous-international-licence',
      label: 'Ancien permis international',
      when: [{ request: ['expired'] }],
    },
    {
      id: 'loss-statement',
      label: 'Déclaration de perte ou de vol',
      detail: 'Une déclaration sur l’honneur.',
      url: SWORN_STATEMENT_URL,
      when: [{ request: ['missing'] }],
    },
    {
      ...photoSignature,
      detail:
        'Ou e-photo, de moins de 6 mois, faite en France chez un photographe ou en cabine habilités.',
    },
    ...identityDocuments,
    addressProof,
    ...hostDocuments,
    ...residenceDocuments,
    ...stayAbroadDocuments,
  ],
  steps: [
    {
      title: 'Vérifiez qu’il vous le faut',
      detail:
        'Le permis français suffit dans l’Espace économique européen, au Royaume-Uni et en Suisse. Ailleurs, consultez les règles du pays et son consulat.',
    },
    onlineApplicationStep,
    deliveryStep,
    {
      title: 'Voyagez avec vos deux permis',
      detail:
        'Le permis international accompagne votre permis national sans le remplacer. Il ne vaut rien en France.',
    },
  ],
  notices: [
    {
      text: 'Il faut résider en France et avoir obtenu son permis en France, dans l’Espace économique européen, en Suisse ou à Monaco.',
    },
    {
      text: 'Un proche en France doit accepter de recevoir le permis international et de vous le réexpédier.',
      when: [isAbroad],
    },
  ],
  forms: [],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Demander le permis international',
      url: 'https://permisdeconduire.ants.gouv.fr/demarches-en-ligne/demander-un-permis-international',
    },
    {
      kind: 'teleprocedure',
      label: 'Voir les règles par pays',
      url: 'https://www.securite-routiere.gouv.fr/les-differents-permis-de-conduire/permis-international-et-permis-etranger/recapitulatif-des',
    },
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Permis obtenu dans une collectivité d’outre-mer ou en Nouvelle-Calédonie. Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F11534',
    updatedOn: '2026-10-16',
  },
};
