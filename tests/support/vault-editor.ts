import { screen } from '@testing-library/react-native';
import { press, typeText } from './app';
import { createPhoto } from './vault';

/** These helpers drive the editor of a phone in English. */

export async function takeFrontPhoto(phone) {
  phone.photos.pickPhoto.mockResolvedValueOnce({ status: 'picked', photo: createPhoto('front') });
  await press('Take a photo, Front');
  await screen.findByLabelText('Front');
}

export async function chooseExpiryDate(date) {
  await press(/^Expiry date/);
  await typeText('Expiry date (optional)', date);
}

/** Starts and ends on the vault's list. */
export async function addIdCard(phone, expiresOn) {
  await press('Add a document');
  await press('ID card', 'radio');
  await takeFrontPhoto(phone);
  await chooseExpiryDate(expiresOn);
  await press('Save');
  await screen.findByRole('heading', { name: '1 document' });
}
