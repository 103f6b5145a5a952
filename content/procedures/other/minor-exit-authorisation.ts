import type { Procedure, RequiredDocument } from '@parvis/contract/procedures/schema';

const FORM_URL = 'https://www.service-public.gouv.fr/simulateur/calcul/15646-01';
const COPY_DETAIL =
  'La copie doit montrer lisiblement l’état civil, la photo, la signature, les dates et l’autorité de délivrance.';

const signerIdentityCopy: RequiredDocument = {
  id: 'signer-identity-copy',
  label: 'Copie de la pièce d’identité du signataire',
};

export const minorExitAuthorisation: Procedure = {
  id: 'minor-exit-authorisation',
  category: 'other',
  title: 'Autorisation de sortie du territoire',
  summary:
    'Obligatoire pour un mineur qui vit en France et part à l’étranger sans aucun de ses parents.',
  icon: 'flight-takeoff',
  audience: 'minor',
  keywords: [
    'AST',
    'voyage scolaire',
    'enfant à l’étranger',
    'autorisation parentale',
    'colonie de vacances',
    'Cerfa 15646',
    'child travel consent',
    'minor exit authorisation',
  ],
  channel: 'none',
  highlights: ['Sans déplacement', 'Valable 1 an max.'],
  timing: 'À signer avant le départ. Vous fixez sa durée, jusqu’à un an.',
  fees: [],
  questions: [
    {
      id: 'signerNationality',
      label: 'Quelle est la nationalité du parent qui signe ?',
      options: [
        { id: 'french', label: 'Française', summary: 'Parent français' },
        {
          id: 'european',
          label: 'Union européenne, Suisse, Norvège, Islande ou Liechtenstein',
          summary: 'Parent européen',
        },
        { id: 'other', label: 'Une autre nationalité', summary: 'Parent non européen' },
      ],
    },
  ],
  requiredDocs: [
    {
      id: 'signed-form',
      label: 'Autorisation remplie et signée',
      detail: 'Cerfa 15646, signé par une personne qui a l’autorité parentale.',
    },
    {
      ...signerIdentityCopy,
      detail: `Carte d’identité ou passeport français, valide ou périmé depuis moins de 5 ans. ${COPY_DETAIL}`,
      vaultTypes: ['id_card', 'passport'],
      unless: [{ signerNationality: ['european', 'other'] }],
    },
    {
      ...signerIdentityCopy,
      detail: `Carte d’identité, passeport ou titre de séjour français, en cours de validité. ${COPY_DETAIL}`,
      vaultTypes: ['id_card', 'passport', 'residence_permit'],
      when: [{ signerNationality: ['european'] }],
    },
    {
      ...signerIdentityCopy,
      detail: `Passeport ou titre de séjour français, en cours de validité. ${COPY_DETAIL}`,
      vaultTypes: ['passport', 'residence_permit'],
      when: [{ signerNationality: ['other'] }],
    },
    {
      id: 'child-identity',
      label: 'Pièce d’identité valide de l’enfant',
      detail:
        'Carte d’identité ou passeport selon la destination, avec un visa si le pays l’exige.',
    },
  ],
  steps: [
    {
      title: 'Remplissez le formulaire',
      detail: 'Inutile d’aller en mairie, en préfecture ou au commissariat.',
    },
    {
      title: 'Imprimez-le et signez-le',
      detail:
        'La signature d’un seul parent qui a l’autorité parentale suffit. En cas de séparation, mieux vaut avoir l’accord de l’autre.',
    },
    {
      title: 'Confiez les documents à l’enfant',
      detail:
        'Il les présente au contrôle à la frontière. Le livret de famille ne peut pas être exigé, même si vos noms diffèrent.',
    },
  ],
  notices: [
    {
      text: 'L’autorisation est inutile si l’enfant voyage avec son père ou sa mère. Vers l’outre-mer, il en faut une en cas d’escale à l’étranger.',
    },
    { text: 'Elle ne lève pas une opposition ou une interdiction de sortie du territoire.' },
  ],
  forms: [
    {
      code: '15646',
      version: '01',
      title: 'Autorisation de sortie du territoire',
      url: FORM_URL,
    },
  ],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Remplir sur Service-Public',
      url: FORM_URL,
    },
  ],
  officeServices: [],
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1359',
    updatedOn: '2026-10-30',
  },
};
