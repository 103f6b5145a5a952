import type { FormDefinition } from '@parvis/contract/forms/definition';
import {
  createBirthCountryField,
  createBirthFields,
  createContactFields,
  createInternationalAddressFields,
  createNameFields,
  signatureDateField,
} from './person-fields';
import {
  createBoxGroup,
  placeBoxes,
  placeBoxGroups,
  placeChoice,
  placeStreet,
  placeText,
} from './placements';

const PHONE_PDF_FIELD = 'txt_TelephoneParent[0]';

export const minorExitAuthorisation: FormDefinition = {
  code: '15646',
  version: '01',
  title: 'Autorisation de sortie du territoire',
  pageCount: 1,
  summaryFieldIds: ['child_firstNames', 'child_lastName'],
  instructions:
    'Imprimez et signez. L’enfant voyage avec l’original et une photocopie de votre pièce d’identité.',
  sections: [
    {
      id: 'child',
      title: 'L’enfant qui voyage',
      fields: [
        { id: 'child_lastName', type: 'name', label: 'Nom de naissance' },
        { id: 'child_firstNames', type: 'name', label: 'Prénoms' },
        {
          id: 'child_birthDate',
          type: 'date',
          label: 'Date de naissance',
          dateRange: 'minorBirth',
        },
        { id: 'child_birthCity', type: 'name', label: 'Lieu de naissance' },
        createBirthCountryField('child'),
      ],
    },
    {
      id: 'parent',
      title: 'Le parent qui signe',
      description: 'Une seule personne titulaire de l’autorité parentale suffit.',
      subject: { kind: 'person', prefix: 'parent' },
      fields: [
        {
          id: 'relation',
          type: 'choice',
          label: 'Lien avec l’enfant',
          options: { mother: 'Mère', father: 'Père', other: 'Autre' },
        },
        {
          id: 'otherRelation',
          type: 'text',
          label: 'Précisez ce lien',
          when: { relation: ['other'] },
        },
        ...createNameFields('parent'),
      ],
    },
    {
      id: 'parentBirth',
      title: 'Sa naissance',
      fields: [
        ...createBirthFields('parent'),
        createBirthCountryField('parent'),
        { id: 'parent_nationality', type: 'name', label: 'Nationalité' },
      ],
    },
    {
      id: 'parentAddress',
      title: 'Ses coordonnées',
      fields: [...createInternationalAddressFields('parent'), ...createContactFields('parent')],
    },
    {
      id: 'document',
      title: 'Sa pièce d’identité',
      description: 'Celle dont l’enfant emportera la photocopie.',
      fields: [
        {
          id: 'documentType',
          type: 'choice',
          label: 'Type de pièce',
          options: { identityCard: 'Carte d’identité', passport: 'Passeport', other: 'Autre' },
        },
        {
          id: 'otherDocumentType',
          type: 'text',
          label: 'Précisez la pièce',
          when: { documentType: ['other'] },
        },
        { id: 'documentDate', type: 'date', label: 'Date de délivrance', dateRange: 'past' },
        {
          id: 'documentAuthority',
          type: 'text',
          label: 'Délivrée par',
          hint: 'Par exemple : préfecture de l’Isère.',
        },
      ],
    },
    {
      id: 'validity',
      title: 'La durée',
      fields: [
        signatureDateField,
        {
          id: 'validUntil',
          type: 'date',
          label: 'Valable jusqu’au',
          hint: 'Un an au plus après la signature.',
          dateRange: 'yearFromSignature',
        },
      ],
    },
  ],
  placements: [
    placeText('child_lastName', [251.3, 695.5, 278, 12, 'txt_NomMineur[0]']),
    placeText('child_firstNames', [119.8, 681.3, 409, 12, 'txt_PenomMineur[0]']),
    placeBoxes('child_birthDate', 8, [107.6, 664.7, 113.4, 12, 'txt_DateNaissanceMineur[0]']),
    placeText('child_birthCity', [329.3, 664.8, 200, 12, 'txt_LieuNaissanceMineur[0]']),
    placeText('child_birthCountry', [157, 650.4, 372, 12, 'txt_PaysNaissanceMineur[0]']),
    placeText('parent_lastName', [251.3, 604.2, 278, 12, 'txt_NomParent[0]']),
    placeText('parent_usageName', [230.9, 589.3, 298, 12, 'txt_NomUsageParent[0]']),
    placeText('parent_firstNames', [119.8, 575, 409, 12, 'txt_PenomParent[0]']),
    placeBoxes('parent_birthDate', 8, [107.6, 558.4, 113.4, 12, 'txt_DateNaissanceParent[0]']),
    placeText('parent_birthCity', [329.3, 558.4, 200, 12, 'txt_LieuNaissanceParent[0]']),
    placeText('parent_birthCountry', [157, 543.8, 124, 12, 'txt_PaysNaissanceParent[0]']),
    placeText('parent_nationality', [350.4, 543.8, 179, 12, 'txt_NationaliteParent[0]']),
    ...placeChoice('relation', {
      father: [63, 512.3, 8.4, 8.4, 'grp_rdb_Qualite[0]'],
      mother: [120.7, 512.3, 8.4, 8.4, 'grp_rdb_Qualite[0]'],
      other: [181.6, 512.3, 8.4, 8.4, 'grp_rdb_Qualite[0]'],
    }),
    placeText('otherRelation', [282.2, 510.8, 247, 12, 'txt_AutreQualiteParent[0]']),
    ...placeStreet('parent_street', {
      number: [111, 493.2, 37, 12, 'txt_NumAdresseParent[0]'],
      extension: [154.3, 493.2, 35, 12, 'txt_ExtensionAdresseParent[0]'],
      type: [194.7, 493.2, 93, 12, 'list_TypeVoieAdresseParent[0]'],
      name: [294.5, 493.2, 235, 12, 'txt_NomVoieAdresseParent[0]'],
    }),
    placeBoxes('parent_postcode', 5, [127, 468.3, 71, 12, 'txt_CodePostalAdresseParent[0]']),
    placeText('parent_city', [272.5, 468.3, 257, 12, 'txt_CommuneAdresseParent[0]']),
    placeText('parent_country', [93.4, 453.8, 436, 12, 'txt_PaysAdresseParent[0]']),
    placeBoxGroups('parent_phone', [
      createBoxGroup(2, [191, 437.3, 24.5, 12, PHONE_PDF_FIELD]),
      createBoxGroup(2, [219.4, 437.3, 24.5, 12, PHONE_PDF_FIELD]),
      createBoxGroup(2, [247.7, 437.3, 24.5, 12, PHONE_PDF_FIELD]),
      createBoxGroup(2, [276, 437.3, 24.5, 12, PHONE_PDF_FIELD]),
      createBoxGroup(2, [304.4, 437.3, 24.5, 12, PHONE_PDF_FIELD]),
    ]),
    placeText('parent_email', [180.7, 423.8, 348, 12, 'txt_CourrielParent[0]']),
    placeBoxes('validUntil', 8, [284.8, 374.8, 113.4, 12, 'txt_DateDureeAutorisation[0]']),
    placeBoxes('signature_date', 8, [96.6, 282.3, 113.4, 12, 'txt_DateSignatureAutorisation[0]']),
    ...placeChoice('documentType', {
      identityCard: [237.2, 204.8, 8.4, 8.4, 'grp_rdb_TypeDocument[0]'],
      passport: [389.5, 204.8, 8.4, 8.4, 'grp_rdb_TypeDocument[0]'],
      other: [469.4, 204.8, 8.4, 8.4, 'grp_rdb_TypeDocument[0]'],
    }),
    placeText('otherDocumentType', [112.3, 188.3, 406, 12, 'txt_AutreTypeDocument[0]']),
    placeBoxes('documentDate', 8, [127.8, 168.7, 113.4, 12, 'txt_DateDelivranceDocument[0]']),
    placeText('documentAuthority', [198.8, 154.2, 330, 12, 'txt_AutoriteDelivranceDocument[0]']),
  ],
};
