import type { Condition, Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import {
  createAddressDocuments,
  currentPermit,
  digitalPhoto,
  passport,
  taxStamp,
} from './documents';
import { anefOption } from './links';
import { permitHousingQuestion } from './questions';
import { collectionStep, scanStep } from './steps';

const NEW_CARD: Condition = { newCard: ['yes'] };
const FEE_EXEMPT: Condition = { european: ['yes'] };

export const permitAddressChange: Procedure = {
  id: 'residence-permit-address-change',
  category: 'foreigners',
  title: 'Changer l’adresse d’un titre de séjour',
  summary:
    'Avec une carte valable plus d’un an, vous devez déclarer tout déménagement, même dans la même commune.',
  icon: 'home',
  keywords: [
    'déménagement',
    'changement d’adresse',
    'carte de séjour',
    'nouveau domicile',
    'ANEF',
    'residence permit change of address',
    'moving',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Sous 3 mois'],
  timing: 'Dans les 3 mois après le déménagement.',
  fees: [
    { amountEur: 0, detail: 'Dans votre cas, la nouvelle carte est gratuite.', when: [FEE_EXEMPT] },
    { amountEur: 50, detail: 'En timbre fiscal, pour la nouvelle carte.', when: [NEW_CARD] },
    {
      amountEur: 0,
      detail: 'La déclaration est gratuite. Une nouvelle carte, facultative, coûte 50 €.',
    },
  ],
  questions: [
    createYesNoQuestion(
      {
        id: 'newCard',
        label: 'Voulez-vous une carte à votre nouvelle adresse ?',
        help: 'Ce n’est pas obligatoire : une attestation vous est remise dans tous les cas.',
      },
      { yes: 'Nouvelle carte', no: 'Déclaration seule' },
    ),
    createYesNoQuestion(
      {
        id: 'european',
        label: 'Êtes-vous européen, ou de la famille d’un Européen ?',
        help: 'Union européenne, Espace économique européen ou Suisse. Répondez oui aussi avec un titre « accord de retrait » (Brexit).',
        when: [NEW_CARD],
      },
      { yes: 'Régime européen', no: 'Hors régime européen' },
    ),
    permitHousingQuestion,
  ],
  requiredDocs: [
    { ...currentPermit, detail: 'Votre carte, à l’ancienne adresse.' },
    passport,
    ...createAddressDocuments(3),
    { ...digitalPhoto, when: [NEW_CARD] },
    { ...taxStamp, when: [NEW_CARD], unless: [FEE_EXEMPT] },
  ],
  steps: [
    scanStep,
    {
      title: 'Déclarez votre adresse en ligne',
      detail:
        'Sur l’ANEF, le site des étrangers en France. Conservez l’attestation que vous recevez.',
    },
    { ...collectionStep, when: [NEW_CARD] },
  ],
  notices: [],
  forms: [],
  onlineOptions: [{ ...anefOption, label: 'Déclarer mon adresse sur l’ANEF' }],
  officeServices: ['digital_help'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F35807',
    updatedOn: '2026-05-01',
  },
};
