import type { ReportCategory, ReportStatus } from '@parvis/contract/reports/constants';
import type { Report } from '../../domain/reports/report';
import type { Appearance } from '../ui/IconSquare';

type DisplayStatus = ReportStatus | 'refused';

export const CATEGORY_APPEARANCES: Record<ReportCategory, Appearance> = {
  flood: { icon: 'flood', tone: 'blue' },
  snow: { icon: 'ac-unit', tone: 'teal' },
  ice: { icon: 'severe-cold', tone: 'violet' },
  damage: { icon: 'construction', tone: 'orange' },
  abandoned_vehicle: { icon: 'directions-car', tone: 'yellow' },
  river_rise: { icon: 'waves', tone: 'teal' },
  dumping: { icon: 'delete-sweep', tone: 'green' },
  other: { icon: 'more-horiz', tone: 'grey' },
};

export const STATUS_APPEARANCES: Record<DisplayStatus, Appearance> = {
  queued: { icon: 'schedule', tone: 'orange' },
  refused: { icon: 'error', tone: 'red' },
  sent: { icon: 'send', tone: 'blue' },
  received: { icon: 'inbox', tone: 'blue' },
  forwarded: { icon: 'shortcut', tone: 'violet' },
  closed: { icon: 'check', tone: 'green' },
  rejected: { icon: 'block', tone: 'grey' },
};

export function getDisplayStatus({ status, refusal }: Report): DisplayStatus {
  return refusal ? 'refused' : status;
}
