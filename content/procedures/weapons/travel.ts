import type { Condition, Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion } from '../shared';
import { identityDocument, siaAccount, siaOnlineOption } from './common';

const PAPER_APPLICATION: Condition = { siaAccount: ['no'] };

export const europeanFirearmsPass: Procedure = {
  id: 'european-firearms-pass',
  category: 'weapons',
  title: 'Carte européenne d’armes à feu',
  summary:
    'Elle permet d’emporter dans l’Union européenne une arme détenue légalement, pour la chasse, le tir sportif ou une reconstitution historique.',
  icon: 'public',
  keywords: [
    'CEAF',
    'voyager avec une arme',
    'chasse à l’étranger',
    'Europe',
    'SIA',
    'firearms pass',
  ],
  channel: 'online_or_counter',
  highlights: ['En ligne', 'Ou en préfecture'],
  fees: [{ amountEur: 0, detail: 'La carte est gratuite.' }],
  questions: [
    createYesNoQuestion(
      {
        id: 'siaAccount',
        label: 'Avez-vous un compte SIA ?',
        help: 'C’est l’espace en ligne du système d’information sur les armes.',
      },
      { yes: 'Compte SIA', no: 'Sans compte SIA' },
    ),
    {
      id: 'weaponCategory',
      label: 'Quelles armes inscrire sur la carte ?',
      when: [PAPER_APPLICATION],
      options: [
        { id: 'b', label: 'Catégorie B ou A1 3 bis', summary: 'Catégorie B ou A1' },
        { id: 'c', label: 'Catégorie C', summary: 'Catégorie C' },
        { id: 'both', label: 'Les deux', summary: 'Plusieurs catégories' },
      ],
    },
  ],
  requiredDocs: [
    { ...siaAccount, unless: [PAPER_APPLICATION] },
    // The official text gives no version for cerfa 10832, so it cannot be listed in `forms`.
    {
      id: 'application-form',
      label: 'Formulaire de demande',
      detail: 'Cerfa 10832',
      url: 'https://www.formulaires.service-public.gouv.fr/gf/cerfa_10832.do',
      when: [PAPER_APPLICATION],
    },
    {
      ...identityDocument,
      label: 'Copie de votre pièce d’identité',
      detail: 'En cours de validité : carte d’identité, passeport ou titre de séjour',
      when: [PAPER_APPLICATION],
    },
    {
      id: 'address-proof',
      label: 'Copie d’un justificatif de domicile',
      detail: 'Bail, facture récente d’énergie ou de téléphone, attestation d’assurance',
      when: [PAPER_APPLICATION],
    },
    { id: 'photos', label: '2 photos d’identité', detail: 'Récentes', when: [PAPER_APPLICATION] },
    {
      id: 'authorisations',
      label: 'Copie des autorisations de détention',
      detail: 'Pour les armes de catégorie B ou A1 3 bis',
      when: [PAPER_APPLICATION],
      unless: [{ weaponCategory: ['c'] }],
    },
    {
      id: 'declaration-receipts',
      label: 'Copie des récépissés de déclaration',
      detail: 'Pour les armes de catégorie C',
      when: [PAPER_APPLICATION],
      unless: [{ weaponCategory: ['b'] }],
    },
  ],
  steps: [
    {
      title: 'Éditez la carte dans le SIA',
      detail: 'Vous la créez vous-même depuis votre compte. Chaque édition annule la précédente.',
      unless: [PAPER_APPLICATION],
    },
    {
      title: 'Adressez le dossier à la préfecture',
      detail: 'Celle de votre domicile. Une seule carte est délivrée par personne.',
      when: [PAPER_APPLICATION],
    },
    {
      title: 'Voyagez avec la carte et un justificatif',
      detail:
        'Une invitation ou une inscription doit prouver le but du voyage. Présentez les deux à chaque contrôle.',
    },
    {
      title: 'Renouvelez-la à son échéance',
      detail:
        'Elle vaut 5 ans ou, avec une arme de catégorie B, jusqu’à la fin de son autorisation. La démarche est la même.',
    },
  ],
  notices: [
    {
      text: 'Si vous voyagez pour un autre motif, ou si le pays interdit votre arme ou la soumet à autorisation, demandez son accord avant de partir.',
    },
  ],
  forms: [],
  onlineOptions: [{ ...siaOnlineOption, unless: [PAPER_APPLICATION] }],
  officeServices: ['prefecture', 'digital_help'],
  omittedCases:
    'Perte de la carte, perte ou vol d’une arme inscrite, résident d’un autre pays européen venant en France.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F2273',
    updatedOn: '2026-02-03',
  },
};
