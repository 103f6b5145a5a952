import { HOUR_MS } from '@parvis/contract/time';
import { commonStrings } from '../../../src/constants/i18n/common';
import { reportFormStrings } from '../../../src/constants/i18n/report-form';
import { reportStrings } from '../../../src/constants/i18n/reports';
import { stubReportApi, submitReport } from '../reports/report-steps';
import type { Tour } from '../tour';

/** The states that an operator, a refusal or a spent quota bring about, against a stubbed API. */
export const tour: Tour = async (app, capture) => {
  const strings = reportStrings[app.language];
  const form = reportFormStrings[app.language];
  const { back } = commonStrings[app.language];
  const getPastInstant = (hourCount: number): string =>
    new Date(Date.now() - hourCount * HOUR_MS).toISOString();
  const noProgress = {
    forwardedAt: null,
    forwardedTo: null,
    resolvedAt: null,
    resolutionNote: null,
  };
  const outcomes = [
    { status: 'closed', resolvedAt: getPastInstant(3), resolutionNote: 'Le dépôt a été enlevé.' },
    { status: 'forwarded', forwardedAt: getPastInstant(20), forwardedTo: 'Service des routes' },
    { status: 'rejected', resolvedAt: getPastInstant(22), resolutionNote: 'Ce chemin est privé.' },
    { status: 'received' },
  ];
  const progressList: object[] = [];

  await app.completeOnboarding();
  await app.setPermission('location', 'granted');
  await stubReportApi(app, (method, body) => {
    if (method === 'GET') return { json: progressList };
    const outcome = outcomes.shift();
    if (!outcome) return { status: 400, json: { error: { code: 'invalid_request', message: '' } } };
    progressList.push({ ...noProgress, ...outcome, localId: body.localId });
    return {
      json: { serverId: '7C41E09AB2D35F68', status: 'received', receivedAt: getPastInstant(26) },
    };
  });
  await app.open('reports');

  await submitReport(app, 'dumping', 'Des gravats et deux matelas au bord du chemin de halage.');
  await app.tap(back);
  await submitReport(app, 'ice', 'Plaque de verglas à la sortie du tunnel, vers Grenoble.');
  await app.tap(back);
  await submitReport(app, 'snow', 'Le chemin des Granges n’est pas déneigé.');
  await app.tap(back);
  await submitReport(app, 'other', 'Un arbre penche au-dessus de la piste cyclable.');
  await app.tap(back);
  await submitReport(app, 'abandoned_vehicle', 'Fourgon sans plaques, garé là depuis un mois.');
  await app.waitForText(strings.refusals.content);

  await app.open('reports');
  await app.waitForText(strings.statuses.forwarded);
  await capture('list');
  await app.tap(strings.categories.ice);
  await capture('forwarded-overdue');
  await app.tap(back);
  await app.tap(strings.categories.dumping);
  await capture('closed');
  await app.tap(back);
  await app.tap(strings.categories.snow);
  await capture('rejected');
  await app.tap(back);
  await app.tap(strings.categories.other);
  await capture('received-overdue');
  await app.tap(back);
  await app.tap(strings.categories.abandoned_vehicle);
  await capture('refused');
  await app.tap(strings.deletion.action);
  await capture('delete-confirmation');

  await app.failApi('reports');
  await app.page.clock.setSystemTime(Date.now() + HOUR_MS);
  await app.open('reports');
  for (const category of ['flood', 'river_rise', 'snow', 'ice', 'damage'] as const) {
    await submitReport(app, category, 'L’eau passe par-dessus la digue, près du stade.');
    await app.tap(back);
  }
  await app.open('reports');
  await app.waitForText(strings.list.unsentTitle(6));
  await capture('list-unreachable');
  await app.tap(strings.categories.damage);
  await capture('retrying');
  await app.tap(back);
  await app.tap(strings.newReport);
  await app.waitForText(form.quota.title);
  await capture('form-quota');
  await app.open('reports/unknown');
  await app.waitForText(strings.detail.missingTitle);
  await capture('missing');
};
