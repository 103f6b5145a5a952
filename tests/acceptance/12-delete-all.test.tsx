import { screen } from '@testing-library/react-native';
import { createEmulatorPhone, launchApp, press, restartApp } from '../support/app';
import { fillForm } from '../support/reports/app';
import { addIdCard } from '../support/vault-editor';

/** A phone with one document and one unsent report, on the delete-all confirmation. */
async function openConfirmation() {
  const phone = await createEmulatorPhone();
  phone.network.setOnline(false);
  await launchApp(phone, 'vault');
  await screen.findByText('Your papers, close at hand');
  await addIdCard(phone, '2099-01-01');
  await screen.findByRole('button', { name: /^ID card/ });
  await restartApp(phone, 'reports/new');
  await fillForm();
  await press('Send report');
  await screen.findByText('Queued');
  await restartApp(phone, 'settings');
  await press('Delete all local data');
  await screen.findByRole('button', { name: 'Delete everything', busy: false });
}

async function deleteAndOnboardAgain() {
  await openConfirmation();
  await press('Delete everything');
  await press('Isère');
  await press('Not now');
  await screen.findByText('Find the nearest');
  await press('Not now');
}

it('warns of the unsent report', async () => {
  await openConfirmation();

  expect(screen.getByText(/1 report has not been sent yet/)).toBeOnTheScreen();
});

it('returns to the department picker', async () => {
  await openConfirmation();

  await press('Delete everything');

  expect(await screen.findByText('Your department')).toBeOnTheScreen();
});

it('leaves an empty vault', async () => {
  await deleteAndOnboardAgain();

  await press('My papers');

  expect(await screen.findByText('Your papers, close at hand')).toBeOnTheScreen();
});

it('leaves no report', async () => {
  await deleteAndOnboardAgain();

  await press('Citizen watch');

  expect(await screen.findByText(/^No reports?/)).toBeOnTheScreen();
});
