export const ALERT_CATEGORIES = ['road', 'weather', 'civil', 'public'] as const;

export type AlertCategory = (typeof ALERT_CATEGORIES)[number];
