import { countCharacters, isLegalTransition, isOverdue } from '@parvis/contract/reports/rules';
import { reportContentSchema } from '@parvis/contract/reports/schema';
import fc from 'fast-check';
import { computeQuota } from '../../../src/domain/reports/quota';
import { countRemainingHours } from '../../../src/domain/reports/report';

const NOW = new Date('2027-01-11T12:00:00Z');
const SEED = 7;

const addMinutes = (minuteCount) => new Date(NOW.getTime() + minuteCount * 60_000).toISOString();
const isAccepted = (description) =>
  reportContentSchema.safeParse({ category: 'ice', address: 'Vizille', description }).success;

describe('description', () => {
  it.each([
    [9, false],
    [10, true],
    [500, true],
    [501, false],
  ])('of %i emoji between spaces is accepted: %s', (count, expected) => {
    expect(isAccepted(` ${'🌊'.repeat(count)}\n`)).toBe(expected);
  });

  it('counts a decomposed accent as one character', () => {
    expect(countCharacters('e\u0301')).toBe(1);
  });

  it('is accepted exactly when the counter shows 10 to 500', () => {
    const texts = fc.string({ unit: 'grapheme', maxLength: 520, size: 'max' });
    const property = fc.property(texts, (text) => {
      const count = countCharacters(text);
      expect(isAccepted(text)).toBe(count >= 10 && count <= 500);
    });
    fc.assert(property, { seed: SEED });
  });
});

describe('status', () => {
  const ORDER = ['queued', 'sent', 'received', 'forwarded', 'closed', 'rejected'] as const;

  it.each(ORDER)('never goes from %s to itself or an earlier status', (status) => {
    const earlierStatuses = ORDER.slice(0, ORDER.indexOf(status) + 1);
    expect(earlierStatuses.filter((other) => isLegalTransition(status, other))).toEqual([]);
  });

  it('is overdue after the deadline only until it is closed or rejected', () => {
    const deadlineAt = addMinutes(-1);
    const overdueStatuses = ORDER.filter((status) => isOverdue({ status, deadlineAt }, NOW));
    expect(overdueStatuses).toEqual(['sent', 'received', 'forwarded']);
  });

  it('is not overdue at the deadline itself', () => {
    expect(isOverdue({ status: 'received', deadlineAt: addMinutes(0) }, NOW)).toBe(false);
  });

  it.each([
    [59, 0],
    [60, 1],
    [24 * 60 - 1, 24],
  ])('shows %i remaining minutes as %i hours', (minuteCount, expected) => {
    expect(countRemainingHours(addMinutes(minuteCount), NOW)).toBe(expected);
  });
});

describe('quota', () => {
  it('counts only the last hour', () => {
    expect(computeQuota([-60, -59, -1].map(addMinutes), NOW).remainingCount).toBe(3);
  });

  it('renews an hour after the fifth latest report', () => {
    const { renewsAt } = computeQuota([-50, -40, -30, -20, -10, -5].map(addMinutes), NOW);
    expect(renewsAt.toISOString()).toBe(addMinutes(20));
  });

  it('ignores reports dated before the clock was set back', () => {
    expect(computeQuota(Array(5).fill(addMinutes(600)), NOW).remainingCount).toBe(5);
  });
});
