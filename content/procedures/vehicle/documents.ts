import type { RequiredDocument } from '@parvis/contract/procedures/schema';
import { isHosted } from '../shared';
import { HOSTING_STATEMENT_URL } from '../shared-links';
import { mandateForm, registrationForm, transferForm } from './forms';
import {
  isDelegated,
  isFiledByProfessional,
  isFromOutsideEu,
  isInspectionExempt,
} from './questions';

export const identityDocument: RequiredDocument = {
  id: 'identity',
  label: 'Pièce d’identité',
  detail:
    'En cours de validité : carte d’identité, passeport, permis de conduire ou carte de séjour.',
  vaultTypes: ['id_card', 'passport', 'driving_licence', 'residence_permit'],
};

export const addressProof: RequiredDocument = {
  id: 'address-proof',
  label: 'Justificatif de domicile',
  detail:
    'De moins de 6 mois, à vos nom et prénom : facture d’énergie, d’eau ou de téléphone, quittance de loyer, attestation d’assurance logement…',
  unless: [isHosted],
};

export const hostDocuments: RequiredDocument[] = [
  {
    id: 'hosting-statement',
    label: 'Attestation d’hébergement',
    detail: 'Signée par vous et par la personne qui vous héberge.',
    url: HOSTING_STATEMENT_URL,
    when: [isHosted],
  },
  {
    id: 'host-identity',
    label: 'Pièce d’identité de l’hébergeant',
    detail: 'Une copie suffit.',
    when: [isHosted],
  },
  {
    id: 'host-address-proof',
    label: 'Justificatif de domicile de l’hébergeant',
    detail: 'À son nom, de moins de 6 mois : facture d’énergie, d’eau ou de téléphone…',
    when: [isHosted],
  },
];

export const registrationApplication: RequiredDocument = {
  id: 'registration-application',
  label: 'Demande de carte grise',
  detail: 'Cerfa 13750, rempli.',
  url: registrationForm.url,
};

export const transferCertificate: RequiredDocument = {
  id: 'transfer-certificate',
  label: 'Certificat de cession',
  detail:
    'Cerfa 15776, signé par le vendeur, par vous et par chaque copropriétaire. Ajoutez la facture si le vendeur en a établi une.',
  url: transferForm.url,
};

export const mandate: RequiredDocument = {
  id: 'mandate',
  label: 'Mandat signé',
  detail: 'Cerfa 13757, à remettre à la personne qui fait la démarche pour vous.',
  url: mandateForm.url,
  when: [isDelegated],
};

export const inspectionReport: RequiredDocument = {
  id: 'inspection-report',
  label: 'Contrôle technique',
  detail:
    'Il doit avoir moins de 6 mois quand la carte grise est demandée. Si une contre-visite est prescrite, son délai de 2 mois ne doit pas être écoulé.',
  unless: [isInspectionExempt],
};

export const drivingLicence: RequiredDocument = {
  id: 'driving-licence',
  label: 'Permis de conduire',
  detail: 'De la catégorie du véhicule. Gardez-en une copie prête : elle peut vous être réclamée.',
  vaultTypes: ['driving_licence'],
};

export const attachedDrivingLicence: RequiredDocument = {
  ...drivingLicence,
  id: 'driving-licence-copy',
  detail: 'De la catégorie du véhicule. Une copie est demandée pour un véhicule neuf.',
};

export const insuranceCertificate: RequiredDocument = {
  id: 'insurance-certificate',
  label: 'Attestation d’assurance',
  detail:
    'Rien à joindre, mais la demande certifie sur l’honneur que vous l’avez pour ce véhicule.',
};

export const paymentCard: RequiredDocument = {
  id: 'payment-card',
  label: 'Carte bancaire',
  detail: 'Pour payer la carte grise en ligne.',
  unless: [isFiledByProfessional],
};

export const purchaseInvoice: RequiredDocument = {
  id: 'purchase-invoice',
  label: 'Facture du vendeur',
};

export const foreignRegistration: RequiredDocument = {
  id: 'foreign-registration',
  label: 'Carte grise étrangère',
  detail:
    'Sans mention particulière, ou un titre officiel de propriété. Si le pays d’origine l’a gardée : un document officiel qui le confirme, ou un certificat international pour automobiles valide.',
};

export const conformityProof: RequiredDocument = {
  id: 'conformity-proof',
  label: 'Justificatif de conformité',
  detail:
    'Certificat européen (COC) du constructeur ou attestation d’identification. Avec une carte grise européenne harmonisée : attestation de vérification des données techniques de la Dreal. Sinon : réception à titre isolé par la Dreal.',
};

export const taxClearance: RequiredDocument = {
  id: 'tax-clearance',
  label: 'Quitus fiscal',
  detail:
    'Pour un véhicule venu de l’Union européenne. Délivré par les impôts, il prouve que la TVA est en règle. Inutile pour une remorque, un véhicule agricole ou forestier, ou avec une dispense des impôts.',
};

export const customsCertificate: RequiredDocument = {
  id: 'customs-certificate',
  label: 'Certificat de dédouanement 846 A',
  detail: 'Remis par la douane une fois les droits et taxes payés, sauf dispense de sa part.',
  when: [isFromOutsideEu],
};
