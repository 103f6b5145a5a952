import type { FormDefinition } from '@parvis/contract/forms/definition';
import {
  createAddressFields,
  createBirthFields,
  createPartyFields,
  createSignatureSection,
  isIndividual,
  marketingOptOutField,
  removeAutofill,
} from '../person-fields';
import {
  certificateDateField,
  firstRegistrationField,
  formulaNumberField,
  modelFields,
  plateField,
  vehicleSubject,
  vinFields,
} from '../vehicle-fields';
import { placements } from './placements';

const isForDestruction = { purpose: ['destruction'] };
const isBuyerKnown = { buyerEntry: ['now'] };

export const transferCertificate: FormDefinition = {
  code: '15776',
  version: '02',
  title: 'Certificat de cession',
  pageCount: 2,
  summaryFieldIds: ['vehicle_plate', 'vehicle_make'],
  instructions:
    'Imprimez les deux exemplaires sur deux feuilles. Le vendeur et l’acheteur signent les deux, et en gardent un chacun.',
  placements,
  sections: [
    {
      id: 'vehicle',
      title: 'Le véhicule',
      description: 'Gardez la carte grise sous les yeux : tout y figure.',
      subject: vehicleSubject,
      fields: [plateField, firstRegistrationField, ...vinFields],
    },
    {
      id: 'model',
      title: 'Son modèle',
      fields: [
        ...modelFields,
        { id: 'mileage', type: 'integer', label: 'Kilométrage au compteur' },
      ],
    },
    {
      id: 'certificate',
      title: 'Sa carte grise',
      fields: [
        {
          id: 'certificate',
          type: 'choice',
          label: 'Remettez-vous la carte grise ?',
          options: {
            current: 'Oui, au format AB-123-CD',
            former: 'Oui, à l’ancien format 123 AB 45',
            missing: 'Non, je ne l’ai pas',
          },
        },
        { ...formulaNumberField, when: { certificate: ['current'] } },
        { ...certificateDateField, when: { certificate: ['former'] } },
        {
          id: 'missingCertificateReason',
          type: 'text',
          label: 'Motif de son absence',
          maxLength: 120,
          when: { certificate: ['missing'] },
        },
      ],
    },
    {
      id: 'seller',
      title: 'Le vendeur',
      description: 'L’ancien propriétaire, tel qu’il figure sur la carte grise.',
      subject: { kind: 'person', prefix: 'seller' },
      fields: createPartyFields('seller'),
    },
    { id: 'sellerAddress', title: 'L’adresse du vendeur', fields: createAddressFields('seller') },
    {
      id: 'transfer',
      title: 'La cession',
      fields: [
        {
          id: 'purpose',
          type: 'choice',
          label: 'Le véhicule est',
          options: { transfer: 'Vendu ou donné', destruction: 'Cédé pour destruction' },
          defaultValue: 'transfer',
        },
        {
          id: 'isScrapCentreApproved',
          type: 'checkbox',
          label: 'Il est cédé à un centre de véhicules hors d’usage (VHU)',
          when: isForDestruction,
        },
        {
          id: 'scrapCentreNumber',
          type: 'code',
          label: 'Numéro d’agrément du centre',
          hint: 'Obligatoire pour une voiture, une camionnette ou un cyclomoteur à trois roues.',
          maxLength: 20,
          isOptional: true,
          when: isForDestruction,
        },
        { id: 'transferDate', type: 'date', label: 'Date de la cession', isOptional: true },
        {
          id: 'transferTime',
          type: 'time',
          label: 'Heure de la cession',
          hint: 'Si vous ne les connaissez pas encore, écrivez la date et l’heure à la remise des clés.',
          isOptional: true,
        },
        {
          id: 'hasGivenStatusCertificate',
          type: 'checkbox',
          label: 'Je remets un certificat de non-gage de moins de 15 jours',
        },
        {
          id: 'isUnmodified',
          type: 'checkbox',
          label: 'Le véhicule n’a pas subi de transformation notable',
        },
        {
          id: 'buyerEntry',
          type: 'choice',
          label: 'La partie de l’acheteur',
          options: { now: 'Je la remplis maintenant', byHand: 'Il la remplira à la main' },
          defaultValue: 'now',
        },
      ],
    },
    {
      id: 'buyer',
      title: 'L’acheteur',
      description: 'Le nouveau propriétaire, tel qu’il figure sur sa pièce d’identité.',
      subject: { kind: 'person', prefix: 'buyer' },
      when: isBuyerKnown,
      fields: removeAutofill([
        ...createPartyFields('buyer'),
        ...createBirthFields('buyer', isIndividual('buyer')),
      ]),
    },
    {
      id: 'buyerAddress',
      title: 'L’adresse de l’acheteur',
      when: isBuyerKnown,
      fields: removeAutofill(createAddressFields('buyer')),
    },
    createSignatureSection([
      {
        id: 'buyerConfirmsPurchase',
        type: 'checkbox',
        label: 'L’acheteur acquiert le véhicule à la date et à l’heure indiquées',
        when: isBuyerKnown,
      },
      {
        id: 'buyerKnowsStatus',
        type: 'checkbox',
        label: 'L’acheteur connaît la situation administrative du véhicule',
        when: isBuyerKnown,
      },
      marketingOptOutField,
    ]),
  ],
};
