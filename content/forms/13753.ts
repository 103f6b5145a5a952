import type { FormDefinition } from '@parvis/contract/forms/definition';
import {
  createAddressFields,
  createBirthFields,
  createPartyFields,
  createSignatureSection,
  isIndividual,
  listNameFieldIds,
  marketingOptOutField,
} from './person-fields';
import {
  placeBoxes,
  placeCheckbox,
  placeChoice,
  placeDate,
  placeStreet,
  placeText,
} from './placements';
import { makeField, modelField, plateField, vehicleSubject } from './vehicle-fields';

export const lossDeclaration: FormDefinition = {
  code: '13753',
  version: '04',
  title: 'Déclaration de perte ou de vol',
  pageCount: 1,
  summaryFieldIds: ['vehicle_plate', 'vehicle_make'],
  instructions:
    'Imprimez et signez. En cas de vol, présentez la déclaration à la police ou à la gendarmerie.',
  sections: [
    {
      id: 'declarant',
      title: 'Le déclarant',
      description: 'Le titulaire de la carte grise.',
      subject: { kind: 'person', prefix: 'declarant' },
      fields: [
        ...createPartyFields('declarant'),
        ...createBirthFields('declarant', isIndividual('declarant')),
      ],
    },
    { id: 'declarantAddress', title: 'Son adresse', fields: createAddressFields('declarant') },
    {
      id: 'vehicle',
      title: 'Le véhicule',
      description: 'Ces informations figurent aussi sur votre contrat d’assurance.',
      subject: vehicleSubject,
      fields: [plateField, makeField, modelField].map((field) => ({ ...field, hint: undefined })),
    },
    {
      id: 'event',
      title: 'La disparition',
      fields: [
        {
          id: 'event',
          type: 'choice',
          label: 'La carte grise a été',
          options: { loss: 'Perdue', theft: 'Volée' },
        },
        {
          id: 'eventDate',
          type: 'date',
          label: 'Date',
          hint: 'Ou le jour où vous l’avez constaté.',
          dateRange: 'past',
        },
        { id: 'eventPlace', type: 'text', label: 'Lieu' },
        { id: 'circumstances', type: 'paragraph', label: 'Circonstances', maxLength: 600 },
      ],
    },
    createSignatureSection([marketingOptOutField]),
  ],
  placements: [
    ...placeChoice('event', {
      loss: [259.8, 777.5, 11, 11, 'Groupe_de_boutons_radio[0]'],
      theft: [321, 777.5, 11, 11, 'Groupe_de_boutons_radio[0]'],
    }),
    ...placeChoice('declarant_kind', {
      individual: [226.8, 632, 7.8, 7.8, 'Groupe_de_boutons_radio[2]'],
      company: [439.8, 632, 7.8, 7.8, 'Groupe_de_boutons_radio[2]'],
    }),
    ...placeChoice('declarant_sex', {
      male: [287.8, 632, 7.8, 7.8, 'Groupe_de_boutons_radio[1]'],
      female: [316.2, 632, 7.8, 7.8, 'Groupe_de_boutons_radio[1]'],
    }),
    placeText(listNameFieldIds('declarant'), [89.2, 613, 297, 12, 'txtNoms[0]']),
    placeBoxes('declarant_siret', 14, [400.5, 613, 159, 12, 'numSIRET[0]']),
    placeDate(
      'declarant_birthDate',
      [59.2, 582, 22.7, 12, 'numJourNaissance[0]'],
      [85, 582, 22.7, 12, 'numMoisNaissance[0]'],
      [110.5, 582, 45.4, 12, 'numAnneeNaissance[0]'],
    ),
    placeText('declarant_birthCity', [168.2, 582, 391, 12, 'txtCommune[0]']),
    ...placeStreet('declarant_street', {
      number: [107.6, 550.6, 42.5, 12, 'numVoie[0]'],
      extension: [156, 550.6, 42.5, 12, 'txtExtension[0]'],
      type: [204.6, 550.6, 71, 12, 'txtTypeVoie[0]'],
      name: [281.2, 550.6, 278, 12, 'tktNomVoie[0]'],
    }),
    placeBoxes('declarant_postcode', 5, [107.8, 518.8, 71, 12, 'numCP[0]']),
    placeText('declarant_city', [191.3, 518.8, 368, 12, 'txtCommune[1]']),
    ...placeChoice('event', {
      loss: [180.1, 492.5, 7.8, 7.8, 'Groupe_de_boutons_radio[3]'],
      theft: [236.7, 492.5, 7.8, 7.8, 'Groupe_de_boutons_radio[3]'],
    }),
    placeText('vehicle_plate', [162, 415.9, 164, 12, 'txtImmatriculation[0]']),
    placeText('vehicle_make', [84.1, 390, 147, 12, 'txtMarque[0]']),
    placeText('vehicle_model', [368.7, 390, 187, 12, 'txtDenomination[0]']),
    placeText('eventDate', [53.7, 326, 119, 12, 'datDisparition[0]']),
    placeText('eventPlace', [208.9, 326, 346, 12, 'txtLieuDisporation[0]']),
    placeText('circumstances', [34.6, 244.5, 525, 59.5, 'txtCirconstances[0]'], 5),
    placeText('signature_city', [57.5, 164, 116, 12, 'txtFaitA[0]']),
    placeText('signature_date', [186.8, 164, 85, 12, 'datFaitLe[0]']),
    ...placeCheckbox('refusesMarketing', [530, 35.5, 11, 11, 'DonneesPersonnelles[0]']),
  ],
};
