import {
  ALERT_CATEGORIES,
  ALERT_HAZARDS,
  type AlertCategory,
  type AlertHazard,
} from '@parvis/contract/alerts/constants';
import type { Alert } from '@parvis/contract/alerts/schema';

/** What an icon and a set of built-in advice belong to. */
export type AlertTopic = AlertCategory | AlertHazard;

export function getAlertTopic({ hazard, category }: Alert): AlertTopic {
  return hazard ?? category;
}

export function parseAlertTopic(value: string | undefined): AlertTopic | undefined {
  return [...ALERT_CATEGORIES, ...ALERT_HAZARDS].find((topic) => topic === value);
}
