import type { Condition, Procedure, ProcedureForm } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import {
  collectorCard,
  identityDocument,
  medicalCertificate,
  siaAccount,
  siaOnlineOption,
} from './common';

const SALE: Condition = { intent: ['gunsmith'] };
const SURRENDER: Condition = { intent: ['police'] };
const UNLICENSED_CATEGORY_C: Condition = { holder: ['unlicensed'] };
const AUTHORISED: Condition = { authorised: ['yes'] };
const NOT_AUTHORISED: Condition = { authorised: ['no'] };

const surrenderForm: ProcedureForm = {
  code: '11845',
  version: '03',
  title: 'Abandon d’une arme à l’État',
  url: 'https://www.formulaires.service-public.gouv.fr/gf/cerfa_11845.do',
  when: [SURRENDER],
};

export const foundOrInheritedWeapon: Procedure = {
  id: 'weapon-found-or-inherited',
  category: 'weapons',
  title: 'Arme trouvée ou héritée',
  summary:
    'Pour la garder, déclarez-la en ligne. Sinon, confiez-la à un armurier, à la police ou à la gendarmerie.',
  icon: 'inventory-2',
  keywords: [
    'héritage',
    'succession',
    'j’ai trouvé une arme',
    'vieux fusil',
    'abandonner une arme',
    'se débarrasser',
    'SIA',
    'inherited gun',
  ],
  channel: 'online_or_counter',
  highlights: ['En ligne', 'Ou sur place'],
  fees: [],
  questions: [
    {
      id: 'intent',
      label: 'Que voulez-vous faire de l’arme ?',
      options: [
        { id: 'keep', label: 'La garder', summary: 'Garder l’arme' },
        {
          id: 'gunsmith',
          label: 'La vendre, ou la faire détruire par un armurier',
          summary: 'Vente ou destruction',
        },
        {
          id: 'police',
          label: 'La remettre à la police ou à la gendarmerie',
          summary: 'Abandon à l’État',
        },
      ],
    },
    {
      id: 'weaponCategory',
      label: 'Quelle est sa catégorie ?',
      help: 'Pistolets et revolvers sont en général en B. Beaucoup de fusils et de carabines sont en C.',
      when: [{ intent: ['keep'] }],
      options: [
        { id: 'a_or_b', label: 'Catégorie A ou B', summary: 'Catégorie A ou B' },
        { id: 'c', label: 'Catégorie C', summary: 'Catégorie C' },
      ],
    },
    createYesNoQuestion(
      {
        id: 'authorised',
        label: 'Avez-vous déjà l’autorisation de la détenir ?',
        help: 'Il faut une autorisation et une licence de tir valides, sans avoir atteint votre quota d’armes.',
        when: [{ weaponCategory: ['a_or_b'] }],
      },
      { yes: 'Détention autorisée', no: 'Autorisation à obtenir' },
    ),
    {
      id: 'holder',
      label: 'Avez-vous un titre en cours de validité ?',
      when: [{ weaponCategory: ['c'] }],
      options: [
        {
          id: 'licensed',
          label: 'Un permis de chasser, ou une licence de tir, de ball-trap ou de biathlon',
          summary: 'Permis ou licence',
        },
        { id: 'collector', label: 'Une carte de collectionneur', summary: 'Collection' },
        { id: 'unlicensed', label: 'Aucun de ces titres', summary: 'Sans titre' },
      ],
    },
  ],
  requiredDocs: [
    { ...siaAccount, unless: [SALE, SURRENDER] },
    {
      id: 'entitlement',
      label: 'Permis de chasser ou licence sportive',
      detail: 'En cours de validité',
      vaultTypes: ['hunting_licence'],
      when: [{ holder: ['licensed'] }],
    },
    { ...collectorCard, when: [{ holder: ['collector'] }] },
    { ...medicalCertificate, when: [UNLICENSED_CATEGORY_C] },
    {
      id: 'authorisation',
      label: 'Autorisation de détention',
      detail: 'En cours de validité',
      when: [AUTHORISED],
    },
    {
      id: 'shooting-licence',
      label: 'Licence de tir',
      detail: 'De la Fédération française de tir, en cours de validité',
      when: [AUTHORISED],
    },
    { ...identityDocument, when: [SALE] },
    {
      id: 'surrender-form',
      label: 'Déclaration d’abandon',
      detail: 'Cerfa 11845, rempli et signé',
      url: surrenderForm.url,
      when: [SURRENDER],
    },
  ],
  steps: [
    {
      title: 'Déclarez l’arme dans le SIA',
      detail: 'Créez votre compte si besoin, puis ajoutez l’arme à votre râtelier numérique.',
      unless: [SALE, SURRENDER],
    },
    {
      title: 'Joignez le certificat médical sous 3 mois',
      detail: 'Sans lui, le préfet vous ordonne de vous séparer de l’arme.',
      when: [UNLICENSED_CATEGORY_C],
    },
    {
      title: 'Confiez l’arme à un armurier sous 3 mois',
      detail: 'Le délai part de votre déclaration. L’armurier la garde un an.',
      when: [NOT_AUTHORISED],
    },
    {
      title: 'Régularisez dans l’année',
      detail:
        'Obtenez l’autorisation ou revenez dans votre quota. Sinon, séparez-vous de l’arme ou faites-la neutraliser par le Banc national d’épreuve, si vous pouvez détenir une arme neutralisée.',
      when: [NOT_AUTHORISED],
    },
    {
      title: 'Adressez-vous à un armurier',
      detail:
        'Il peut racheter l’arme ou la détruire, parfois à vos frais. Une vente à un particulier passe par lui ou par un courtier agréé.',
      when: [SALE],
    },
    {
      title: 'Remettez l’arme aux forces de l’ordre',
      detail: 'Au commissariat ou à la gendarmerie, avec la déclaration d’abandon signée.',
      when: [SURRENDER],
    },
  ],
  notices: [
    {
      text: 'Garder une arme de catégorie A ou B sans autorisation expose à 5 ans de prison et 75 000 € d’amende.',
      when: [{ weaponCategory: ['a_or_b'] }],
    },
    {
      text: 'Garder une arme de catégorie C sans la déclarer expose à 2 ans de prison et 30 000 € d’amende.',
      when: [{ weaponCategory: ['c'] }],
    },
  ],
  forms: [surrenderForm],
  onlineOptions: [{ ...siaOnlineOption, unless: [SALE, SURRENDER] }],
  officeServices: ['police', 'digital_help'],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F11629',
    updatedOn: '2026-10-13',
  },
};
