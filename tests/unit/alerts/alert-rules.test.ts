import { ALERT_SEVERITIES } from '@parvis/contract/alerts/constants';
import { getAlertPhase } from '@parvis/contract/alerts/rules';
import { alertSchema } from '@parvis/contract/alerts/schema';
import fc from 'fast-check';
import { createAlertNotification } from '../../../functions/src/alerts/push/notification';
import {
  groupAlerts,
  isAlertUnread,
  selectBannerAlerts,
} from '../../../src/domain/alerts/alert-list';
import { formatAlertPeriod } from '../../../src/utils/format-alert';
import { createAlert } from '../../support/alerts/fixtures';

const NOW = new Date('2027-01-11T09:00:00Z');
const SEED = { seed: 6 };

function getInstant(hourOffset) {
  return new Date(NOW.getTime() + hourOffset * 3_600_000).toISOString();
}

function createTimedAlert(id, severity, startHour, endHour = 10) {
  return createAlert({
    id,
    severity,
    startsAt: getInstant(startHour),
    endsAt: endHour === null ? null : getInstant(endHour),
  });
}

function listIds(alerts) {
  return alerts.map(({ id }) => id);
}

const hourArbitrary = fc.integer({ min: -1000, max: 200 });
const alertListArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...ALERT_SEVERITIES), hourArbitrary, fc.option(hourArbitrary)))
  .map((rows) => rows.map((row, index) => createTimedAlert(String(index), ...row)));

describe('getAlertPhase', () => {
  it.each([
    [1, 2, 'announced'],
    [0, 2, 'active'],
    [-2000, null, 'active'],
    [-1, 0, 'past'],
    [5, -1, 'past'],
    [-800, -719, 'past'],
    [-800, -720, 'expired'],
  ])('from hour %s to hour %s is %s', (startHour, endHour, expectedPhase) => {
    expect(getAlertPhase(createTimedAlert('id', 'red', startHour, endHour), NOW)).toBe(
      expectedPhase,
    );
  });

  it('is active for an alert just published, on a phone whose clock is slow', () => {
    const alert = createAlert({ startsAt: getInstant(0.1), updatedAt: getInstant(0.1) });

    expect(getAlertPhase(alert, NOW)).toBe('active');
  });
});

describe('groupAlerts', () => {
  it('orders active alerts by severity, then latest first', () => {
    const alerts = [
      createTimedAlert('yellow', 'yellow', -1),
      createTimedAlert('earlier-red', 'red', -5),
      createTimedAlert('later-red', 'red', -3),
    ];

    expect(listIds(groupAlerts(alerts, NOW).active)).toEqual([
      'later-red',
      'earlier-red',
      'yellow',
    ]);
  });

  it('orders announced alerts soonest first', () => {
    const alerts = [createTimedAlert('later', 'red', 5), createTimedAlert('sooner', 'info', 1)];

    expect(listIds(groupAlerts(alerts, NOW).announced)).toEqual(['sooner', 'later']);
  });

  it('orders past alerts last ended first', () => {
    const alerts = [
      createTimedAlert('earlier', 'red', -9, -8),
      createTimedAlert('later', 'info', -20, -1),
    ];

    expect(listIds(groupAlerts(alerts, NOW).past)).toEqual(['later', 'earlier']);
  });

  it('lists each unexpired alert exactly once', () => {
    fc.assert(
      fc.property(alertListArbitrary, (alerts) => {
        const unexpiredAlerts = alerts.filter((alert) => getAlertPhase(alert, NOW) !== 'expired');
        const listedAlerts = Object.values(groupAlerts(alerts, NOW)).flat();
        expect(listIds(listedAlerts).sort()).toEqual(listIds(unexpiredAlerts).sort());
      }),
      SEED,
    );
  });
});

describe('selectBannerAlerts', () => {
  it.each([
    ['no yellow alert', [['yellow', -1]], []],
    ['no announced alert', [['red', 1]], []],
    [
      'the latest orange alert',
      [
        ['orange', -5],
        ['orange', -1],
      ],
      ['1'],
    ],
    [
      'a red alert alone after an orange one',
      [
        ['orange', -5],
        ['red', -1],
      ],
      ['1'],
    ],
    [
      'a red alert above a later orange one',
      [
        ['orange', -1],
        ['red', -5],
      ],
      ['1', '0'],
    ],
  ])('selects %s', (_name, rows, expectedIds) => {
    const alerts = rows.map((row, index) => createTimedAlert(String(index), ...row));

    expect(listIds(selectBannerAlerts(alerts, NOW))).toEqual(expectedIds);
  });

  it('never hides an active red alert', () => {
    fc.assert(
      fc.property(alertListArbitrary, (alerts) => {
        const redAlerts = alerts.filter(
          (alert) => alert.severity === 'red' && getAlertPhase(alert, NOW) === 'active',
        );
        expect(selectBannerAlerts(alerts, NOW)).toEqual(expect.arrayContaining(redAlerts));
      }),
      SEED,
    );
  });
});

describe('isAlertUnread', () => {
  it.each([
    ['yellow', true],
    ['orange', false],
    ['red', false],
  ])('for an orange alert read when it was %s is %s', (severity, expectedResult) => {
    const reads = { id: { severity, readAt: 0 } };

    expect(isAlertUnread(createTimedAlert('id', 'orange', -1), reads, NOW)).toBe(expectedResult);
  });

  it('is false once the alert has ended', () => {
    expect(isAlertUnread(createTimedAlert('id', 'red', -2, -1), {}, NOW)).toBe(false);
  });
});

it.each([
  [-1, 8, 'jusqu’à 18\u00A0h'],
  [-1, 21, 'jusqu’à demain 7\u00A0h'],
  [-1, 72, 'jusqu’au 14\u00A0janvier'],
  [-1, null, 'jusqu’à nouvel ordre'],
  [21, 30, 'débute demain à 7\u00A0h'],
  [-30, -24, 'terminée hier'],
  [-400, -336, 'terminée le 28\u00A0décembre'],
  [24, -1, 'annulée aujourd’hui'],
])('formats the period from hour %s to hour %s as "%s"', (startHour, endHour, expectedText) => {
  expect(formatAlertPeriod(createTimedAlert('id', 'red', startHour, endHour), NOW, 'fr')).toBe(
    expectedText,
  );
});

it('accepts an alert with a hazard that this release does not know', () => {
  expect(alertSchema.parse(createAlert({ hazard: 'avalanche' })).hazard).toBeNull();
});

it('keeps the notification of the longest alert under 4 KB', () => {
  const alert = createAlert({
    title: '€'.repeat(80),
    area: '€'.repeat(120),
    body: '🌊'.repeat(1000),
  });

  const notification = createAlertNotification(alert, 'Europe/Paris', NOW);

  expect(Buffer.byteLength(JSON.stringify(notification))).toBeLessThan(4096);
});
