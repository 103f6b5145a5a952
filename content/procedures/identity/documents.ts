import type { RequiredDocument } from '@parvis/contract/procedures/schema';
import { isHosted } from '../shared';
import { isPassportRenewal } from './application';
import type { Application } from './application';
import { listTaxStamps } from './fees';
import { getPreApplicationUrl, lossDeclarationForm } from './links';
import { listIdentityProofs } from './proofs';

const photo: RequiredDocument = {
  id: 'photo',
  label: 'Photo d’identité',
  detail: 'De moins de 6 mois, faite en cabine agréée ou chez un photographe habilité',
};

const lossDeclaration: RequiredDocument = {
  id: 'loss-declaration',
  label: 'Déclaration de perte',
  detail: 'Cerfa 14011 rempli, imprimé et signé, ou à remplir sur place',
  url: lossDeclarationForm.url,
};

const theftDeclaration: RequiredDocument = {
  id: 'theft-declaration',
  label: 'Déclaration de vol',
  detail: 'Le récépissé de la police ou de la gendarmerie',
};

const nameChangeProof: RequiredDocument = {
  id: 'name-change-proof',
  label: 'Preuve du changement de nom ou de prénom',
  when: [{ renewalReason: ['name_change'] }],
};

const addressProof: RequiredDocument = {
  id: 'address-proof',
  label: 'Justificatif de domicile',
  detail:
    'De moins d’un an, à vos nom et prénom : facture d’énergie, d’eau ou de téléphone, assurance habitation. Pas d’avis d’imposition',
  unless: [isHosted],
};

const hostDocuments: RequiredDocument[] = [
  {
    id: 'host-attestation',
    label: 'Attestation d’hébergement',
    detail:
      'L’original, daté et signé par l’hébergeant. Il certifie une résidence stable ou de plus de 3 mois',
    when: [isHosted],
  },
  {
    id: 'host-identity',
    label: 'Pièce d’identité de l’hébergeant',
    detail: 'Une photocopie',
    when: [isHosted],
  },
  {
    id: 'host-address-proof',
    label: 'Justificatif de domicile de l’hébergeant',
    detail: 'L’original, de moins d’un an, à son nom. Pas d’avis d’imposition',
    when: [isHosted],
  },
];

const adultDocuments: RequiredDocument[] = [
  addressProof,
  ...hostDocuments,
  {
    id: 'usage-name-proof',
    label: 'Justificatif du nom d’usage',
    detail:
      'Il diffère pour le nom d’un époux et celui d’un parent : demandez à la mairie avant le rendez-vous',
    when: [{ usageName: ['yes'] }],
  },
];

const minorDocuments: RequiredDocument[] = [
  {
    id: 'representative-identity',
    label: 'Votre pièce d’identité',
    detail: 'Carte d’identité ou passeport du parent ou du tuteur qui dépose la demande',
    vaultTypes: ['id_card', 'passport'],
  },
  { ...addressProof, unless: [isHosted, { custody: ['main_residence'] }] },
  {
    ...addressProof,
    detail:
      'De moins d’un an, au nom du parent chez qui l’enfant vit, même si l’autre dépose la demande. Pas d’avis d’imposition',
    when: [{ custody: ['main_residence'] }],
  },
  ...hostDocuments,
  {
    id: 'other-parent-address-proof',
    label: 'Justificatif de domicile de l’autre parent',
    detail: 'De moins d’un an. Pas d’avis d’imposition',
    when: [{ custody: ['alternating_two_addresses'] }],
  },
  {
    id: 'alternating-residence-proof',
    label: 'Preuve de la résidence alternée',
    detail: 'Le jugement, ou la convention signée par les parents (divorce ou autre), en copie',
    when: [{ custody: ['alternating_two_addresses'] }],
  },
  {
    id: 'sole-authority-proof',
    label: 'Preuve de l’autorité parentale exclusive',
    detail: 'Tout document montrant que l’autre parent ne l’exerce pas',
    when: [{ custody: ['sole'] }],
  },
  {
    id: 'authority-delegation',
    label: 'Délégation de l’autorité parentale',
    detail: 'Par exemple, la décision du juge aux affaires familiales',
    when: [{ custody: ['guardian'] }],
  },
];

function createPreApplicationDocument(application: Application): RequiredDocument {
  return {
    id: 'pre-application',
    label: 'Numéro de pré-demande',
    detail: 'Ou son QR code. Sans pré-demande, vous remplirez un formulaire au guichet',
    url: getPreApplicationUrl(application),
  };
}

export function listDocuments(application: Application): RequiredDocument[] {
  return [
    ...(application.reason === 'lost' ? [lossDeclaration] : []),
    ...(application.reason === 'stolen' ? [theftDeclaration] : []),
    ...listIdentityProofs(application),
    ...(isPassportRenewal(application) ? [nameChangeProof] : []),
    photo,
    createPreApplicationDocument(application),
    ...listTaxStamps(application),
    ...(application.audience === 'adult' ? adultDocuments : minorDocuments),
  ];
}
