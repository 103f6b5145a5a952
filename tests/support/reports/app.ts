import { screen } from '@testing-library/react-native';
import { enqueueReport, markSent } from '../../../src/storage/reports/reports';
import { accessDatabase, press, typeText } from '../app';
import { ADDRESS, createNewReport, createReceipt, DESCRIPTION } from './fixtures';
import { PHOTO } from './photo';

/** Stores a report before launch: queued, or sent if `sentAt` is given. Returns its `localId`. */
export function storeReport(phone, { sentAt = undefined, ...overrides } = {}) {
  const report = createNewReport(overrides);
  return accessDatabase(phone, async (database) => {
    await enqueueReport(database, report);
    if (sentAt) await markSent(database, report.localId, createReceipt(sentAt));
    return report.localId;
  });
}

/** Fills the open form, in English, with a valid snow report. */
export async function fillForm(description = DESCRIPTION) {
  await press('Snow', 'radio');
  await typeText(/^Address/, ADDRESS);
  await typeText('Description', description);
}

export async function takePhoto(phone) {
  phone.photos.pickPhoto.mockResolvedValueOnce({ status: 'picked', photo: PHOTO });
  await press(/^Take a photo/);
  await screen.findByRole('button', { name: /^Remove photo/ });
}
