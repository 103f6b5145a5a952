import type {
  FieldCondition,
  FormField,
  FormSection,
  TextFormField,
} from '@parvis/contract/forms/definition';

export function isIndividual(prefix: string): FieldCondition {
  return { [`${prefix}_kind`]: ['individual'] };
}

/** The ids of the values that make up a party's name, in the order that the forms ask for. */
export function listNameFieldIds(prefix: string): string[] {
  return ['lastName', 'usageName', 'firstNames', 'companyName'].map((key) => `${prefix}_${key}`);
}

/** For another person's details, where the phone's suggestions would be the resident's own. */
export function removeAutofill(fields: FormField[]): FormField[] {
  return fields.map((field) => ('autofill' in field ? { ...field, autofill: undefined } : field));
}

export function createNameFields(prefix: string, when?: FieldCondition): TextFormField[] {
  const common = { type: 'name', when } as const;
  return [
    { ...common, id: `${prefix}_lastName`, label: 'Nom de naissance', autofill: 'family-name' },
    { ...common, id: `${prefix}_usageName`, label: 'Nom d’usage', isOptional: true },
    { ...common, id: `${prefix}_firstNames`, label: 'Prénoms', autofill: 'given-name' },
  ];
}

/** An individual or a company. */
export function createPartyFields(prefix: string, { asksSex = true } = {}): FormField[] {
  const isCompany = { [`${prefix}_kind`]: ['company'] };
  const sexField: FormField = {
    id: `${prefix}_sex`,
    type: 'choice',
    label: 'Sexe',
    options: { female: 'Féminin', male: 'Masculin' },
    when: isIndividual(prefix),
  };
  return [
    {
      id: `${prefix}_kind`,
      type: 'choice',
      label: 'Statut',
      options: { individual: 'Particulier', company: 'Société' },
      defaultValue: 'individual',
    },
    ...createNameFields(prefix, isIndividual(prefix)),
    ...(asksSex ? [sexField] : []),
    {
      id: `${prefix}_companyName`,
      type: 'name',
      label: 'Raison sociale',
      autofill: 'organization',
      when: isCompany,
    },
    {
      id: `${prefix}_siret`,
      type: 'siret',
      label: 'Numéro SIRET',
      hint: 'Pour une société ou une entreprise individuelle.',
      isOptional: true,
    },
  ];
}

export function createBirthFields(prefix: string, when?: FieldCondition): TextFormField[] {
  return [
    {
      id: `${prefix}_birthDate`,
      type: 'date',
      label: 'Date de naissance',
      dateRange: 'past',
      when,
    },
    { id: `${prefix}_birthCity`, type: 'name', label: 'Commune de naissance', when },
  ];
}

export function createBirthCountryField(prefix: string): TextFormField {
  const id = `${prefix}_birthCountry`;
  return { id, type: 'name', label: 'Pays de naissance', defaultValue: 'France' };
}

export function createAddressFields(prefix: string): TextFormField[] {
  return [
    {
      id: `${prefix}_street`,
      type: 'name',
      label: 'Numéro et voie',
      hint: 'Par exemple : 12 bis rue des Lilas.',
      autofill: 'street-address',
    },
    { id: `${prefix}_postcode`, type: 'postcode', label: 'Code postal', autofill: 'postal-code' },
    { id: `${prefix}_city`, type: 'name', label: 'Commune', autofill: 'postal-address-locality' },
  ];
}

export function createAddressDetailFields(prefix: string): TextFormField[] {
  const common = { type: 'text', isOptional: true, maxLength: 38 } as const;
  return [
    {
      ...common,
      id: `${prefix}_floor`,
      label: 'Étage, escalier, appartement',
      autofill: 'postal-address-extended',
    },
    { ...common, id: `${prefix}_building`, label: 'Immeuble, résidence' },
    { ...common, id: `${prefix}_locality`, label: 'Lieu-dit ou boîte postale' },
  ];
}

/** For a form that has a line for the country. */
export function createInternationalAddressFields(prefix: string): TextFormField[] {
  const countryFieldId = `${prefix}_country`;
  return [
    {
      id: countryFieldId,
      type: 'name',
      label: 'Pays',
      autofill: 'country',
      defaultValue: 'France',
    },
    ...createAddressFields(prefix).map((field) =>
      field.type === 'postcode' ? { ...field, countryFieldId } : field,
    ),
  ];
}

export function createContactFields(prefix: string): TextFormField[] {
  return [
    { id: `${prefix}_phone`, type: 'phone', label: 'Téléphone', autofill: 'tel', isOptional: true },
    {
      id: `${prefix}_email`,
      type: 'email',
      label: 'Adresse e-mail',
      autofill: 'email',
      isOptional: true,
    },
  ];
}

export const marketingOptOutField: FormField = {
  id: 'refusesMarketing',
  type: 'checkbox',
  label: 'Je refuse que mes données servent à la prospection commerciale',
};

const signatureCityField: FormField = {
  id: 'signature_city',
  type: 'name',
  label: 'Lieu de signature',
  maxLength: 45,
  isOptional: true,
};

export const signatureDateField: FormField = {
  id: 'signature_date',
  type: 'date',
  label: 'Date de signature',
  isOptional: true,
};

export function createSignatureSection(otherFields: FormField[]): FormSection {
  return {
    id: 'signature',
    title: 'La signature',
    description: 'Vous signerez à la main. Le lieu et la date peuvent aussi attendre ce moment.',
    fields: [signatureCityField, signatureDateField, ...otherFields],
  };
}
