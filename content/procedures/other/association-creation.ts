import type { Condition, Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';

const ONLINE: Condition = { method: ['online'] };
const COUNTER: Condition = { method: ['counter'] };
const POST: Condition = { method: ['post'] };
const FEDERATION: Condition = { federation: ['yes'] };

export const associationCreation: Procedure = {
  id: 'association-creation',
  category: 'other',
  title: 'Créer une association',
  summary:
    'Déclarez votre association au greffe pour lui donner une existence juridique et un numéro RNA.',
  icon: 'groups',
  keywords: [
    'loi 1901',
    'déclarer une association',
    'statuts',
    'greffe des associations',
    'RNA',
    'club',
    'Cerfa 13973',
    'register an association',
    'non-profit',
  ],
  channel: 'online_or_counter',
  highlights: ['En ligne', 'Ou en préfecture'],
  timing: 'Récépissé sous 5 jours après un dossier complet, parfois plus selon le greffe.',
  fees: [],
  questions: [
    {
      id: 'method',
      label: 'Comment ferez-vous la déclaration ?',
      options: [
        { id: 'online', label: 'En ligne', summary: 'En ligne' },
        { id: 'counter', label: 'Au greffe des associations', summary: 'Sur place' },
        { id: 'post', label: 'Par courrier', summary: 'Par courrier' },
      ],
    },
    {
      id: 'declarant',
      label: 'Qui fait la déclaration ?',
      options: [
        { id: 'officer', label: 'Un dirigeant de l’association', summary: 'Par un dirigeant' },
        { id: 'agent', label: 'Une personne mandatée', summary: 'Par un mandataire' },
      ],
    },
    createYesNoQuestion(
      { id: 'federation', label: 'S’agit-il d’une union ou d’une fédération d’associations ?' },
      { yes: 'Union ou fédération', no: 'Association simple' },
    ),
  ],
  requiredDocs: [
    {
      id: 'declaration-form',
      label: 'Déclaration de création',
      detail: 'Cerfa 13973 : nom, objet, adresse du siège et date de l’assemblée constitutive.',
      unless: [ONLINE],
    },
    {
      id: 'articles',
      label: 'Statuts',
      detail: 'Datés et signés par au moins 2 dirigeants, avec leurs nom, prénom et fonction.',
    },
    {
      id: 'founding-minutes',
      label: 'Procès-verbal de l’assemblée constitutive',
      detail: 'Copie signée par au moins un dirigeant, avec ses nom et prénom.',
    },
    {
      id: 'officer-list',
      label: 'Liste des dirigeants',
      detail:
        'Nom, profession, domicile et nationalité de chacun. Sur papier, c’est le Cerfa 13971.',
    },
    {
      id: 'member-list',
      label: 'Liste des associations membres',
      detail: 'Sur papier, c’est le Cerfa 13969.',
      when: [FEDERATION],
    },
    {
      id: 'mandate',
      label: 'Mandat',
      detail: 'Signé par un dirigeant.',
      when: [{ declarant: ['agent'] }],
    },
    {
      id: 'stamped-envelope',
      label: 'Enveloppe timbrée',
      detail: 'Affranchie pour 20 g, au nom et à l’adresse de gestion de l’association.',
      when: [POST],
    },
  ],
  steps: [
    {
      title: 'Tenez l’assemblée constitutive',
      detail:
        'Faites signer les statuts et le procès-verbal. Notez le nom (250 caractères au plus), l’objet à publier et l’adresse du siège.',
    },
    {
      title: 'Déclarez l’association',
      detail:
        'En ligne, sur place ou par courrier, au greffe des associations du département du siège.',
      unless: [ONLINE, COUNTER, POST],
    },
    {
      title: 'Déclarez l’association en ligne',
      detail: 'Avec le service e-création. Le récépissé arrivera dans votre compte Service-Public.',
      when: [ONLINE],
    },
    {
      title: 'Déposez le dossier',
      detail: 'Au greffe des associations du département du siège. Vérifiez d’abord ses horaires.',
      when: [COUNTER],
    },
    {
      title: 'Postez le dossier',
      detail: 'Au greffe des associations du département du siège.',
      when: [POST],
    },
    {
      title: 'Conservez le récépissé',
      detail:
        'Il porte votre numéro RNA, un W suivi de 9 chiffres, utile pour toutes vos démarches.',
    },
    {
      title: 'Téléchargez l’annonce au Journal officiel',
      detail:
        'Le greffe demande cette publication gratuite. Gardez-la : elle prouve l’existence de l’association.',
    },
  ],
  notices: [
    {
      text: 'Ne faites figurer aucune date de naissance dans les statuts, le procès-verbal ou le mandat : le dossier pourrait être rejeté.',
    },
  ],
  forms: [
    {
      code: '13973',
      version: '04',
      title: 'Création d’une association',
      url: 'https://www.formulaires.service-public.gouv.fr/gf/cerfa_13973.do',
      unless: [ONLINE],
    },
    {
      code: '13971',
      version: '03',
      title: 'Liste des dirigeants',
      url: 'https://www.formulaires.service-public.gouv.fr/gf/cerfa_13971.do',
      unless: [ONLINE],
    },
    {
      code: '13969',
      version: '01',
      title: 'Liste des associations membres',
      url: 'https://www.formulaires.service-public.gouv.fr/gf/cerfa_13969.do',
      when: [FEDERATION],
      unless: [ONLINE],
    },
  ],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Déclarer l’association en ligne',
      url: 'https://demarches.service-public.gouv.fr/asso_mademarche/CR/demarche',
      unless: [COUNTER, POST],
    },
  ],
  officeServices: ['prefecture'],
  omittedCases:
    'Siège dans le Bas-Rhin, le Haut-Rhin ou la Moselle (inscription au tribunal, avec d’autres pièces), association syndicale de propriétaires.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1119',
    updatedOn: '2024-11-05',
  },
};
