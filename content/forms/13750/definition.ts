import {
  CHECKED,
  type FormDefinition,
  type FormField,
  type FormSection,
} from '@parvis/contract/forms/definition';
import {
  createAddressDetailFields,
  createAddressFields,
  createBirthCountryField,
  createBirthFields,
  createContactFields,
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

const isRegistered = { registration: ['french', 'foreign'] };

function createFullAddressFields(prefix: string): FormField[] {
  return [
    ...createAddressFields(prefix),
    ...createAddressDetailFields(prefix),
    ...createContactFields(prefix),
  ];
}

function createRentalSections(prefix: string, name: string, rentals: string[]): FormSection[] {
  const when = { rental: rentals };
  return [
    {
      id: prefix,
      title: `Le ${name}`,
      subject: { kind: 'person', prefix },
      when,
      fields: removeAutofill(createPartyFields(prefix)),
    },
    {
      id: `${prefix}Address`,
      title: `L’adresse du ${name}`,
      when,
      fields: removeAutofill(createFullAddressFields(prefix)),
    },
  ];
}

const requestSection: FormSection = {
  id: 'request',
  title: 'Votre demande',
  fields: [
    {
      id: 'request',
      type: 'choice',
      label: 'Vous demandez',
      options: {
        certificate: 'Une carte grise à votre nom',
        duplicate: 'Un duplicata',
        correction: 'Une correction',
        address: 'Un changement de domicile',
        civilStatus: 'Un changement d’état civil ou matrimonial',
        technical: 'Un changement des caractéristiques techniques',
      },
    },
    {
      id: 'rental',
      type: 'choice',
      label: 'Le véhicule est-il loué ?',
      options: {
        none: 'Non',
        longTerm: 'En location longue durée',
        shortTerm: 'En location courte durée',
        lease: 'En crédit-bail',
      },
      defaultValue: 'none',
    },
  ],
};

const vehicleSections: FormSection[] = [
  {
    id: 'vehicle',
    title: 'Le véhicule',
    description: 'Gardez la carte grise sous les yeux : tout y figure.',
    subject: vehicleSubject,
    fields: [
      {
        id: 'registration',
        type: 'choice',
        label: 'Il est immatriculé',
        options: { french: 'En France', foreign: 'À l’étranger', none: 'Pas encore' },
        defaultValue: 'french',
      },
      { ...plateField, when: { registration: ['french'] } },
      {
        id: 'foreignPlate',
        type: 'code',
        label: 'Immatriculation étrangère',
        maxLength: 15,
        when: { registration: ['foreign'] },
      },
      { ...firstRegistrationField, when: isRegistered },
      ...vinFields,
    ],
  },
  {
    id: 'model',
    title: 'Son modèle',
    fields: [
      ...modelFields,
      {
        id: 'farmNumber',
        type: 'code',
        label: 'Numéro d’exploitation agricole',
        maxLength: 20,
        isOptional: true,
      },
    ],
  },
  {
    id: 'details',
    title: 'Son achat et sa couleur',
    fields: [
      {
        id: 'purchaseDate',
        type: 'date',
        label: 'Date d’achat',
        dateRange: 'past',
        isOptional: true,
      },
      { ...certificateDateField, isOptional: true, when: isRegistered },
      { ...formulaNumberField, isOptional: true, when: { registration: ['french'] } },
      {
        id: 'color',
        type: 'choice',
        label: 'Couleur dominante',
        isOptional: true,
        options: {
          black: 'Noir',
          grey: 'Gris',
          white: 'Blanc',
          blue: 'Bleu',
          red: 'Rouge',
          green: 'Vert',
          beige: 'Beige',
          brown: 'Marron',
          orange: 'Orange',
          yellow: 'Jaune',
        },
      },
      {
        id: 'shade',
        type: 'choice',
        label: 'Nuance',
        options: { light: 'Clair', dark: 'Foncé' },
        isOptional: true,
      },
    ],
  },
];

const holderSections: FormSection[] = [
  {
    id: 'holder',
    title: 'Le titulaire',
    description: 'La personne dont le nom figurera sur la carte grise.',
    subject: { kind: 'person', prefix: 'holder' },
    fields: [
      ...createPartyFields('holder'),
      { id: 'hasCoHolder', type: 'checkbox', label: 'Le véhicule a plusieurs titulaires' },
    ],
  },
  {
    id: 'holderBirth',
    title: 'Sa naissance',
    when: isIndividual('holder'),
    fields: [
      ...createBirthFields('holder'),
      {
        id: 'holder_birthDepartment',
        type: 'department',
        label: 'Département de naissance',
        hint: 'Son numéro, pour une naissance en France.',
        isOptional: true,
      },
      createBirthCountryField('holder'),
    ],
  },
  { id: 'holderAddress', title: 'Son domicile', fields: createFullAddressFields('holder') },
  {
    id: 'coHolder',
    title: 'Le cotitulaire',
    when: { hasCoHolder: [CHECKED] },
    fields: [
      {
        id: 'holderCount',
        type: 'integer',
        label: 'Nombre total de titulaires',
        maxLength: 2,
        defaultValue: '2',
      },
      { id: 'coHolder_name', type: 'name', label: 'Nom de naissance et prénom, ou raison sociale' },
      { id: 'coHolder_usageName', type: 'name', label: 'Nom d’usage', isOptional: true },
      { id: 'coHolder_siret', type: 'siret', label: 'Numéro SIRET', isOptional: true },
    ],
  },
];

export const registrationRequest: FormDefinition = {
  code: '13750',
  version: '07',
  title: 'Demande de carte grise',
  pageCount: 1,
  summaryFieldIds: ['vehicle_plate', 'foreignPlate', 'vehicle_make'],
  instructions:
    'Imprimez et signez. Pour un véhicule loué, le loueur et le locataire datent et signent aussi leur cadre.',
  placements,
  sections: [
    requestSection,
    ...vehicleSections,
    ...holderSections,
    ...createRentalSections('lessor', 'loueur', ['longTerm', 'shortTerm', 'lease']),
    ...createRentalSections('lessee', 'locataire', ['longTerm', 'lease']),
    createSignatureSection([{ ...marketingOptOutField, when: isIndividual('holder') }]),
  ],
};
