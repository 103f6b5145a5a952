import { PROCEDURES } from '@parvis/content/procedures/catalogue';
import fc from 'fast-check';
import { execFileSync } from 'node:child_process';
import {
  addDays,
  addMonths,
  countDaysUntil,
  createLocalDate,
  getCalendarDate,
} from '../../../src/domain/calendar-date';
import { createFormValues, documentFormSchema } from '../../../src/domain/vault/document-form';
import {
  findChecklistMatch,
  getExpiryStatus,
  sortByUrgency,
} from '../../../src/domain/vault/expiry';
import { planReminder } from '../../../src/domain/vault/reminder';
import {
  findNextRenewal,
  getFilingWindow,
  isRenewalDue,
  RENEWAL_OPTIONS,
} from '../../../src/domain/vault/renewal';

const SEED = { seed: 8 };
const NOW = new Date('2027-01-11T10:00');

const instants = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2040-01-01'),
  noInvalidDate: true,
});
const calendarDates = instants.map(getCalendarDate);

function buildRecord(expiresOn, fields = {}) {
  return { type: 'passport', expiresOn, remindDaysBefore: 60, remindAt: null, ...fields };
}

describe('calendar dates', () => {
  it('round-trips a date through local noon', () => {
    const isDatePreserved = (date) => getCalendarDate(createLocalDate(date, 12)) === date;
    fc.assert(fc.property(calendarDates, isDatePreserved), SEED);
  });

  it('counts whole days across daylight saving changes', () => {
    const isDayCountExact = (now, dayCount) =>
      countDaysUntil(addDays(getCalendarDate(now), dayCount), now) === dayCount;
    fc.assert(fc.property(instants, fc.integer({ min: -800, max: 800 }), isDayCountExact), SEED);
  });

  it('clamps to the end of a shorter month', () => {
    expect(addMonths('2027-06-30', -4)).toBe('2027-02-28');
  });

  // Jest cannot change its own time zone, so each zone runs in a child process.
  it.each([
    ['Europe/Paris', '2027-03-28T07:00:00.000Z'],
    ['America/Martinique', '2027-03-28T13:00:00.000Z'],
    ['Pacific/Noumea', '2027-03-27T22:00:00.000Z'],
  ])('shows 2027-03-28 and reminds at 09:00 on that day in %s', (TZ, expectedInstant) => {
    const script = `
      const { planReminder } = require('./src/domain/vault/reminder');
      const { formatNumericDate } = require('./src/utils/format-date');
      const record = { expiresOn: '2027-03-28', remindDaysBefore: 0, remindAt: null };
      const { date } = planReminder(record, new Date('2027-01-01'));
      console.log(JSON.stringify([formatNumericDate(record.expiresOn), date]));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ },
    });

    expect(JSON.parse(String(output))).toEqual(['28/03/2027', expectedInstant]);
  });
});

describe('expiry', () => {
  it.each([
    ['2027-01-10', 'expired'],
    ['2027-01-11', 'expires_today'],
    ['2027-01-12', 'expires_soon'],
    ['2027-03-12', 'expires_soon'],
    ['2027-03-13', 'valid'],
    [null, 'no_expiry'],
  ])('gives %s the status %s', (expiresOn, expectedStatus) => {
    expect(getExpiryStatus(buildRecord(expiresOn), NOW)).toBe(expectedStatus);
  });

  it('sorts by status, then by distance to today', () => {
    const expectedDates = [
      '2027-01-01',
      '2020-01-01',
      '2027-01-11',
      '2027-02-01',
      '2030-01-01',
      null,
    ];
    const records = expectedDates.map((date) => buildRecord(date)).reverse();

    expect(sortByUrgency(records, NOW).map(({ expiresOn }) => expiresOn)).toEqual(expectedDates);
  });

  it('matches a checklist item with an unexpired document before an expired one', () => {
    const records = [buildRecord('2020-01-01'), buildRecord('2027-02-01', { type: 'id_card' })];

    expect(findChecklistMatch(records, ['passport', 'id_card'], NOW)).toBe(records[1]);
  });

  it('matches no document of another type', () => {
    expect(findChecklistMatch([buildRecord(null)], ['id_card'], NOW)).toBeUndefined();
  });
});

describe('planReminder', () => {
  it.each([
    ['the expiry date minus the lead time', '2027-05-27', '2027-01-11T10:00', '2027-03-28T09:00'],
    ['tomorrow if that date is past', '2027-02-10', '2027-01-11T09:00', '2027-01-12T09:00'],
    ['today if it is not yet 09:00', '2027-02-10', '2027-01-11T08:59', '2027-01-11T09:00'],
  ])('chooses 09:00 on %s', (_name, expiresOn, now, expectedDate) => {
    expect(planReminder(buildRecord(expiresOn), new Date(now)).date).toEqual(
      new Date(expectedDate),
    );
  });

  it.each(['2027-01-10', '2027-01-11', null])('plans none at 10:00 for expiry %s', (expiresOn) => {
    expect(planReminder(buildRecord(expiresOn), NOW)).toEqual({ status: 'none' });
  });

  it('does not repeat a reminder that has fired', () => {
    const record = buildRecord('2027-02-10', { remindAt: '2027-01-11T08:00:00.000Z' });

    expect(planReminder(record, NOW)).toEqual({ status: 'fired' });
  });

  it('only plans a future 09:00, on or before the expiry date', () => {
    function isPlanValid(expiresOn, remindDaysBefore, now) {
      const { date } = planReminder(buildRecord(expiresOn, { remindDaysBefore }), now);
      return !date || (date > now && date.getHours() === 9 && getCalendarDate(date) <= expiresOn);
    }
    fc.assert(fc.property(calendarDates, fc.nat(365), instants, isPlanValid), SEED);
  });
});

describe('renewal', () => {
  const permit = buildRecord('2027-06-15', { type: 'residence_permit' });

  it('names only procedures of the catalogue', () => {
    const procedureIds = Object.values(RENEWAL_OPTIONS)
      .flat()
      .flatMap(({ procedureId }) => procedureId ?? []);

    expect(PROCEDURES.map(({ id }) => id)).toEqual(expect.arrayContaining(procedureIds));
  });

  it.each([
    ['2027-02-14', 'upcoming'],
    ['2027-02-15', 'open'],
    ['2027-04-15', 'open'],
    ['2027-04-16', 'closed'],
  ])('finds on %s that the filing window is %s', (today, status) => {
    expect(getFilingWindow(permit, createLocalDate(today, 12))).toEqual({
      opensOn: '2027-02-15',
      closesOn: '2027-04-15',
      status,
    });
  });

  it('is due when the filing window opens, before the lead time starts', () => {
    expect(isRenewalDue(permit, new Date('2027-02-15T12:00'))).toBe(true);
  });

  it('offers an expiring document before an expired one', () => {
    const records = [buildRecord('2020-01-01'), buildRecord('2027-02-01')];

    expect(findNextRenewal(records, NOW)).toBe(records[1]);
  });
});

describe('documentFormSchema', () => {
  const values = { ...createFormValues(null), type: 'passport', front: { kind: 'stored' } };

  it.each(['0', '365'])('accepts a lead time of %p', (remindDaysBefore) => {
    expect(documentFormSchema.safeParse({ ...values, remindDaysBefore }).success).toBe(true);
  });

  it.each(['', '366', '-1', '1.5', '1e2'])('rejects a lead time of %p', (remindDaysBefore) => {
    expect(documentFormSchema.safeParse({ ...values, remindDaysBefore }).success).toBe(false);
  });
});
