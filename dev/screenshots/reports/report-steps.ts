import type { ReportCategory } from '@parvis/contract/reports/constants';
import { reportFormStrings } from '../../../src/constants/i18n/report-form';
import { reportStrings } from '../../../src/constants/i18n/reports';
import type { AppDriver } from '../../browser/app-driver';

/** From My reports to the detail of a new report that has the GPS pin. */
export async function submitReport(
  app: AppDriver,
  category: ReportCategory,
  description: string,
): Promise<void> {
  const strings = reportStrings[app.language];
  const formStrings = reportFormStrings[app.language];
  await app.tap(strings.newReport);
  await app.waitForText(formStrings.location.mapHint);
  await app.tap(strings.categories[category], 'radio');
  await app.fill(formStrings.description.label, description);
  await app.tap(formStrings.submit);
  await app.waitForText(strings.timeline.title);
}

/** Answers the reports API with what `getResponse` returns for a request's method and body. */
export async function stubReportApi(
  app: AppDriver,
  getResponse: (method: string, body: { localId: string }) => { status?: number; json: unknown },
): Promise<void> {
  await app.page.route('**/europe-west1/api/reports**', (route) => {
    const request = route.request();
    const response = getResponse(request.method(), request.postDataJSON());
    return route.fulfill({ ...response, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
}
