import { screen, waitFor } from '@testing-library/react-native';
import { createEmulatorPhone, launchApp, press } from '../support/app';
import { storeDocument } from '../support/vault';

async function openLockedVault(authenticationResult) {
  const phone = await createEmulatorPhone({ settings: { vaultLock: true } });
  await storeDocument(phone, { label: 'Inès’s card' });
  phone.biometrics.authenticate.mockResolvedValue(authenticationResult);
  await launchApp(phone);
  await press('My papers');
  await waitFor(() => expect(phone.biometrics.authenticate).toHaveBeenCalledTimes(1));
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
