import type { FormDefinition } from '@parvis/contract/forms/definition';
import {
  createInternationalAddressFields,
  createPartyFields,
  createSignatureSection,
  listNameFieldIds,
  marketingOptOutField,
} from './person-fields';
import { placeBoxes, placeCheckbox, placeDate, placeStreet, placeText } from './placements';
import { makeField, plateField, vehicleSubject, VIN_FIELD_IDS, vinFields } from './vehicle-fields';

export const registrationMandate: FormDefinition = {
  code: '13757',
  version: '03',
  title: 'Mandat d’immatriculation',
  pageCount: 1,
  summaryFieldIds: ['vehicle_plate', 'agent_name'],
  instructions: 'Imprimez, signez, puis remettez le mandat à la personne qui fait la démarche.',
  sections: [
    {
      id: 'principal',
      title: 'Qui donne le mandat',
      description: 'Le titulaire de la carte grise.',
      subject: { kind: 'person', prefix: 'principal' },
      fields: createPartyFields('principal', { asksSex: false }),
    },
    {
      id: 'principalAddress',
      title: 'Son adresse',
      fields: createInternationalAddressFields('principal'),
    },
    {
      id: 'agent',
      title: 'Qui fait la démarche',
      description: 'Un proche ou un professionnel.',
      fields: [
        { id: 'agent_name', type: 'name', label: 'Nom et prénom, ou raison sociale' },
        { id: 'agent_siret', type: 'siret', label: 'Numéro SIRET', isOptional: true },
        {
          id: 'operation',
          type: 'text',
          label: 'Démarche confiée',
          hint: 'Par exemple : changement de titulaire.',
        },
      ],
    },
    {
      id: 'vehicle',
      title: 'Le véhicule',
      subject: vehicleSubject,
      fields: [{ ...plateField, isOptional: true }, makeField, ...vinFields],
    },
    createSignatureSection([
      {
        id: 'knowsInsuranceDuty',
        type: 'checkbox',
        label: 'Je sais que le véhicule doit être assuré avant de circuler',
      },
      marketingOptOutField,
    ]),
  ],
  placements: [
    placeText(listNameFieldIds('principal'), [109, 676.6, 275, 12, 'txt_IdentitéMandant[0]']),
    placeBoxes('principal_siret', 14, [403, 676, 159, 12, 'num_SIRETMandant[0]']),
    ...placeStreet('principal_street', {
      number: [103, 629, 42.5, 12, 'num_VoieAdresse[0]'],
      extension: [150.5, 629, 42, 12, 'txt_ExtensionAdresse[0]'],
      type: [197, 629, 70.5, 12, 'txt_TypeVoieAdresse[0]'],
      name: [271.5, 629, 289, 12, 'txt_NomVoieAdresse[0]'],
    }),
    placeBoxes('principal_postcode', 5, [103.3, 584.4, 71, 12, 'num_CodePostalAdresse[0]']),
    placeText('principal_city', [183, 584.4, 184, 12, 'txt_CommuneAdresse[0]']),
    placeText('principal_country', [376.3, 584.4, 184.5, 12, 'txt_PaysAdresse[0]']),
    placeText('agent_name', [111.7, 539, 275, 12, 'txt_IdentitéMandataire[0]']),
    placeBoxes('agent_siret', 14, [403, 538.2, 159, 12, 'num_SIRETMandataire[0]']),
    placeText('operation', [107.3, 470.2, 341.5, 12, 'txt_NatureOpération[0]']),
    placeText('vehicle_make', [114, 413, 289, 12, 'txt_MarqueVéhicule[0]']),
    placeBoxes(VIN_FIELD_IDS, 17, [114, 365, 289.3, 12, 'txt_NumVinVéhicule[0]']),
    placeText('vehicle_plate', [235.7, 316, 226, 12, 'txt_MarqueImmatriculation[0]']),
    // The blank form has the names of its two checkboxes swapped.
    ...placeCheckbox('knowsInsuranceDuty', [
      35,
      295.7,
      7.8,
      7.8,
      'ckb_OppositionUtilisationDonnées[0]',
    ]),
    ...placeCheckbox('refusesMarketing', [349.9, 33, 9, 9, 'ckb_ConfirmationInformation[0]']),
    placeText('signature_city', [59.5, 216.5, 194, 12, 'txt_LieuDéclaration[0]']),
    placeDate(
      'signature_date',
      [282, 215, 28.4, 12, 'num_DateJourDéclaration[0]'],
      [316, 215, 28.4, 12, 'num_DateMoisDéclaration[0]'],
      [350, 215, 56.7, 12, 'num_DateAnnéeDéclaration[0]'],
    ),
  ],
};
