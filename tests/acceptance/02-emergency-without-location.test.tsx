import { screen } from '@testing-library/react-native';
import { createEmulatorPhone, launchApp, press } from '../support/app';

it('lists the national numbers with the enable-location note and no distance', async () => {
  const phone = await createEmulatorPhone();
  phone.location.setPermission('blocked');
  await launchApp(phone);

  await press('Emergency');
  await screen.findByRole('button', { name: 'All emergency centres' });

  for (const name of [/^112,/, /^15,/, /^17,/, /^18,/, /^114,/, /^3919,/]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.getByText(/enable location to reach the nearest centre/i)).toBeOnTheScreen();
  expect(screen.queryByText(/\d k?m$/)).toBeNull();
});
