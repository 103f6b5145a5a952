import type { Condition, Procedure, ProcedureForm } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import {
  eligibilityNotice,
  identityDocument,
  purchaseConfirmationStep,
  siaAccount,
  siaOnlineOption,
} from './common';

const MINOR: Condition = { applicant: ['minor', 'minor_competitor'] };

const authorisationForm: ProcedureForm = {
  code: '12644',
  version: '04',
  title: 'Demande d’autorisation d’une arme de catégorie B',
  url: 'https://www.formulaires.service-public.gouv.fr/gf/cerfa_12644.do',
  when: [MINOR],
};

export const categoryBAuthorisation: Procedure = {
  id: 'weapon-category-b-authorisation',
  category: 'weapons',
  title: 'Arme de tir sportif (catégorie B)',
  summary:
    'Demandez ou renouvelez l’autorisation de détenir un pistolet, un revolver ou certaines armes d’épaule pour le tir sportif.',
  icon: 'gps-fixed',
  keywords: [
    'autorisation de détention',
    'pistolet',
    'revolver',
    'tireur sportif',
    'FFTir',
    'SIA',
    'renouvellement',
    'handgun',
    'firearm',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Valable 5 ans'],
  timing: 'Sans réponse sous 3 mois, la demande est refusée',
  fees: [],
  questions: [
    {
      id: 'applicant',
      label: 'Qui demande l’autorisation ?',
      options: [
        { id: 'adult', label: 'Un majeur', summary: 'Majeur' },
        {
          id: 'minor_competitor',
          label: 'Un mineur sélectionné en compétition internationale',
          summary: 'Mineur en compétition',
        },
        { id: 'minor', label: 'Un autre mineur, de 12 ans ou plus', summary: 'Mineur' },
      ],
    },
    createYesNoQuestion(
      { id: 'renewal', label: 'S’agit-il d’un renouvellement ?' },
      { yes: 'Renouvellement', no: 'Première demande' },
    ),
  ],
  requiredDocs: [
    { ...siaAccount, unless: [MINOR] },
    {
      id: 'authorisation-form',
      label: 'Formulaire de demande',
      detail: 'Cerfa 12644, rempli et signé',
      url: authorisationForm.url,
      when: [MINOR],
    },
    {
      ...identityDocument,
      detail: 'En cours de validité. Pour un étranger, le titre de séjour ou la carte de résident',
      when: [MINOR],
    },
    { id: 'address-proof', label: 'Justificatif de domicile', when: [MINOR] },
    {
      id: 'storage-declaration',
      label: 'Déclaration sur l’honneur de rangement',
      detail: 'Le domicile a un coffre-fort, une armoire forte ou une pièce forte à porte blindée',
      when: [MINOR],
    },
    {
      id: 'birth-certificate',
      label: 'Extrait d’acte de naissance',
      detail:
        'De moins de 3 mois, avec mentions marginales. Pour une naissance à l’étranger, établi par un officier d’état civil français',
    },
    {
      id: 'civil-register-certificate',
      label: 'Certificat de non-inscription au répertoire civil',
      detail:
        'Ou au répertoire civil annexe. Seulement si l’extrait de naissance n’a aucune mention marginale',
      unless: [MINOR],
    },
    {
      id: 'federation-opinion',
      label: 'Avis favorable de la fédération',
      detail: 'Délivré par la Fédération française de tir si vous pratiquez régulièrement',
    },
    {
      id: 'shooting-licence',
      label: 'Licence de tir',
      detail: 'De la Fédération française de tir, en cours de validité',
    },
    {
      id: 'selection-proof',
      label: 'Preuve de la sélection internationale',
      when: [{ applicant: ['minor_competitor'] }],
    },
    {
      id: 'parental-attestation',
      label: 'Attestation parentale',
      detail: 'Un titulaire de l’autorité parentale y indique que l’arme sert au tir sportif',
      when: [{ applicant: ['minor'] }],
    },
  ],
  steps: [
    {
      title: 'Faites la demande dans le SIA',
      detail: 'Créez votre compte si besoin, puis joignez vos pièces en ligne.',
      unless: [MINOR],
    },
    {
      title: 'Envoyez le dossier par courrier',
      detail: 'Pour un mineur, la demande s’adresse à la préfecture du domicile.',
      when: [MINOR],
    },
    {
      title: 'Attendez la décision',
      detail:
        'L’autorisation vaut 5 ans. Sans réponse 3 mois après la réception du dossier, elle est refusée.',
    },
    { ...purchaseConfirmationStep, unless: [MINOR, { renewal: ['yes'] }] },
    {
      title: 'Rangez l’arme en sécurité',
      detail:
        'Avec ses éléments et ses munitions, dans un coffre-fort, une armoire forte ou une pièce forte à porte blindée et barreaux.',
    },
  ],
  notices: [
    {
      text: 'Demandez le renouvellement au moins 3 mois avant la fin de l’autorisation. Sinon, vous devrez vous séparer de l’arme ou la faire neutraliser.',
      unless: [{ renewal: ['no'] }],
    },
    eligibilityNotice,
    {
      text: 'Après des soins psychiatriques sans consentement, joignez un certificat de moins d’un mois d’un psychiatre ou d’un autre médecin habilité.',
    },
  ],
  forms: [authorisationForm],
  onlineOptions: [{ ...siaOnlineOption, unless: [MINOR] }],
  officeServices: ['digital_help', 'prefecture'],
  omittedCases:
    'Autorisation obtenue avant la création du compte SIA, quotas d’armes et de munitions, arme pour risque professionnel.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2250',
    updatedOn: '2025-03-20',
  },
};
