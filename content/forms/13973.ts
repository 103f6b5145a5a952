import { CHECKED, type FormDefinition } from '@parvis/contract/forms/definition';
import {
  createAddressDetailFields,
  createAddressFields,
  createContactFields,
  createSignatureSection,
} from './person-fields';
import { moveToPage, placeChoice, placeStreet, placeText } from './placements';

const hasMailingAddress = { hasMailingAddress: [CHECKED] };

export const associationDeclaration: FormDefinition = {
  code: '13973',
  version: '04',
  title: 'Création d’une association',
  pageCount: 3,
  summaryFieldIds: ['title'],
  instructions:
    'Imprimez et signez la page 2. Joignez les statuts, le procès-verbal et la liste des dirigeants.',
  sections: [
    {
      id: 'association',
      title: 'L’association',
      description: 'Son titre, son objet, son siège et son site paraîtront au Journal officiel.',
      fields: [
        {
          id: 'title',
          type: 'text',
          label: 'Titre',
          hint: 'Celui des statuts, suivi du sigle s’il y en a un.',
          maxLength: 250,
        },
        {
          id: 'shortTitle',
          type: 'text',
          label: 'Titre court',
          hint: 'Pour le courrier : 38 caractères au plus.',
          maxLength: 38,
        },
        {
          id: 'purpose',
          type: 'paragraph',
          label: 'Objet',
          hint: 'N’y mettez aucune donnée personnelle.',
          maxLength: 1000,
        },
        { id: 'website', type: 'website', label: 'Site internet', isOptional: true },
      ],
    },
    {
      id: 'office',
      title: 'Son siège social',
      subject: { kind: 'person', prefix: 'office' },
      fields: [...createAddressFields('office'), ...createAddressDetailFields('office')],
    },
    {
      id: 'contact',
      title: 'Pour la joindre',
      description: 'Ces coordonnées ne sont pas publiées.',
      fields: [
        ...createContactFields('association'),
        {
          id: 'hasMailingAddress',
          type: 'checkbox',
          label: 'Le courrier arrive à une autre adresse que le siège',
        },
      ],
    },
    {
      id: 'mailing',
      title: 'Son adresse de gestion',
      subject: { kind: 'person', prefix: 'mailing' },
      when: hasMailingAddress,
      fields: [
        {
          id: 'mailing_sex',
          type: 'choice',
          label: 'Chez',
          options: { female: 'Madame', male: 'Monsieur' },
          isOptional: true,
        },
        { id: 'mailing_lastName', type: 'name', label: 'Nom', isOptional: true },
        { id: 'mailing_firstNames', type: 'name', label: 'Prénom', isOptional: true },
        ...createAddressFields('mailing'),
        ...createAddressDetailFields('mailing'),
      ],
    },
    {
      id: 'declarant',
      title: 'La déclaration',
      fields: [
        {
          id: 'assemblyDate',
          type: 'date',
          label: 'Date de l’assemblée constitutive',
          dateRange: 'past',
        },
        { id: 'declarantName', type: 'name', label: 'Nom et prénom du déclarant' },
        {
          id: 'declarantRole',
          type: 'text',
          label: 'Sa qualité',
          hint: 'Par exemple : présidente, trésorier.',
        },
      ],
    },
    createSignatureSection([]),
  ],
  placements: [
    placeText('title', [79.3, 412, 459, 62.4, 'Titre_Long[0]'], 4),
    placeText('purpose', [79.3, 250.5, 459, 140.3, 'Objet[0]'], 9),
    placeText('office_floor', [51, 195, 102, 12, 'Etage[0]']),
    placeText('office_building', [167.2, 195, 107.7, 12, 'Batiment[0]']),
    ...placeStreet('office_street', {
      number: [51, 171.6, 28.3, 12, 'Num_Voie[0]'],
      extension: [96, 171.6, 48, 12, 'Ext_Voie[0]'],
      type: [167.2, 171.6, 52, 12, 'Type_Voie[0]'],
      name: [240.9, 171.6, 297.6, 12, 'Nom_Voie[0]'],
    }),
    placeText('office_locality', [51, 147.6, 93.5, 12, 'Lieu_BP_Voie[0]']),
    placeText('office_postcode', [167.2, 147.6, 51, 12, 'CodePostal[0]']),
    placeText('office_city', [240.9, 147.6, 297.6, 12, 'Commune[0]']),
    // After the `http://` that the blank form prints.
    placeText('website', [158, 105.7, 380, 12, 'URL_Asso[0]']),
    ...moveToPage(1, [
      placeText('shortTitle', [174, 739.5, 374, 12, 'Titre_court[0]']),
      ...placeChoice('mailing_sex', {
        female: [76.5, 712.3, 7, 7, 'Civilité[0]'],
        male: [112.8, 712.3, 7, 7, 'Civilité[0]'],
      }),
      placeText('mailing_lastName', [207, 711, 199, 12, 'Nom[0]']),
      placeText('mailing_firstNames', [444.4, 711, 105.8, 12, 'Prenom[0]']),
      placeText('mailing_floor', [45.8, 682.5, 102, 12, 'Etage_Gestion[0]']),
      placeText('mailing_building', [162, 682.5, 107.7, 12, 'Batiment_Gestion[0]']),
      ...placeStreet('mailing_street', {
        number: [45.8, 658.4, 28.3, 12, 'Num_Voie_Gestion[0]'],
        extension: [90.8, 658.4, 48, 12, 'Ext_Voie_Gestion[0]'],
        type: [162, 658.4, 52, 12, 'Type_Voie_Gestion[0]'],
        name: [235.7, 658.4, 314.6, 12, 'Nom_Voie_Gestion[0]'],
      }),
      placeText('mailing_locality', [45.8, 634.8, 93.5, 12, 'Lieu_BP_Voie_Gestion[0]']),
      placeText('mailing_postcode', [162, 634.8, 51, 12, 'CodePostal_Gestion[0]']),
      placeText('mailing_city', [235.7, 634.8, 314.6, 12, 'Commune_Gestion[0]']),
      placeText('association_phone', [173.6, 599.3, 90, 12, 'Telephone_Gestion[0]']),
      placeText('association_email', [218.7, 568.3, 331.7, 12, 'Adresse_électronique[0]']),
      placeText('assemblyDate', [87, 446.8, 180, 12, 'Date_assemblee[0]']),
      placeText('signature_date', [154.9, 327.6, 128, 12, 'Date_declaration[0]']),
      placeText('signature_city', [306.6, 327.6, 232, 12, 'Lieu_declaration[0]']),
      // Two lines at the top of the signature's frame, which leave it room.
      placeText('declarantName', [326, 291, 213, 12, 'Nom_declarant[0]']),
      placeText('declarantRole', [326, 278, 213, 12, 'Nom_declarant[0]']),
    ]),
  ],
};
