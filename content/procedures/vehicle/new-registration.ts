import type { Condition, Procedure } from '@parvis/contract/procedures/schema';
import { createYesNoQuestion, housingQuestion } from '../shared';
import { trackingLink } from '../shared-links';
import {
  addressProof,
  attachedDrivingLicence,
  conformityProof,
  customsCertificate,
  hostDocuments,
  identityDocument,
  insuranceCertificate,
  mandate,
  paymentCard,
  purchaseInvoice,
  taxClearance,
} from './documents';
import { registrationFee } from './fees';
import { mandateForm, newVehicleForm } from './forms';
import { costSimulatorLink, firstRegistrationLink, professionalDirectoryLink } from './links';
import { noCounterNotice } from './notices';
import {
  filerQuestion,
  isFiledByProfessional,
  isFromEu,
  isImported,
  originQuestion,
} from './questions';
import {
  customsStep,
  deliveryStep,
  onlineApplicationStep,
  professionalStep,
  provisionalCertificateStep,
  taxClearanceStep,
} from './steps';

const manufacturerFormQuestion = createYesNoQuestion(
  {
    id: 'manufacturerForm',
    label: 'Avez-vous le formulaire « 3 en 1 » du constructeur ?',
    help: 'C’est le Cerfa 13749, remis avec le véhicule.',
    unless: [isImported],
  },
  { yes: 'Avec le « 3 en 1 »', no: 'Sans le « 3 en 1 »' },
);

const coOwnersQuestion = createYesNoQuestion(
  { id: 'coOwners', label: 'Le véhicule a-t-il plusieurs propriétaires ?' },
  { yes: 'Plusieurs propriétaires', no: 'Un seul propriétaire' },
);

const lacksManufacturerForm: Condition = { manufacturerForm: ['no'] };

export const newRegistration: Procedure = {
  id: 'vehicle-registration-new',
  category: 'vehicle',
  title: 'Carte grise d’un véhicule neuf',
  summary: 'Faites immatriculer un véhicule neuf, si le vendeur ne s’en charge pas pour vous.',
  icon: 'car-rental',
  keywords: [
    'certificat d’immatriculation',
    'première immatriculation',
    'voiture neuve',
    'moto neuve',
    'concessionnaire',
    'achat',
    'ANTS',
    'new car',
    'car registration',
  ],
  channel: 'online',
  highlights: ['En ligne', 'Sous 1 mois'],
  timing:
    'Vous avez 1 mois après l’achat. Au-delà, l’amende est en général de 135 € et peut atteindre 750 €.',
  fees: [registrationFee],
  questions: [
    originQuestion,
    manufacturerFormQuestion,
    coOwnersQuestion,
    housingQuestion,
    filerQuestion,
  ],
  requiredDocs: [
    {
      id: 'manufacturer-form',
      label: 'Formulaire « 3 en 1 »',
      detail:
        'Cerfa 13749 remis par le constructeur. Il réunit la demande, le certificat de conformité et le certificat de vente.',
      unless: [isImported, lacksManufacturerForm],
    },
    {
      id: 'new-vehicle-application',
      label: 'Demande de carte grise',
      detail: 'Cerfa 13749, que vous pouvez aussi imprimer pendant la démarche en ligne.',
      url: newVehicleForm.url,
      when: [lacksManufacturerForm],
    },
    { ...purchaseInvoice, when: [isImported, lacksManufacturerForm] },
    { ...conformityProof, when: [isImported, lacksManufacturerForm] },
    { ...taxClearance, when: [isFromEu] },
    customsCertificate,
    identityDocument,
    {
      id: 'co-owner-identity',
      label: 'Pièce d’identité de chaque copropriétaire',
      detail:
        'Le justificatif de domicile et le permis sont ceux du titulaire principal, dont l’adresse figurera sur la carte grise.',
      when: [{ coOwners: ['yes'] }],
    },
    addressProof,
    ...hostDocuments,
    attachedDrivingLicence,
    insuranceCertificate,
    mandate,
    paymentCard,
  ],
  steps: [
    {
      title: 'Voyez d’abord avec le vendeur',
      detail:
        'Le professionnel qui vous vend le véhicule peut le plus souvent demander la carte grise pour vous.',
      unless: [isImported],
    },
    { ...taxClearanceStep, when: [isFromEu] },
    customsStep,
    onlineApplicationStep,
    professionalStep,
    provisionalCertificateStep,
    deliveryStep,
  ],
  notices: [noCounterNotice],
  forms: [{ ...newVehicleForm, unless: [isImported, { manufacturerForm: ['yes'] }] }, mandateForm],
  onlineOptions: [
    { ...firstRegistrationLink, unless: [isFiledByProfessional] },
    professionalDirectoryLink,
    costSimulatorLink,
    trackingLink,
  ],
  officeServices: ['digital_help'],
  omittedCases:
    'Véhicule incomplet ou transformé, véhicule d’une société ou d’une association. Domicile à l’hôtel, au camping ou sur un bateau, absence de domicile stable.',
  source: {
    url: 'https://www.service-public.gouv.fr/particuliers/vosdroits/F10293',
    updatedOn: '2026-02-25',
  },
};
