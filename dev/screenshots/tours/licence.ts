import { licenceStrings } from '../../../src/constants/i18n/licence';
import type { AppDriver } from '../../browser/app-driver';
import type { Tour } from '../tour';

/** Taps `buttonName`, then `choice` on the identity provider's page. */
async function signIn(app: AppDriver, buttonName: string, choice: string): Promise<void> {
  const pendingPopup = app.page.waitForEvent('popup');
  await app.tap(buttonName);
  await (await pendingPopup).getByRole('button', { name: choice }).click();
}

export const tour: Tour = async (app, capture) => {
  const { points, lookup } = licenceStrings[app.language];

  async function captureText(name: string, text: string): Promise<void> {
    await app.waitForText(text);
    await capture(name);
  }

  async function submitNeph(neph: string): Promise<void> {
    await app.fill(lookup.nephLabel, neph);
    await app.tap(lookup.submit);
  }

  await app.completeOnboarding();
  await app.open('licence');
  await captureText('unknown', points.unknownTitle);
  await signIn(app, points.signIn, 'Annuler');
  await captureText('cancelled', points.problems.cancelled.title);
  await signIn(app, points.signIn, 'Camille');
  await captureText('points-12', points.levels.full.title);
  await signIn(app, points.refresh, 'Karim');
  await captureText('points-6', points.levels.low.title);
  await signIn(app, points.refresh, 'Louis');
  await captureText('points-0', points.levels.zero.title);
  await app.tap(points.erase);
  await captureText('erased', points.erased);
  await app.open('licence');
  await app.failApi('licence/signIn');
  await app.tap(points.signIn);
  await captureText('sign-in-failed', points.problems.failed.title);

  await app.open('licence');
  await submitNeph('2601 3820');
  await captureText('neph-invalid', lookup.errors.length(8));
  await submitNeph('2601 3820 0000');
  await captureText('not-found', lookup.problems.noRecord.title);
  await submitNeph('2601 3820 0411');
  await captureText('pending', lookup.examResults.pending);
  await submitNeph('2601 3820 0412');
  await captureText('failed', lookup.examResults.failed);
  await submitNeph('2601 3820 0417');
  await captureText('in-production', lookup.examResults.passed);
  await app.page.getByRole('button', { name: lookup.erase }).scrollIntoViewIfNeeded();
  await capture('in-production-end');
  await submitNeph('2601 3820 0419');
  await app.scrollToText(lookup.erase);
  await capture('available');
  await app.failApi('licence/lookup');
  await app.tap(lookup.submit);
  await captureText('service-down', lookup.problems.failed.title);
  await app.page.context().setOffline(true);
  await app.tap(lookup.submit);
  await captureText('offline', lookup.problems.offline.text);
};
