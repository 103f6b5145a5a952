import type { ReportCategory, ReportStatus } from '@parvis/contract/reports/constants';
import type { ReportContent } from '@parvis/contract/reports/schema';
import { HOUR_MS } from '@parvis/contract/time';
import type { Coordinates } from '../distance';

export const REPORT_PAGE_SIZE = 20;

/** Why the server will not accept a queued report as it is. */
export type Refusal = 'content' | 'photo' | 'department';

export interface Report extends ReportContent {
  localId: string;
  serverId: string | null;
  departmentCode: string;
  /** Relative to the document directory. */
  photoPath: string | null;
  status: ReportStatus;
  createdAt: string;
  /** The server's acceptance time. */
  sentAt: string | null;
  deadlineAt: string | null;
  forwardedAt: string | null;
  forwardedTo: string | null;
  resolvedAt: string | null;
  resolutionNote: string | null;
  refusal: Refusal | null;
}

/** The form's values, valid or not. */
interface DraftContent {
  category?: ReportCategory;
  description: string;
  lat: number | null;
  lng: number | null;
  address: string;
}

export interface ReportDraft extends DraftContent {
  /** Chosen when the draft starts, so that submitting it twice gives one report. */
  localId: string;
  photoPath: string | null;
  /** True while this draft has the camera or gallery open. */
  isPickerOpen: boolean;
}

/** The key of the one draft of a new report. The key of a refused report's draft is its `localId`. */
export const NEW_DRAFT_KEY = 'new';

export function createEmptyDraft(localId: string): ReportDraft {
  const content = { description: '', lat: null, lng: null, address: '' };
  return { ...content, localId, photoPath: null, isPickerOpen: false };
}

export function createDraftFromReport(report: Report): ReportDraft {
  const { localId, category, description, lat, lng, photoPath } = report;
  const address = report.address ?? '';
  return { localId, category, description, lat, lng, address, photoPath, isPickerOpen: false };
}

/** A pin alone is not worth keeping: GPS sets it without any input. */
export function isDraftEmpty(draft: ReportDraft): boolean {
  const { category, description, address, photoPath, isPickerOpen } = draft;
  return !(category || description.trim() || address.trim() || photoPath || isPickerOpen);
}

/** Rounded to the nearest hour, except that less than one hour gives 0. */
export function countRemainingHours(deadlineAt: string, now: Date): number {
  const hourCount = (Date.parse(deadlineAt) - now.getTime()) / HOUR_MS;
  return hourCount < 1 ? 0 : Math.round(hourCount);
}

export function getPin({ lat, lng }: Pick<Report, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
