import type { Condition, Procedure, Question } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import { medicalOpinion } from './documents';
import { medicalOpinionForm } from './forms';
import { examRegistrationLink } from './links';

const driverStatusQuestion: Question = {
  id: 'driverStatus',
  label: 'Avez-vous déjà le permis ?',
  options: [
    { id: 'holder', label: 'Oui, je veux le conserver', summary: 'Déjà titulaire' },
    { id: 'candidate', label: 'Non, je vais le passer', summary: 'Candidat au permis' },
  ],
};

const isHolder: Condition = { driverStatus: ['holder'] };
const isCandidate: Condition = { driverStatus: ['candidate'] };

const disabilityQuestion = createYesNoQuestion(
  {
    id: 'disability',
    label: 'Avez-vous un handicap avec un taux d’invalidité reconnu d’au moins 50 % ?',
    when: [isHolder],
  },
  { yes: 'Invalidité de 50 % ou plus', no: 'Tarif normal' },
);

export const medicalCheck: Procedure = {
  id: 'driving-licence-medical-check',
  category: 'licence',
  title: 'Visite médicale du permis',
  summary:
    'Si votre santé peut affecter la conduite, un médecin agréé doit vous examiner pour que vous puissiez passer ou garder le permis.',
  icon: 'medical-services',
  keywords: [
    'contrôle médical',
    'médecin agréé',
    'avis médical',
    'aptitude à la conduite',
    'permis de conduire',
    'santé',
    'maladie',
    'handicap',
    'driving licence medical check',
  ],
  channel: 'counter',
  highlights: ['Médecin agréé', 'Sur rendez-vous'],
  timing: 'L’avis médical est valable 2 ans.',
  fees: [
    {
      amountEur: 0,
      detail: 'Gratuit à partir de 50 % d’invalidité reconnue.',
      when: [{ disability: ['yes'] }],
    },
    {
      amountEur: 36,
      detail: 'L’Assurance maladie ne rembourse ni la visite, ni les examens complémentaires.',
    },
  ],
  questions: [driverStatusQuestion, disabilityQuestion],
  requiredDocs: [
    {
      ...medicalOpinion,
      label: 'Formulaire d’avis médical',
      detail: 'Cerfa 14880, à préremplir avant la visite.',
    },
    {
      id: 'health-questionnaire',
      label: 'Questionnaire de santé',
      detail: 'À préremplir. Il se trouve page 44 de l’arrêté du 28 mars 2022 (annexe III).',
      url: 'https://www.legifrance.gouv.fr/download/pdf?id=8dD3wEzkeHMp59Q_y7Jrp2jXbwEqgi4p1G3fTjlpsFU=',
    },
    {
      id: 'identity',
      label: 'Pièce d’identité',
      detail: 'L’original.',
      vaultTypes: ['id_card', 'passport', 'residence_permit'],
    },
    {
      id: 'driving-licence',
      label: 'Permis de conduire',
      detail: 'L’original, si vous avez déjà un permis, quelle que soit sa catégorie.',
      vaultTypes: ['driving_licence'],
    },
    {
      id: 'medical-records',
      label: 'Documents sur votre santé',
      detail: 'Tous ceux qui vous semblent utiles au médecin.',
    },
  ],
  steps: [
    {
      title: 'Vérifiez que la visite vous concerne',
      detail:
        'Elle s’impose avec une maladie incompatible avec la conduite, un permis à durée limitée pour raison de santé ou avec éthylotest antidémarrage, ou pour déroger aux règles sur la ceinture ou les vitres teintées.',
      unless: [isCandidate],
    },
    {
      title: 'Vérifiez que la visite vous concerne',
      detail:
        'Elle s’impose avec une maladie ou une incapacité incompatible avec la conduite, une pension d’invalidité, un véhicule à aménager, ou si l’examinateur la demande.',
      when: [isCandidate],
    },
    {
      title: 'Prenez rendez-vous avec un médecin agréé',
      detail:
        'Leur liste est sur le site de la préfecture et dans ses locaux. Vous ne pouvez pas choisir votre médecin traitant.',
    },
    {
      title: 'Passez la visite',
      detail:
        'Le médecin vous remet son avis. Il peut d’abord demander des examens, un test de conduite ou un passage en commission médicale.',
    },
    {
      title: 'Inscrivez-vous à l’examen',
      detail:
        'Si vous êtes apte, joignez l’avis à votre inscription sur le site de France Titres (ANTS).',
      when: [isCandidate],
    },
    {
      title: 'Renouvelez votre permis si nécessaire',
      detail:
        'La demande est gratuite sur le site de France Titres (ANTS). Prévoyez l’avis médical, votre permis, une pièce d’identité, un justificatif de domicile et une photo-signature numérique.',
      unless: [isCandidate],
    },
    {
      title: 'En cas de désaccord, faites appel',
      detail:
        'La décision revient au préfet, qui peut s’écarter de l’avis. Vous pouvez saisir la commission médicale d’appel, mais la décision s’applique en attendant.',
    },
  ],
  notices: [
    {
      text: 'Cette démarche va changer : un portail qui transmet l’avis du médecin à la préfecture est à l’essai, avant son arrivée dans tous les départements.',
    },
    {
      text: 'Sans cette visite, votre assurance ne couvre pas un accident dont vous êtes responsable et qui est lié à une maladie incompatible avec la conduite.',
    },
    {
      text: 'L’avis « apte » ne suffit pas pour conduire avant la décision du préfet, sauf si votre permis était encore valide le jour de la visite. Gardez alors les deux sur vous.',
      unless: [isCandidate],
    },
  ],
  forms: [medicalOpinionForm],
  onlineOptions: [
    {
      kind: 'teleprocedure',
      label: 'Renouveler le permis après la visite',
      url: 'https://permisdeconduire.ants.gouv.fr/demarches-en-ligne/demander-la-fabrication-de-votre-permis-de-conduire/regularisation-medicale',
      unless: [isCandidate],
    },
    { ...examRegistrationLink, when: [isCandidate] },
  ],
  officeServices: ['prefecture'],
  omittedCases:
    'Visite pour un permis professionnel, ou après une suspension, une annulation ou une invalidation.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2686',
    updatedOn: '2025-02-24',
  },
};
