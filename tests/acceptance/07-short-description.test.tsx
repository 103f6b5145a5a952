import { screen } from '@testing-library/react-native';
import { countUnsentReports } from '../../src/storage/reports/reports';
import { accessDatabase, createEmulatorPhone, launchApp, press } from '../support/app';
import { fillForm } from '../support/reports/app';

it('blocks a report with a 5-character description, with a length message', async () => {
  const phone = await createEmulatorPhone();
  await launchApp(phone);
  await press('Citizen watch');
  await press('Make a report');
  await fillForm('Snowy');

  await press('Send report');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The description must be 10 to 500 characters long.',
  );
  await screen.unmountAsync();
  expect(await accessDatabase(phone, countUnsentReports)).toBe(0);
});
