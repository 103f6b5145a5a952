import type { Placement } from '@parvis/contract/forms/definition';
import { listNameFieldIds } from '../person-fields';
import {
  createBoxGroup,
  moveToPage,
  placeBoxes,
  placeBoxGroups,
  placeCheckbox,
  placeChoice,
  placeDate,
  placeStreet,
  placeText,
} from '../placements';
import { VIN_FIELD_IDS } from '../vehicle-fields';

const vehiclePlacements: Placement[] = [
  placeBoxes('vehicle_plate', 9, [35.6, 720.4, 127.8, 12]),
  placeBoxes(VIN_FIELD_IDS, 17, [173.4, 720.4, 241.2, 12]),
  placeDate(
    'vehicle_firstRegistrationDate',
    [440.4, 720.4, 22.7, 12],
    [466.2, 720.4, 22.7, 12],
    [491.8, 720.4, 45.4, 12],
  ),
  placeText('vehicle_make', [35.6, 696.3, 130.5, 12]),
  placeText('vehicle_variant', [174.5, 696.3, 133, 12]),
  placeText('vehicle_category', [321.5, 696.3, 110, 12]),
  placeText('vehicle_model', [441.5, 696.3, 116, 12]),
  placeText('mileage', [206.2, 671.3, 66, 12]),
  ...placeChoice('certificate', {
    current: [35.7, 640.5, 7.6, 7.6],
    former: [35.7, 640.5, 7.6, 7.6],
    missing: [337.7, 643.7, 7.6, 7.6],
  }),
  { ...placeBoxes('vehicle_formulaNumber', 9, [170.4, 642.3, 127.8, 12]), preprintedText: '20' },
  placeDate(
    'vehicle_certificateDate',
    [222.6, 620.6, 22.7, 12],
    [248.4, 620.6, 22.7, 12],
    [274, 620.6, 45.4, 12],
  ),
  placeText('missingCertificateReason', [337.3, 622, 220, 24], 2),
];

const sellerPlacements: Placement[] = [
  ...placeChoice('seller_kind', {
    individual: [35.7, 572.7, 7.6, 7.6],
    company: [35.7, 562.6, 7.6, 7.6],
  }),
  ...placeChoice('seller_sex', {
    male: [278.8, 572.7, 7.6, 7.6],
    female: [302.6, 572.7, 7.6, 7.6],
  }),
  placeText(listNameFieldIds('seller'), [89.8, 543.4, 286, 12]),
  placeBoxes('seller_siret', 14, [394.5, 543.4, 159, 12]),
  ...placeStreet('seller_street', {
    number: [107.6, 512.3, 42.5, 12],
    extension: [156, 512.3, 42.5, 12],
    type: [204.6, 512.3, 71, 12],
    name: [281.4, 512.3, 278, 12],
  }),
  placeBoxes('seller_postcode', 5, [107.6, 492.3, 71, 12]),
  placeText('seller_city', [191, 492.3, 368, 12]),
  ...placeChoice('purpose', {
    transfer: [184.7, 466.7, 7.6, 7.6],
    destruction: [235.5, 466.7, 7.6, 7.6],
  }),
  placeDate(
    'transferDate',
    [47, 450.3, 22.7, 12],
    [72.7, 450.3, 22.7, 12],
    [98.3, 450.3, 45.4, 12],
  ),
  placeBoxGroups('transferTime', [
    createBoxGroup(2, [153.2, 450.3, 22.7, 12]),
    createBoxGroup(2, [187.2, 450.3, 22.7, 12]),
  ]),
  ...placeCheckbox('hasGivenStatusCertificate', [35.7, 417.1, 7.6, 7.6]),
  ...placeCheckbox('isUnmodified', [35.7, 397.5, 7.6, 7.6]),
  ...placeCheckbox('isScrapCentreApproved', [35.7, 378.1, 7.6, 7.6]),
  placeText('scrapCentreNumber', [142, 368, 104, 10]),
  placeText('signature_city', [63.7, 327.6, 115, 12]),
  placeText('signature_date', [193.5, 327.6, 84, 12]),
];

const buyerPlacements: Placement[] = [
  ...placeChoice('buyer_kind', {
    individual: [35.7, 240.7, 7.6, 7.6],
    company: [35.7, 230.6, 7.6, 7.6],
  }),
  ...placeChoice('buyer_sex', { male: [278.8, 240.7, 7.6, 7.6], female: [302.6, 240.7, 7.6, 7.6] }),
  placeText(listNameFieldIds('buyer'), [89.8, 211.3, 286, 12]),
  placeBoxes('buyer_siret', 14, [394.5, 211.3, 159, 12]),
  placeDate(
    'buyer_birthDate',
    [70.7, 189.4, 22.7, 12],
    [96.4, 189.4, 22.7, 12],
    [122.2, 189.4, 45.4, 12],
  ),
  placeText('buyer_birthCity', [182, 189.4, 377, 12]),
  ...placeStreet('buyer_street', {
    number: [107.6, 168, 42.5, 12],
    extension: [156, 168, 42.5, 12],
    type: [204.6, 168, 71, 12],
    name: [281.4, 168, 278, 12],
  }),
  placeBoxes('buyer_postcode', 5, [107.6, 148, 71, 12]),
  placeText('buyer_city', [191, 148, 368, 12]),
  ...placeCheckbox('buyerConfirmsPurchase', [35.7, 109.7, 7.6, 7.6]),
  ...placeCheckbox('buyerKnowsStatus', [35.7, 96.6, 7.6, 7.6]),
  placeText('signature_city', [63.7, 72.6, 115, 12]),
  placeText('signature_date', [193.5, 72.6, 84, 12]),
];

const copyPlacements: Placement[] = [
  ...vehiclePlacements,
  ...sellerPlacements,
  ...buyerPlacements,
  ...placeCheckbox('refusesMarketing', [508.6, 12, 11.3, 11.3]),
];

/** The first page is the seller's copy, and the second the buyer's. */
export const placements = [...copyPlacements, ...moveToPage(1, copyPlacements)];
