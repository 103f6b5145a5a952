import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createEmulatorPhone, launchApp, press, setAppState } from '../support/app';
import { createPhoto, storeDocument } from '../support/vault';

async function openLockedVault(authenticationResult) {
  const phone = await createEmulatorPhone({ settings: { vaultLock: true } });
  await storeDocument(phone, { label: 'Inès’s card' });
  phone.biometrics.authenticate.mockResolvedValue(authenticationResult);
  await launchApp(phone);
  await press('My papers');
  await waitFor(() => expect(phone.biometrics.authenticate).toHaveBeenCalledTimes(1));
  return phone;
}

it('hides the contents when the biometric prompt is cancelled', async () => {
  await openLockedVault('cancelled');

  expect(await screen.findByText('Your papers are locked')).toBeOnTheScreen();
  expect(screen.queryByText(/Inès|1 document/, { includeHiddenElements: true })).toBeNull();
});

it('shows the contents when the biometric prompt succeeds', async () => {
  await openLockedVault('succeeded');

  expect(await screen.findByText('Inès’s card')).toBeOnTheScreen();
});

it('does not lock again behind its own camera', async () => {
  const phone = await openLockedVault('succeeded');
  let closeCamera;
  phone.photos.pickPhoto.mockReturnValue(new Promise((resolve) => (closeCamera = resolve)));
  await press('Add a document');
  await press('Take a photo, Front');

  await setAppState(Platform.OS === 'android' ? 'background' : 'inactive');
  await setAppState('active');
  closeCamera({ status: 'picked', photo: createPhoto('front') });

  await screen.findByLabelText('Front');
  expect(phone.biometrics.authenticate).toHaveBeenCalledTimes(1);
});
