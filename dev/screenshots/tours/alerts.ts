import type { Alert } from '@parvis/contract/alerts/schema';
import { HOUR_MS } from '@parvis/contract/time';
import { alertStrings } from '../../../src/constants/i18n/alerts';
import { commonStrings } from '../../../src/constants/i18n/common';
import type { AppDriver } from '../../browser/app-driver';
import type { Tour } from '../tour';

const ALERTS_URL_PATTERN = '**/europe-west1/api/alerts?*';

type Capture = Parameters<Tour>[1];

function createRedAlert(): Alert {
  const hourStartTime = new Date().setMinutes(0, 0, 0);
  const startsAt = new Date(hourStartTime - HOUR_MS).toISOString();
  return {
    id: 'red-flood',
    departmentCode: '38',
    category: 'weather',
    severity: 'red',
    hazard: 'flood',
    title: 'Crue majeure du Drac',
    area: 'Fontaine, Sassenage et Grenoble ouest',
    body: 'Le Drac déborde et la montée des eaux est très rapide.',
    advice: ['Quittez les quais et rejoignez un étage.'],
    startsAt,
    endsAt: new Date(hourStartTime + 8 * HOUR_MS).toISOString(),
    updatedAt: startsAt,
  };
}

async function serveAlerts({ page }: AppDriver, alerts: Alert[]): Promise<void> {
  await page.route(ALERTS_URL_PATTERN, (route) =>
    route.fulfill({ json: alerts, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

async function visitSampleAlerts(app: AppDriver, capture: Capture): Promise<void> {
  const strings = alertStrings[app.language];
  const { back } = commonStrings[app.language];
  await app.waitForText(strings.phases.active);
  await capture('list');
  await app.scrollToText(strings.advice.subtitle);
  await capture('list-past');
  for (const [title, name] of [
    ['Neige et verglas', 'detail-orange'],
    ['circulation alternée', 'detail-yellow'],
    ['Exercice de sécurité', 'detail-announced'],
    [`${strings.severities.red} · `, 'detail-past'],
    [strings.advice.title, 'advice'],
  ] as const) {
    await app.tap(title);
    await capture(name);
    await app.tap(back);
  }
}

async function visitRedAlert(app: AppDriver, capture: Capture): Promise<void> {
  const { detail, advice, categories } = alertStrings[app.language];
  const { tabs } = commonStrings[app.language];
  const redAlert = createRedAlert();
  const orangeAlert: Alert = {
    ...redAlert,
    id: 'orange-wind',
    severity: 'orange',
    hazard: 'wind',
    title: 'Vent violent en Nord-Isère',
    startsAt: new Date().toISOString(),
    endsAt: null,
  };
  await serveAlerts(app, [redAlert, orangeAlert]);
  await app.open('');
  await app.waitForText(redAlert.title);
  await capture('home-banners');
  await app.tap(tabs.Alerts, 'tab');
  await app.tap(categories.road, 'tab');
  await capture('list-filtered-empty');
  await app.tap(tabs.Home, 'tab');
  await app.failApi('alerts');
  await app.tap(redAlert.title);
  await app.waitForText(commonStrings[app.language].sync.failed);
  await capture('detail-red-offline');
  await app.scrollToText(advice.title);
  await capture('detail-red-advice');
  await app.open('alerts');
  await app.waitForText(commonStrings[app.language].sync.failed);
  await capture('list-cached');
  await app.open('alerts/unsynced?topic=flood');
  await app.waitForText(detail.unreachableTitle);
  await capture('detail-unsynced');
}

async function visitEmptyStates(app: AppDriver, capture: Capture): Promise<void> {
  const { detail, noActive, unconfirmed } = alertStrings[app.language];
  await serveAlerts(app, []);
  await app.open('alerts/removed');
  await app.waitForText(detail.removedTitle);
  await capture('detail-removed');
  await app.tap(detail.openList);
  await app.waitForText(noActive.title);
  await capture('list-empty');
  await app.failApi('alerts');
  await app.open('alerts');
  await app.waitForText(unconfirmed.title);
  await capture('list-stale');
}

export const tour: Tour = async (app, capture) => {
  const { settings } = alertStrings[app.language];
  const { tabs, loadError, retry } = commonStrings[app.language];
  await app.stallApi('alerts');
  await app.completeOnboarding();
  await app.tap(tabs.Alerts, 'tab');
  await capture('list-loading');
  await app.failApi('alerts');
  await app.open('alerts');
  await app.waitForText(loadError.failedTitle);
  await capture('list-error');
  await app.page.unrouteAll();
  await app.tap(retry);

  await visitSampleAlerts(app, capture);
  await visitRedAlert(app, capture);
  await visitEmptyStates(app, capture);

  await app.tap(tabs.Settings, 'tab');
  await app.scrollToText(settings.allow);
  await capture('settings-not-allowed');
  await app.tap(settings.allow);
  await app.waitForText(settings.statuses.active.title);
  await capture('settings-active');
};
