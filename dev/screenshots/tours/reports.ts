import { photoStrings } from '../../../src/constants/i18n/photos';
import { reportFormStrings } from '../../../src/constants/i18n/report-form';
import { reportStrings } from '../../../src/constants/i18n/reports';
import { drawSamplePhoto } from '../reports/sample-photo';
import type { Tour } from '../tour';

/** One report, from the empty list to its acceptance by the real functions. */
export const tour: Tour = async (app, capture) => {
  const strings = reportStrings[app.language];
  const form = reportFormStrings[app.language];
  const photo = photoStrings[app.language];

  await app.completeOnboarding();
  await app.setPermission('location', 'blocked');
  await app.setPermission('camera', 'blocked');
  await app.open('reports');
  await app.waitForText(strings.list.emptyTitle);
  await capture('empty');

  await app.tap(strings.newReport);
  await app.waitForText(form.location.blockedTitle);
  await capture('form-location-refused');
  await app.fill(form.description.label, 'Neige');
  await app.tap(form.submit);
  await app.waitForText(form.category.error);
  await capture('form-errors');
  await app.tap(photo.sources.camera);
  await app.scrollToText(photo.denied.camera.title);
  await capture('form-camera-refused');

  await app.setPermission('location', 'requestable');
  await app.open('reports');
  await app.waitForText(strings.list.resumeDraft);
  await capture('list-draft');
  await app.tap(strings.list.resumeDraft);
  await app.tap(form.location.locate);
  await app.waitForText(form.location.mapHint);
  await app.fill(form.location.optionalAddress, 'Route du col, Sassenage');
  await app.tap(strings.categories.snow, 'radio');
  await app.fill(form.description.label, 'Une congère bloque la voie de droite après le virage.');
  await app.scrollToText(form.emergency.text);
  await capture('form');

  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap(photo.sources.library);
  const buffer = await drawSamplePhoto();
  await (await fileChooser).setFiles({ name: 'snow.jpg', mimeType: 'image/jpeg', buffer });
  await app.page.getByRole('button', { name: photo.remove }).waitFor();
  await app.scrollToText(form.privacy);
  await capture('form-photo');

  await app.page.context().setOffline(true);
  await app.tap(form.submit);
  await app.waitForText(strings.queue.offline);
  await capture('queued');
  await app.page.context().setOffline(false);
  await app.waitForText(strings.deadline.remaining(24));
  await capture('sent');
  await app.scrollToText(new RegExp(strings.detail.reference('')));
  await capture('sent-photo');
};
