export const PROCEDURE_CATEGORIES = [
  'identity',
  'vehicle',
  'licence',
  'foreigners',
  'weapons',
  'other',
] as const;

/** MaterialIcons glyph names. */
export const PROCEDURE_ICONS = [
  'assignment',
  'badge',
  'campaign',
  'car-rental',
  'child-care',
  'content-copy',
  'credit-card',
  'directions-car',
  'fact-check',
  'family-restroom',
  'flag',
  'flight-takeoff',
  'forest',
  'gps-fixed',
  'groups',
  'home',
  'how-to-vote',
  'inventory-2',
  'local-police',
  'luggage',
  'medical-services',
  'public',
  'school',
  'search-off',
  'sell',
  'speed',
  'swap-horiz',
  'work',
] as const;

/** What an office handles. A procedure lists the services that it needs. */
export const OFFICE_SERVICES = [
  'identity_documents',
  'town_hall',
  'prefecture',
  'residence_permits',
  'naturalisation',
  'immigration',
  'police',
  'digital_help',
] as const;

export const VAULT_DOCUMENT_TYPES = [
  'passport',
  'id_card',
  'driving_licence',
  'residence_permit',
  'hunting_licence',
  'other',
] as const;

export type ProcedureCategory = (typeof PROCEDURE_CATEGORIES)[number];
export type OfficeService = (typeof OFFICE_SERVICES)[number];
export type VaultDocumentType = (typeof VAULT_DOCUMENT_TYPES)[number];
