import type { Language } from '@parvis/contract/primitives';
import type { Coordinates } from '../domain/distance';

/** About 11 m: more digits would only take longer to read aloud. */
const COORDINATE_DECIMAL_COUNT = 4;

function formatDecimal(value: number, decimalCount: number, language: Language): string {
  return value.toFixed(decimalCount).replace('.', language === 'fr' ? ',' : '.');
}

/** `12 m`, `310 m`, `1,2 km`, `24 km` */
export function formatDistance(distanceKm: number, language: Language): string {
  const stepMeters = distanceKm < 0.1 ? 1 : 10;
  const meters = Math.round((distanceKm * 1000) / stepMeters) * stepMeters;
  if (meters < 1000) return `${meters}\u00A0m`;
  return `${formatDecimal(distanceKm, distanceKm < 9.95 ? 1 : 0, language)}\u00A0km`;
}

/** `['45,1889 N', '5,7245 E']` */
export function formatCoordinates({ lat, lng }: Coordinates, language: Language): string[] {
  const formatDegrees = (degrees: number, hemisphere: string): string =>
    `${formatDecimal(Math.abs(degrees), COORDINATE_DECIMAL_COUNT, language)}\u00A0${hemisphere}`;
  const west = language === 'fr' ? 'O' : 'W';
  return [formatDegrees(lat, lat < 0 ? 'S' : 'N'), formatDegrees(lng, lng < 0 ? west : 'E')];
}

/** `45.18890, 5.72450 (+/- 12 m)`, which a dispatcher can paste into a map, in GSM characters. */
export function formatPositionForSms({
  lat,
  lng,
  accuracyMeters,
}: Coordinates & { accuracyMeters: number | null }): string {
  const accuracy = accuracyMeters === null ? '' : ` (+/- ${Math.round(accuracyMeters)} m)`;
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracy}`;
}
