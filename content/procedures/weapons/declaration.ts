import type { Condition, Procedure, ProcedureForm } from '@parvis/contract/procedures/schema';
import {
  collectorCard,
  eligibilityNotice,
  identityDocument,
  medicalCertificate,
  purchaseConfirmationStep,
  siaAccount,
  siaOnlineOption,
} from './common';

const PAPER_DECLARATION: Condition = { holder: ['collector'], weaponType: ['other'] };
const PURCHASE_FORBIDDEN: Condition = { holder: ['unlicensed'], weaponType: ['other'] };

const declarationForm: ProcedureForm = {
  code: '12650',
  version: '05',
  title: 'Déclaration d’une arme de catégorie C',
  url: 'https://www.formulaires.service-public.gouv.fr/gf/cerfa_12650.do',
  when: [PAPER_DECLARATION],
};

export const categoryCDeclaration: Procedure = {
  id: 'weapon-category-c-declaration',
  category: 'weapons',
  title: 'Déclarer une arme (catégorie C)',
  summary:
    'Fusil, carabine, arme de défense, d’alarme ou neutralisée : l’achat passe par un armurier et doit être déclaré.',
  icon: 'assignment',
  keywords: [
    'acheter une arme',
    'fusil de chasse',
    'carabine',
    'pistolet d’alarme',
    'ball-trap',
    'SIA',
    'râtelier numérique',
    'firearm',
    'gun',
  ],
  channel: 'online_or_counter',
  highlights: ['Chez un armurier', 'Compte SIA'],
  fees: [],
  questions: [
    {
      id: 'holder',
      label: 'À quel titre achetez-vous l’arme ?',
      options: [
        { id: 'hunter', label: 'J’ai un permis de chasser', summary: 'Chasse' },
        {
          id: 'sport',
          label: 'J’ai une licence de tir, de ball-trap ou de biathlon',
          summary: 'Licence sportive',
        },
        { id: 'collector', label: 'J’ai une carte de collectionneur', summary: 'Collection' },
        { id: 'unlicensed', label: 'Je n’ai aucun de ces titres', summary: 'Sans titre' },
      ],
    },
    {
      id: 'weaponType',
      label: 'De quelle arme s’agit-il ?',
      when: [{ holder: ['collector', 'unlicensed'] }],
      options: [
        {
          id: 'licence_exempt',
          label: 'Arme de défense (C3), neutralisée (C9) ou d’alarme (C12)',
          summary: 'Arme C3, C9 ou C12',
        },
        { id: 'other', label: 'Autre arme de catégorie C', summary: 'Autre arme C' },
      ],
    },
  ],
  requiredDocs: [
    { ...siaAccount, unless: [PAPER_DECLARATION, PURCHASE_FORBIDDEN] },
    {
      id: 'entitlement',
      label: 'Permis, licence ou carte de collectionneur',
      detail:
        'Permis de chasser validé, licence de tir, de ball-trap ou de biathlon, ou carte en cours de validité. Sans titre, seules les armes C3, C9 et C12 sont permises',
      vaultTypes: ['hunting_licence'],
      unless: [
        { holder: ['hunter', 'sport'] },
        { weaponType: ['licence_exempt'] },
        PAPER_DECLARATION,
      ],
    },
    {
      id: 'hunting-licence',
      label: 'Permis de chasser',
      vaultTypes: ['hunting_licence'],
      when: [{ holder: ['hunter'] }],
    },
    {
      id: 'hunting-validation',
      label: 'Validation du permis',
      detail: 'Annuelle, temporaire, ou celle de l’année précédente',
      when: [{ holder: ['hunter'] }],
    },
    {
      id: 'sport-licence',
      label: 'Licence sportive',
      detail:
        'En cours de validité. Si la fédération couvre d’autres sports, ajoutez une attestation de pratique du tir, du ball-trap ou du biathlon',
      when: [{ holder: ['sport'] }],
    },
    {
      id: 'declaration-form',
      label: 'Formulaire de déclaration',
      detail: 'Cerfa 12650',
      url: declarationForm.url,
      when: [PAPER_DECLARATION],
    },
    { ...identityDocument, label: 'Copie de votre pièce d’identité', when: [PAPER_DECLARATION] },
    { ...collectorCard, when: [PAPER_DECLARATION] },
    { ...medicalCertificate, when: [{ holder: ['unlicensed'], weaponType: ['licence_exempt'] }] },
  ],
  steps: [
    {
      title: 'Obtenez d’abord un titre',
      detail:
        'Un permis de chasser, une licence de tir, de ball-trap ou de biathlon, ou une carte de collectionneur.',
      when: [PURCHASE_FORBIDDEN],
    },
    {
      title: 'Créez votre compte SIA',
      detail:
        'Il est exigé avant l’achat. Un collectionneur passe par le module « détenteurs sans titre ».',
      unless: [PAPER_DECLARATION, PURCHASE_FORBIDDEN],
    },
    {
      title: 'Passez par un professionnel',
      detail:
        'Achetez chez un armurier ou un courtier agréé. Si le vendeur est un particulier, un armurier doit assister à la vente.',
      unless: [PURCHASE_FORBIDDEN],
    },
    {
      title: 'Remettez-lui votre dossier',
      detail: 'L’armurier ou le courtier l’envoie à la préfecture de votre domicile.',
      when: [PAPER_DECLARATION],
    },
    { ...purchaseConfirmationStep, unless: [PAPER_DECLARATION, PURCHASE_FORBIDDEN] },
    {
      title: 'Rangez l’arme en sécurité',
      detail:
        'Dans un coffre, attachée, ou privée d’une pièce indispensable gardée à part. Les munitions restent séparées, hors d’accès. Une arme neutralisée n’est pas concernée.',
      unless: [PURCHASE_FORBIDDEN],
    },
  ],
  notices: [
    {
      text: 'Vous ne pouvez pas acheter cette arme sans permis de chasser, licence sportive ou carte de collectionneur.',
      when: [PURCHASE_FORBIDDEN],
    },
    eligibilityNotice,
    {
      text: 'Après des soins psychiatriques sans consentement, un certificat de psychiatre de moins d’un mois peut être demandé.',
      when: [{ holder: ['collector', 'unlicensed'] }],
      unless: [PURCHASE_FORBIDDEN],
    },
  ],
  forms: [declarationForm],
  onlineOptions: [{ ...siaOnlineOption, unless: [PAPER_DECLARATION, PURCHASE_FORBIDDEN] }],
  officeServices: ['digital_help'],
  omittedCases: 'Détention par un mineur, qui ne peut pas acheter d’arme de catégorie C.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2246',
    updatedOn: '2025-03-20',
  },
};
