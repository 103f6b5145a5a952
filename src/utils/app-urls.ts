import type { Coordinates } from '../domain/distance';

function removeSeparators(phone: string): string {
  return phone.replace(/[^\d+]/g, '');
}

export function createCallUrl(phone: string): string {
  return `tel:${removeSeparators(phone)}`;
}

/** iOS expects `&` before the body, where Android expects `?`. */
export function createSmsUrl(phone: string, body: string, platform: string): string {
  const url = `sms:${removeSeparators(phone)}`;
  if (body === '') return url;
  return `${url}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}

/** Apple Maps on iOS, and the resident's default map app on Android. */
export function createDirectionsUrl(
  { lat, lng, name }: Coordinates & { name: string },
  platform: string,
): string {
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  // Parentheses delimit the label, and `encodeURIComponent` leaves them as they are.
  return `geo:0,0?q=${lat},${lng}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}

/** `https://www.isere.gouv.fr/a` gives `isere.gouv.fr`. */
export function formatHostName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
