export const ALERT_CATEGORIES = ['road', 'weather', 'civil', 'public'] as const;

/** In ascending order. */
export const ALERT_SEVERITIES = ['info', 'yellow', 'orange', 'red'] as const;

/** Optional detail that selects an alert's icon and built-in advice. */
export const ALERT_HAZARDS = ['flood', 'snow', 'wind', 'storm', 'heat', 'fire'] as const;

export const ALERT_HISTORY_DAY_COUNT = 30;

export type AlertCategory = (typeof ALERT_CATEGORIES)[number];
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];
export type AlertHazard = (typeof ALERT_HAZARDS)[number];
