import type { Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import { identityDocument } from './common';

const PRE_REGISTRATION_URL = 'https://permischasser.ofb.fr/inscription';

export const huntingLicence: Procedure = {
  id: 'hunting-licence',
  category: 'weapons',
  title: 'Passer le permis de chasser',
  summary:
    'Inscrivez-vous en ligne, puis remettez un dossier papier à votre fédération des chasseurs. L’examen est ouvert dès 15 ans.',
  icon: 'forest',
  keywords: ['permis de chasse', 'chasseur', 'examen', 'OFB', 'fédération', 'hunting licence'],
  channel: 'post',
  highlights: ['À la fédération', 'Dès 15 ans'],
  timing: 'Permis envoyé dans les 2 mois après la réussite, à partir de 16 ans',
  fees: [
    {
      amountEur: 31,
      detail: '16 € d’inscription et 15 € de redevance, payés à la pré-inscription.',
      when: [{ age: ['age_15', 'age_16_17'] }],
    },
    {
      amountEur: 46,
      detail: '16 € d’inscription et 30 € de redevance, payés à la pré-inscription.',
      when: [{ age: ['age_18_25', 'over_25'] }],
    },
    { amountEur: null, detail: '46 € pour un majeur, 31 € pour un mineur.' },
  ],
  questions: [
    {
      id: 'age',
      label: 'Quel âge avez-vous ?',
      options: [
        { id: 'age_15', label: '15 ans', summary: '15 ans' },
        { id: 'age_16_17', label: '16 ou 17 ans', summary: '16 ou 17 ans' },
        { id: 'age_18_25', label: 'De 18 à 25 ans', summary: '18 à 25 ans' },
        { id: 'over_25', label: 'Plus de 25 ans', summary: 'Plus de 25 ans' },
      ],
    },
    createYesNoQuestion(
      {
        id: 'frenchNationality',
        label: 'Êtes-vous de nationalité française ?',
        when: [{ age: ['age_18_25'] }],
      },
      { yes: 'Nationalité française', no: 'Nationalité étrangère' },
    ),
  ],
  requiredDocs: [
    {
      id: 'registration-form',
      label: 'Formulaire d’inscription signé',
      detail: 'Cerfa 13945, reçu après la pré-inscription. Signez sa déclaration sur l’honneur',
      url: PRE_REGISTRATION_URL,
    },
    {
      id: 'medical-certificate',
      label: 'Certificat médical',
      detail: 'À faire remplir par le médecin sur le formulaire d’inscription',
    },
    {
      id: 'representative-consent',
      label: 'Autorisation du représentant légal',
      detail: 'À faire signer sur le formulaire d’inscription',
      when: [{ age: ['age_15', 'age_16_17'] }],
    },
    {
      ...identityDocument,
      label: 'Copie de votre pièce d’identité',
      detail:
        'Recto verso, en cours de validité : carte d’identité, passeport ou, pour un étranger, titre de séjour',
    },
    { id: 'photo', label: 'Photo d’identité', detail: 'Aux normes, de moins de 6 mois' },
    {
      id: 'national-service-proof',
      label: 'Justificatif du service national',
      detail: 'Les documents qui attestent de votre situation au regard de ses obligations',
      when: [{ age: ['age_16_17', 'age_18_25'] }],
      unless: [{ frenchNationality: ['no'] }],
    },
    {
      id: 'payment-proof',
      label: 'Preuve de paiement',
      detail: 'Celle de la pré-inscription en ligne',
    },
  ],
  steps: [
    {
      title: 'Pré-inscrivez-vous en ligne',
      detail:
        'Vous payez sur le site de l’Office français de la biodiversité (OFB), puis recevez le formulaire d’inscription.',
    },
    {
      title: 'Remettez le dossier papier',
      detail:
        'Sur place ou par courrier, à votre fédération départementale des chasseurs. Le suivi et la convocation arrivent par e-mail.',
    },
    {
      title: 'Suivez la formation obligatoire',
      detail: 'Au moins une séance théorique et une séance pratique. La fédération fixe les dates.',
    },
    {
      title: 'Passez l’examen',
      detail:
        'Apportez la convocation et une pièce d’identité valide. Il faut 25 points sur 31, sans faute éliminatoire, aux 4 ateliers et aux 10 questions.',
    },
    {
      title: 'Recevez le permis et faites-le valider',
      detail:
        'Un certificat provisoire le remplace pendant 2 mois, le temps que l’OFB vous l’envoie. La validation se demande à une fédération des chasseurs.',
      unless: [{ age: ['age_15'] }],
    },
    {
      title: 'Recevez le permis à 16 ans',
      detail: 'Vous ne pouvez pas chasser avant. Faites-le valider une fois reçu.',
      when: [{ age: ['age_15'] }],
    },
  ],
  notices: [
    {
      text: 'Certaines condamnations ou une inscription au fichier des interdits d’armes (Finiada) empêchent d’obtenir le permis.',
    },
  ],
  forms: [],
  onlineOptions: [
    { kind: 'teleprocedure', label: 'Se pré-inscrire à l’examen', url: PRE_REGISTRATION_URL },
    {
      kind: 'appointment_web',
      label: 'Contacter ma fédération des chasseurs',
      url: 'https://www.chasseurdefrance.com/pratiquer/annuaire-des-federations/',
    },
  ],
  officeServices: [],
  omittedCases:
    'Majeur sous tutelle, examen en Guyane, validation annuelle, duplicata d’un permis perdu, volé ou abîmé.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2088',
    updatedOn: '2026-07-17',
  },
};
