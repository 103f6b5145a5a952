import fc from 'fast-check';
import { parseHours } from '../../../functions/src/offices/hours';
import { addDays } from '../../../src/domain/calendar-date';
import { getLocalTime, parseFormattedTime } from '../../../src/domain/offices/local-time';
import { getOpeningStatus, getWeekSchedule } from '../../../src/domain/offices/opening-status';
import { getWaitingTime } from '../../../src/domain/offices/waiting-time';
import { formatOpeningStatus } from '../../../src/utils/format-office';
import { buildOffice } from '../../support/offices';

function formatStatusAt(dateTime, office = buildOffice(), language = 'en') {
  const [date, time] = dateTime.split(' ');
  return formatOpeningStatus(getOpeningStatus(office, { date, time }), date, language);
}

describe('opening status', () => {
  it.each([
    ['2027-07-13 08:29', 'Closed now · opens at 08:30'],
    ['2027-07-13 08:30', 'Open now · closes at 12:30'],
    ['2027-07-13 12:30', 'Closed now · opens at 14:00'],
    ['2027-07-13 13:50', 'Closed now · opens at 14:00'],
    ['2027-07-13 16:00', 'Closed now · opens Thursday at 08:30'],
    ['2027-07-14 10:00', 'Closed now, public holiday · opens tomorrow at 08:30'],
    ['2027-07-16 17:00', 'Closed now · opens Monday at 08:30'],
    ['2027-12-31 17:00', 'Closed now · opens Monday at 08:30'],
  ])('at %s reads "%s"', (dateTime, expectedText) => {
    expect(formatStatusAt(dateTime)).toBe(expectedText);
  });

  it('is written in French typography', () => {
    expect(formatStatusAt('2027-07-13 09:00', buildOffice(), 'fr')).toBe(
      'Ouvert · ferme à 12\u00A0h\u00A030',
    );
  });

  it('is unknown without hours, on a holiday too', () => {
    expect(formatStatusAt('2027-07-14 10:00', buildOffice({ hours: [] }))).toBe('Hours unknown');
  });

  it('gives the date of an opening that is a week away or more', () => {
    const office = buildOffice({ hours: parseHours('wed 09:00-12:00') });
    expect(formatStatusAt('2027-07-08 10:00', office)).toBe(
      'Closed now · opens on 21\u00A0July at 09:00',
    );
  });

  it('does not close between touching periods', () => {
    const office = buildOffice({ hours: parseHours('tue 09:00-12:00 12:00-17:00 10:00-11:00') });
    expect(formatStatusAt('2027-07-13 10:30', office)).toBe('Open now · closes at 17:00');
  });

  it('follows a period across midnight', () => {
    const office = buildOffice({ hours: parseHours('mon 20:00-24:00; tue 00:00-02:00') });
    expect(formatStatusAt('2027-07-12 21:00', office)).toBe('Open now · closes tomorrow at 02:00');
  });

  it('has no closing time for an office that never closes', () => {
    const office = buildOffice({ hours: parseHours('mon-sun 00:00-24:00'), closedDates: [] });
    expect(formatStatusAt('2027-07-12 21:00', office)).toBe('Open now');
  });

  it('flips at its next change, which is in the future', () => {
    const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;
    const hour = fc.integer({ min: 0, max: 22 });
    const period = fc
      .tuple(fc.integer({ min: 1, max: 7 }), hour, hour)
      .map(([weekday, first, second]) => ({
        weekday,
        open: formatHour(Math.min(first, second)),
        close: formatHour(Math.max(first, second) + 1),
      }));
    const property = fc.property(
      fc.array(period, { minLength: 1 }),
      fc.nat(14),
      hour,
      (hours, dayOffset, currentHour) => {
        const office = buildOffice({ hours });
        const now = { date: addDays('2027-07-05', dayOffset), time: formatHour(currentHour) };
        const { state, nextChange } = getOpeningStatus(office, now);
        expect(`${nextChange.date}${nextChange.time}` > `${now.date}${now.time}`).toBe(true);
        expect(getOpeningStatus(office, nextChange).state === 'open').toBe(state !== 'open');
      },
    );
    fc.assert(property, { seed: 38 });
  });
});

describe('week schedule', () => {
  it('holds the next seven days from Monday to Sunday', () => {
    const dates = getWeekSchedule(buildOffice(), '2027-07-14').map(({ date }) => date.slice(8));
    expect(dates).toEqual(['19', '20', '14', '15', '16', '17', '18']);
  });

  it('has no hours on a holiday', () => {
    expect(getWeekSchedule(buildOffice(), '2027-07-12')[2]).toMatchObject({
      isHoliday: true,
      ranges: [],
    });
  });
});

describe('local time', () => {
  it.each([
    ['2027-07-13T07:50:00-04:00', 'Europe/Paris', '2027-07-13', '13:50'],
    ['2027-07-13T22:30:00Z', 'Europe/Paris', '2027-07-14', '00:30'],
    ['2027-03-28T01:00:00Z', 'Europe/Paris', '2027-03-28', '03:00'],
    ['2027-07-14T02:00:00Z', 'America/Martinique', '2027-07-13', '22:00'],
  ])('reads %s in %s', (instant, timeZone, date, time) => {
    expect(getLocalTime(new Date(instant), timeZone)).toEqual({ date, time });
  });

  it.each([
    ['07/13/2027, 12:05 AM', '00:05'],
    ['07/13/2027, 12:05\u202FPM', '12:05'],
    ['7/13/2027 at 1:50 PM', '13:50'],
    ['07/13/2027, 13:50', '13:50'],
    ['07/13/2027, 24:05', '00:05'],
  ])('parses the engine output "%s"', (text, time) => {
    expect(parseFormattedTime(text)).toEqual({ date: '2027-07-13', time });
  });
});

describe('waiting time', () => {
  const office = buildOffice({ waitMinutes: 0, waitUpdatedAt: '2027-07-13T08:00:00.000Z' });

  it('is recent for two hours', () => {
    expect(getWaitingTime(office, new Date('2027-07-13T10:00:00Z')).isRecent).toBe(true);
  });

  it('is not recent after two hours', () => {
    expect(getWaitingTime(office, new Date('2027-07-13T10:00:01Z')).isRecent).toBe(false);
  });

  it('is null if none was set', () => {
    expect(getWaitingTime(buildOffice(), new Date())).toBeNull();
  });
});
