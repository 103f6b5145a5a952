import type { Placement } from '@parvis/contract/forms/definition';
import {
  placeBoxes,
  placeCheckbox,
  placeChoice,
  placeDate,
  placeStreet,
  placeText,
} from '../placements';
import { VIN_FIELD_IDS } from '../vehicle-fields';

/** The bottom edge of each line of a party's frame, whose columns are the same in all three. */
interface PartyLines {
  kind: number;
  siret: number;
  floor: number;
  street: number;
  locality: number;
  city: number;
}

function placeParty(prefix: string, lines: PartyLines): Placement[] {
  return [
    ...placeChoice(`${prefix}_kind`, {
      individual: [207.1, lines.kind, 7.6, 7.6],
      company: [365.6, lines.kind, 7.6, 7.6],
    }),
    ...placeChoice(`${prefix}_sex`, {
      male: [260.5, lines.kind, 7.6, 7.6],
      female: [284.4, lines.kind, 7.6, 7.6],
    }),
    placeBoxes(`${prefix}_siret`, 14, [prefix === 'holder' ? 402 : 403.6, lines.siret, 159, 11]),
    placeText(`${prefix}_floor`, [83.5, lines.floor, 237, 9]),
    placeText(`${prefix}_building`, [325.8, lines.floor, 235, 9]),
    ...placeStreet(`${prefix}_street`, {
      number: [84, lines.street, 43, 7.5],
      extension: [132.6, lines.street, 50, 7.5],
      type: [189, lines.street, 77, 7.5],
      name: [272.6, lines.street, 288, 7.5],
    }),
    placeText(`${prefix}_locality`, [83.5, lines.locality, 259, 7.5]),
    placeText(`${prefix}_phone`, [347.5, lines.locality, 213, 7.5]),
    placeBoxes(`${prefix}_postcode`, 5, [83.5, lines.city, 57, 7.5]),
    placeText(`${prefix}_city`, [149.2, lines.city, 194, 7.5]),
    placeText(`${prefix}_email`, [347.5, lines.city, 213, 7.5]),
  ];
}

function listBirthNameFieldIds(prefix: string): string[] {
  return [`${prefix}_lastName`, `${prefix}_firstNames`, `${prefix}_companyName`];
}

const vehiclePlacements: Placement[] = [
  placeText(['vehicle_plate', 'foreignPlate'], [34.3, 703.5, 113.5, 14]),
  placeDate(
    'purchaseDate',
    [165, 703.5, 28.4, 12],
    [196.3, 703.5, 28.4, 12],
    [227.7, 703.5, 57, 12],
  ),
  placeDate(
    'vehicle_certificateDate',
    [303, 703.5, 28.4, 12],
    [334.3, 703.5, 28.4, 12],
    [365.6, 703.5, 57, 12],
  ),
  placeDate(
    'vehicle_firstRegistrationDate',
    [441, 703.5, 28.4, 12],
    [472.3, 703.5, 28.4, 12],
    [503.6, 703.5, 57, 12],
  ),
  placeText('vehicle_formulaNumber', [34.3, 673, 156, 12]),
  placeText('vehicle_make', [34, 651.8, 175, 12]),
  placeText('vehicle_model', [222.4, 651.8, 96, 12]),
  placeText('vehicle_variant', [34, 630.5, 284, 12]),
  placeText(VIN_FIELD_IDS, [33.6, 609, 175, 12]),
  placeText('vehicle_category', [222.2, 609, 95, 12]),
  placeText('farmNumber', [34, 587.6, 175, 12]),
  ...placeChoice('shade', { light: [373.9, 619.7, 6, 6], dark: [373.9, 595.3, 6, 6] }),
  ...placeChoice('color', {
    black: [420.7, 629, 7, 7],
    brown: [420.7, 615.5, 7, 7],
    red: [420.7, 602, 7, 7],
    orange: [420.7, 588.4, 7, 7],
    yellow: [466.4, 629, 7, 7],
    green: [466.4, 615.5, 7, 7],
    blue: [466.4, 602, 7, 7],
    beige: [466.4, 588.4, 7, 7],
    grey: [509.6, 629, 7, 7],
    white: [509.6, 615.5, 7, 7],
  }),
  ...placeChoice('rental', {
    longTerm: [307, 566.6, 7.8, 7.8],
    shortTerm: [407.6, 566.6, 7.8, 7.8],
    lease: [507, 566.6, 7.8, 7.8],
  }),
];

const holderPlacements: Placement[] = [
  ...placeParty('holder', {
    kind: 537.5,
    siret: 538.4,
    floor: 484.4,
    street: 469.4,
    locality: 454.2,
    city: 438.2,
  }),
  placeText(listBirthNameFieldIds('holder'), [75.2, 522, 309, 12]),
  placeText('holder_usageName', [390.5, 522, 170, 10]),
  placeDate(
    'holder_birthDate',
    [56.4, 502.8, 22.7, 11],
    [82, 502.8, 22.7, 11],
    [107.7, 502.8, 45.4, 11],
  ),
  placeText('holder_birthCity', [171.6, 502.8, 198, 10]),
  placeBoxes('holder_birthDepartment', 3, [378.6, 502.8, 34, 10]),
  placeText('holder_birthCountry', [421, 502.8, 140, 10]),
  placeBoxes('holderCount', 2, [450.6, 421, 28.4, 12]),
  placeText('coHolder_name', [82, 411, 161.5, 10]),
  placeText('coHolder_usageName', [254.3, 411, 139, 10]),
  placeBoxes('coHolder_siret', 14, [402, 411, 159, 8.5]),
];

const rentalPlacements: Placement[] = [
  ...placeParty('lessor', {
    kind: 370,
    siret: 373.5,
    floor: 340.8,
    street: 322.9,
    locality: 305.8,
    city: 287.3,
  }),
  placeText(listBirthNameFieldIds('lessor'), [83, 359.4, 309, 10]),
  placeText('lessor_usageName', [398.7, 359.4, 163, 7.5]),
  ...placeParty('lessee', {
    kind: 247,
    siret: 250.3,
    floor: 217.6,
    street: 199.7,
    locality: 181.5,
    city: 163.9,
  }),
  placeText(listBirthNameFieldIds('lessee'), [83.5, 236.3, 309, 10]),
  placeText('lessee_usageName', [399.3, 236.3, 163, 7.5]),
];

export const placements: Placement[] = [
  ...placeChoice('request', {
    certificate: [148.2, 758.5, 9.8, 9.8],
    duplicate: [208.9, 758.5, 9.8, 9.8],
    correction: [271, 758.5, 9.8, 9.8],
    address: [337.2, 758.5, 9.8, 9.8],
    civilStatus: [81.3, 742.6, 9.8, 9.8],
    technical: [280.3, 742.6, 9.8, 9.8],
  }),
  ...vehiclePlacements,
  ...holderPlacements,
  ...rentalPlacements,
  placeText('signature_city', [54.5, 119, 46.5, 14]),
  placeText('signature_date', [115, 118.5, 46, 12]),
  ...placeCheckbox('refusesMarketing', [163.9, 55.8, 6.2, 6.2]),
];
