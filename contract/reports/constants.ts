import { DAY_MS, HOUR_MS } from '../time';

export const REPORT_CATEGORIES = [
  'flood',
  'snow',
  'ice',
  'damage',
  'abandoned_vehicle',
  'river_rise',
  'dumping',
  'other',
] as const;

export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

/** Shared by the app's French dictionary and the e-mail to the duty address. */
export const FRENCH_CATEGORY_LABELS: Record<ReportCategory, string> = {
  flood: 'Inondation',
  snow: 'Neige',
  ice: 'Verglas',
  damage: 'Dégradation',
  abandoned_vehicle: 'Véhicule abandonné',
  river_rise: 'Rivière en crue',
  dumping: 'Dépôt sauvage',
  other: 'Autre',
};

/** The statuses that the server writes. `queued` and `sent` exist only on the phone. */
export const SERVER_STATUSES = ['received', 'forwarded', 'closed', 'rejected'] as const;

type ServerStatus = (typeof SERVER_STATUSES)[number];
export type ReportStatus = 'queued' | 'sent' | ServerStatus;

export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_PHOTO_BYTE_COUNT = 5 * 1024 * 1024;

export const MAX_REPORT_COUNT_PER_WINDOW = 5;
export const REPORT_WINDOW_MS = HOUR_MS;
export const HANDLING_DURATION_MS = 24 * HOUR_MS;
export const RETENTION_DAY_COUNT = 90;
export const RETENTION_MS = RETENTION_DAY_COUNT * DAY_MS;

/** The most reports that one `GET reports` names or returns. */
export const MAX_LISTED_REPORT_COUNT = 50;
