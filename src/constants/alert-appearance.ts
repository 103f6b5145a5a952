import type { AlertSeverity } from '@parvis/contract/alerts/constants';
import type { AlertTopic } from '../domain/alerts/alert-topic';
import { alertColors, lightTheme, type ToneName } from './theme';

export const SEVERITY_TONES: Record<AlertSeverity, ToneName> = {
  info: 'blue',
  yellow: 'yellow',
  orange: 'orange',
  red: 'red',
};

/** Solid colours, identical in both themes. */
export const SEVERITY_COLORS: Record<AlertSeverity, { background: string; text: string }> = {
  ...alertColors,
  info: { background: lightTheme.colors.hero, text: lightTheme.colors.onHero },
};

export const TOPIC_ICONS = {
  road: 'traffic',
  weather: 'cloud',
  civil: 'health-and-safety',
  public: 'local-police',
  flood: 'flood',
  snow: 'ac-unit',
  wind: 'air',
  storm: 'thunderstorm',
  heat: 'thermostat',
  fire: 'local-fire-department',
} as const satisfies Record<AlertTopic, string>;
