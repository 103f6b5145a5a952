/** A wall-clock reading in one time zone. */
export interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** Each `Intl` constructor call crosses into native code under Hermes. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Parses `07/13/2027, 01:50 PM` or `07/13/2027, 13:50`. Under Hermes on iOS, `formatToParts` is
 * unreliable and the phone's 12- or 24-hour setting can override the locale's.
 */
export function parseFormattedTime(text: string): LocalTime {
  const [month, day, year, hour, minute] = (text.match(/\d+/g) ?? []).map((digits) =>
    digits.padStart(2, '0'),
  );
  const dayPeriod = /[AP]M/.exec(text)?.[0];
  const hourOfDay = (Number(hour) % (dayPeriod ? 12 : 24)) + (dayPeriod === 'PM' ? 12 : 0);
  return {
    date: `${year}-${month}-${day}`,
    time: `${String(hourOfDay).padStart(2, '0')}:${minute}`,
  };
}

export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  return parseFormattedTime(getFormatter(timeZone).format(instant));
}
