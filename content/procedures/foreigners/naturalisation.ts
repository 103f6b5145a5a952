import type { Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion, isHosted } from '../shared';
import { createCivicExamCertificate, currentPermit, hostCertificate, taxStamp } from './documents';
import { ANEF_URL } from './links';
import { incomeDocuments, incomeQuestion } from './naturalisation-income';
import { civicExamStep } from './steps';

const SIMULATOR_URL = 'https://www.service-public.gouv.fr/simulateur/calcul/Naturalisation';
const SIMULATOR_DETAIL = 'Le simulateur officiel en donne la liste pour votre cas.';

export const naturalisation: Procedure = {
  id: 'naturalisation',
  category: 'foreigners',
  title: 'Demander la naturalisation',
  summary:
    'Devenez français par décret, en général après 5 ans de résidence en France, avec des revenus stables et un bon niveau de français.',
  icon: 'flag',
  keywords: [
    'nationalité française',
    'devenir français',
    'naturalisation par décret',
    'examen civique',
    'ANEF',
    'citizenship',
    'French nationality',
    'naturalization',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Avec entretien'],
  timing:
    'Réponse sous 18 mois après le récépissé, ou 12 mois si vous vivez en France depuis 10 ans. Une prolongation de 3 mois est possible.',
  fees: [
    {
      amountEur: 255,
      detail: 'En timbre fiscal. Il n’y a rien d’autre à payer à l’administration.',
    },
  ],
  questions: [
    incomeQuestion,
    housingQuestion,
    {
      id: 'maritalStatus',
      label: 'Vivez-vous en couple ?',
      options: [
        { id: 'single', label: 'Non, et je n’ai jamais été marié', summary: 'Célibataire' },
        {
          id: 'formerly_married',
          label: 'Non, après un divorce ou un veuvage',
          summary: 'Divorce ou veuvage',
        },
        { id: 'couple', label: 'Oui, sans divorce ni veuvage passé', summary: 'En couple' },
        {
          id: 'new_couple',
          label: 'Oui, après un divorce ou un veuvage',
          summary: 'De nouveau en couple',
        },
      ],
    },
    createYesNoQuestion(
      { id: 'minorChildren', label: 'Avez-vous des enfants mineurs ?' },
      { yes: 'Enfants mineurs', no: 'Sans enfant mineur' },
    ),
    createYesNoQuestion(
      { id: 'tenYearResidence', label: 'Vivez-vous en France depuis 10 ans ou plus ?' },
      { yes: '10 ans ou plus en France', no: 'Moins de 10 ans en France' },
    ),
    {
      id: 'nationality',
      label: 'De quel pays avez-vous la nationalité ?',
      options: [
        { id: 'eu', label: 'Un pays de l’Union européenne', summary: 'Union européenne' },
        {
          id: 'efta',
          label: 'Suisse, Norvège, Islande ou Liechtenstein',
          summary: 'Suisse ou EEE',
        },
        { id: 'other', label: 'Un autre pays', summary: 'Autre nationalité' },
      ],
    },
  ],
  requiredDocs: [
    {
      ...currentPermit,
      detail: 'Copie recto verso. Il doit être en cours de validité.',
      unless: [{ nationality: ['eu', 'efta'] }],
    },
    {
      id: 'identity-document',
      label: 'Pièce d’identité',
      detail: 'Passeport ou titre de séjour.',
      vaultTypes: ['passport', 'residence_permit'],
    },
    {
      id: 'origin-nationality-proof',
      label: 'Preuve de votre nationalité',
      detail: 'Par exemple, la copie de votre passeport.',
      vaultTypes: ['passport'],
    },
    {
      id: 'birth-certificate',
      label: 'Votre acte de naissance',
      detail:
        'Copie intégrale originale, avec les noms, prénoms, dates et lieux de naissance de vos parents. Si votre nom a changé, joignez-en la preuve.',
    },
    {
      id: 'parents-civil-status',
      label: 'État civil de vos parents',
      detail:
        'Un document prouvant leurs dates et lieux de naissance, et leur mariage s’ils sont mariés.',
    },
    {
      id: 'address-proof',
      label: 'Justificatifs de domicile',
      detail:
        'Locataire : bail, 3 dernières quittances et dernière facture de téléphone ou d’électricité. Propriétaire : attestation de propriété du notaire.',
      unless: [isHosted],
    },
    hostCertificate,
    {
      id: 'host-identity',
      label: 'Pièce d’identité de l’hébergeant',
      detail: 'Carte d’identité, passeport…',
      when: [isHosted],
    },
    ...incomeDocuments,
    {
      id: 'french-level-proof',
      label: 'Preuve de votre niveau de français',
      detail: 'Diplôme ou attestation. Vérifiez le niveau exigé sur la page officielle.',
    },
    createCivicExamCertificate('naturalisation'),
    {
      id: 'couple-records',
      label: 'Justificatifs de votre couple',
      detail: SIMULATOR_DETAIL,
      url: SIMULATOR_URL,
      when: [{ maritalStatus: ['couple', 'new_couple'] }],
    },
    {
      id: 'former-marriage-records',
      label: 'Justificatifs de divorce ou de veuvage',
      detail: SIMULATOR_DETAIL,
      url: SIMULATOR_URL,
      when: [{ maritalStatus: ['formerly_married', 'new_couple'] }],
    },
    {
      id: 'children-records',
      label: 'Justificatifs pour vos enfants mineurs',
      detail: SIMULATOR_DETAIL,
      url: SIMULATOR_URL,
      when: [{ minorChildren: ['yes'] }],
    },
    {
      id: 'criminal-record',
      label: 'Casier judiciaire étranger',
      detail:
        'Extrait original de chaque pays où vous avez vécu ou, à défaut, de celui de votre nationalité. Les réfugiés et apatrides en sont dispensés pour leur pays d’origine.',
      when: [{ tenYearResidence: ['no'] }],
    },
    {
      id: 'travel-records',
      label: 'Passeport ou visa de vos courts séjours',
      detail:
        'Seulement si, depuis 5 ans, vous êtes entré dans l’espace Schengen depuis un pays extérieur pour moins de 3 mois. Joignez ceux de vos enfants mineurs.',
      when: [{ nationality: ['efta', 'other'] }],
    },
    { ...taxStamp, label: 'Timbre fiscal de 255 €', detail: 'À joindre à la demande.' },
  ],
  steps: [
    civicExamStep,
    {
      title: 'Déposez la demande en ligne',
      detail:
        'Possible dès 17 ans, avec un dossier par personne, même en couple. Pour de l’aide : 0806 001 620, du lundi au vendredi de 9 h à 17 h.',
    },
    {
      title: 'Suivez votre dossier',
      detail:
        'Signalez tout changement de situation. Envoyez à temps les pièces réclamées, sinon le dossier peut être classé sans suite.',
    },
    {
      title: 'Passez l’entretien',
      detail:
        'Apportez les originaux cités dans la convocation. Le livret du citoyen vous aide à vous préparer.',
    },
    {
      title: 'Conservez votre décret',
      detail:
        'Un e-mail vous annonce sa parution. Téléchargez-le sur Légifrance, puis demandez vos papiers français.',
    },
  ],
  notices: [
    {
      text: 'Si vous cumulez plusieurs situations, joignez les justificatifs de chacune. Par exemple, un salarié qui touche des allocations familiales ou une aide au logement ajoute leur dernier relevé de versement.',
    },
    {
      text: 'Les 5 ans de résidence tombent à 2 ans avec un diplôme du supérieur français obtenu après 2 ans d’études. Aucune durée n’est exigée d’un réfugié. D’autres exceptions existent.',
    },
    {
      text: 'Fournissez les actes d’état civil en copie intégrale originale, de moins de 3 mois s’ils sont français. Joignez aux documents en langue étrangère l’original d’une traduction agréée et, selon le pays, une légalisation ou une apostille.',
    },
    {
      text: 'Des sites privés font payer cette démarche ou un rendez-vous. Seul le timbre fiscal est dû.',
    },
  ],
  forms: [],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Demander la naturalisation en ligne',
      url: `${ANEF_URL}espace-personnel/connexion-inscription`,
    },
  ],
  officeServices: ['naturalisation', 'digital_help'],
  omittedCases:
    'Envoi par courrier (Cerfa 12753) si le dépôt en ligne est impossible, ancien combattant ou légionnaire, demande pour un mineur, résidence à l’étranger.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2213',
    updatedOn: '2026-07-16',
  },
};
