import { screen } from '@testing-library/react-native';
import { createEmulatorPhone, launchApp, press, setSystemTime, typeText } from '../support/app';

/** This sample office opens from 09:00 to 16:00 on Fridays. */
async function openOfficeOnFridayAt(time) {
  setSystemTime(`2027-01-15T${time}:00+01:00`);
  await launchApp(await createEmulatorPhone(), 'offices');
  await typeText('Name, town or service', 'Heyrieux');
  await press(/France services d’Heyrieux/);
  await screen.findByLabelText('Friday, today, 09:00 – 16:00');
}

it('shows "closed now" at 17:00', async () => {
  await openOfficeOnFridayAt('17:00');
  expect(screen.getByText('Closed now · opens Monday at 09:00')).toBeOnTheScreen();
});

it('shows "open now" at 15:00', async () => {
  await openOfficeOnFridayAt('15:00');
  expect(screen.getByText('Open now · closes at 16:00')).toBeOnTheScreen();
});
