import type { Condition, Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import { SWORN_STATEMENT_URL } from '../shared-links';

const VOTER_RECORD_URL = 'https://situation.elections.interieur.gouv.fr/';
const ONLINE_PROXY_URL = 'https://www.maprocuration.gouv.fr/';

const PAPER: Condition = { method: ['printed_form', 'counter_form'] };
const PRINTED_FORM: Condition = { method: ['printed_form'] };
const DIGITAL_IDENTITY: Condition = { method: ['digital_identity'] };
const HOME_VISIT: Condition = { homeVisit: ['yes'] };

export const proxyVote: Procedure = {
  id: 'proxy-vote',
  category: 'other',
  title: 'Voter par procuration',
  summary:
    'Chargez un autre électeur de voter pour vous, dans votre bureau de vote. Vous n’avez pas à justifier votre absence.',
  icon: 'how-to-vote',
  keywords: [
    'procuration',
    'Maprocuration',
    'élection',
    'vote',
    'mandataire',
    'absent',
    'Cerfa 14952',
    'proxy vote',
    'voting',
  ],
  channel: 'online_or_counter',
  highlights: ['En ligne', 'Police, gendarmes'],
  timing: 'Le plus tôt possible : votre mairie doit la recevoir et la traiter avant le vote.',
  fees: [],
  questions: [
    {
      id: 'method',
      label: 'Comment voulez-vous faire la procuration ?',
      options: [
        {
          id: 'online',
          label: 'En ligne, puis au commissariat ou à la gendarmerie',
          summary: 'En ligne, puis sur place',
        },
        {
          id: 'digital_identity',
          label: 'Tout en ligne, avec France Identité certifiée',
          summary: 'Tout en ligne',
        },
        {
          id: 'printed_form',
          label: 'Avec un formulaire imprimé chez moi',
          summary: 'Formulaire imprimé',
        },
        {
          id: 'counter_form',
          label: 'Avec le formulaire remis sur place',
          summary: 'Formulaire sur place',
        },
      ],
    },
    createYesNoQuestion(
      {
        id: 'homeVisit',
        label: 'Un handicap ou une maladie grave vous empêche-t-il de vous déplacer ?',
        when: [{ method: ['online', 'printed_form'] }],
      },
      { yes: 'Visite à domicile', no: 'Déplacement possible' },
    ),
  ],
  requiredDocs: [
    {
      id: 'identity-document',
      label: 'Votre pièce d’identité',
      vaultTypes: ['id_card', 'passport'],
      unless: [DIGITAL_IDENTITY],
    },
    {
      id: 'digital-identity',
      label: 'Identité numérique certifiée',
      detail:
        'Dans l’application France Identité. Elle demande une carte d’identité au format carte bancaire.',
      url: 'https://france-identite.gouv.fr/identite-numerique-certifiee/',
      when: [DIGITAL_IDENTITY],
    },
    { id: 'online-account', label: 'Accès FranceConnect et adresse e-mail', unless: [PAPER] },
    {
      id: 'proxy-details',
      label: 'Identité de la personne qui votera',
      detail:
        'Sa date de naissance, avec son numéro d’électeur ou bien ses nom, prénoms et commune de vote.',
      unless: [PAPER],
    },
    {
      id: 'proxy-details-with-number',
      label: 'Identité de la personne qui votera',
      detail: 'Ses nom, prénoms, date de naissance et numéro national d’électeur.',
      when: [PAPER],
    },
    {
      id: 'voter-number',
      label: 'Votre numéro national d’électeur',
      detail: 'Sur votre carte électorale, ou en ligne.',
      url: VOTER_RECORD_URL,
      when: [PAPER],
    },
    {
      id: 'request-reference',
      label: 'Référence de votre demande',
      detail: 'Reçue par e-mail après la saisie sur Maprocuration.',
      url: ONLINE_PROXY_URL,
      unless: [PAPER, DIGITAL_IDENTITY],
    },
    {
      id: 'completed-form',
      label: 'Formulaire de procuration rempli',
      detail: 'Cerfa 14952, sans rature, imprimé sur 2 feuilles et non en recto verso.',
      when: [PRINTED_FORM],
    },
    { id: 'home-visit-request', label: 'Demande écrite de visite à domicile', when: [HOME_VISIT] },
    {
      id: 'immobility-statement',
      label: 'Attestation sur l’honneur',
      detail: 'Vous y déclarez ne pas pouvoir vous déplacer.',
      url: SWORN_STATEMENT_URL,
      when: [HOME_VISIT],
    },
  ],
  steps: [
    {
      title: 'Choisissez qui votera pour vous',
      detail:
        'Cette personne peut être inscrite dans une autre commune, mais elle devra venir dans votre bureau de vote.',
    },
    {
      title: 'Faites certifier votre identité numérique',
      detail:
        'Si ce n’est pas fait, demandez-le dans France Identité, puis allez sur rendez-vous dans une mairie habilitée avec votre carte et votre téléphone. Réponse sous 48 heures.',
      when: [DIGITAL_IDENTITY],
    },
    {
      title: 'Remplissez la demande sur Maprocuration',
      detail: 'Pour une élection, ou pour une durée d’un an au plus.',
      unless: [PAPER],
    },
    {
      title: 'Confirmez avec France Identité',
      detail: 'Vous recevez par e-mail un récépissé, puis la confirmation de la procuration.',
      when: [DIGITAL_IDENTITY],
    },
    {
      title: 'Faites vérifier votre identité',
      detail:
        'En personne, dans n’importe quel commissariat ou gendarmerie. La confirmation arrive ensuite par e-mail.',
      unless: [PAPER, DIGITAL_IDENTITY, HOME_VISIT],
    },
    {
      title: 'Remplissez le formulaire',
      detail:
        'Pour une élection, ou pour une durée d’un an au plus. Laissez vides les cases de l’administration.',
      when: [PRINTED_FORM],
    },
    {
      title: 'Présentez-vous en personne',
      detail:
        'Dans n’importe quel commissariat ou gendarmerie, ou au tribunal judiciaire de votre domicile ou de votre travail. Un récépissé vous est remis.',
      when: [PAPER],
      unless: [HOME_VISIT],
    },
    {
      title: 'Demandez la visite d’un agent',
      detail:
        'Écrivez à la police ou à la gendarmerie en joignant votre attestation. Un agent vient vérifier votre identité chez vous ou dans votre établissement.',
      when: [HOME_VISIT],
    },
  ],
  notices: [
    {
      text: 'Le jour du vote, un électeur ne peut détenir qu’une seule procuration faite en France.',
    },
    {
      text: 'Un citoyen européen ne peut voter pour vous qu’aux élections municipales et européennes.',
    },
  ],
  forms: [
    {
      code: '14952',
      version: '04',
      title: 'Vote par procuration',
      url: 'https://www.formulaires.service-public.gouv.fr/gf/cerfa_14952.do',
      when: [PRINTED_FORM],
    },
  ],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Faire la demande sur Maprocuration',
      url: ONLINE_PROXY_URL,
      unless: [PAPER],
    },
    {
      kind: 'teleprocedure',
      label: 'Vérifier mon inscription et mes procurations',
      url: VOTER_RECORD_URL,
    },
  ],
  officeServices: ['police'],
  omittedCases:
    'Résiliation, démarche depuis l’étranger, électeur inscrit sur une liste consulaire ou en Nouvelle-Calédonie, électeur sous tutelle.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F1604',
    updatedOn: '2026-02-02',
  },
};
