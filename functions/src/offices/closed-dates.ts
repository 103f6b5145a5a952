import { DAY_MS } from '@parvis/contract/time';

const HORIZON_DAY_COUNT = 366;

/** date-holidays' state codes for the departments that have holidays of their own. */
const HOLIDAY_STATES: Record<string, string> = {
  57: '57',
  67: '67',
  68: '68',
  971: 'GP',
  972: 'MQ',
  973: 'GF',
  974: 'RE',
  976: 'YT',
};

function formatUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** The public holidays of the coming year, from yesterday in UTC so that any zone's today is in. */
export async function listClosedDates(departmentCode: string, now: Date): Promise<string[]> {
  // Loaded on demand: the library's data would slow the cold start of every other route.
  const { default: Holidays } = await import('date-holidays');
  const holidays = new Holidays(
    { country: 'FR', state: HOLIDAY_STATES[departmentCode] },
    { types: ['public'] },
  );
  const firstDate = formatUtcDate(now.getTime() - DAY_MS);
  const lastDate = formatUtcDate(now.getTime() + HORIZON_DAY_COUNT * DAY_MS);
  const dates = [-1, 0, 1]
    .flatMap((yearOffset) => holidays.getHolidays(now.getUTCFullYear() + yearOffset))
    .map(({ date }) => date.slice(0, 10));
  return [...new Set(dates)].filter((date) => date >= firstDate && date <= lastDate);
}
