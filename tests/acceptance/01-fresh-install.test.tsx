import { screen } from '@testing-library/react-native';
import { createEmulatorPhone, findTile, launchApp, press } from '../support/app';

const TILE_NAMES = [
  'Emergency',
  'My procedures',
  /^Alerts/,
  'Citizen watch',
  'My papers',
  'My licence',
  'Website',
  'News',
  'National campaigns',
];

it('offers only the pilot department', async () => {
  await launchApp(await createEmulatorPhone({ isOnboarded: false }));

  const inactiveRow = await screen.findByRole('button', { name: 'Ain', disabled: true });
  expect(inactiveRow).toHaveTextContent(/Coming soon/);
  expect(screen.getAllByRole('button', { name: /^\d/, disabled: false })).toEqual([
    screen.getByRole('button', { name: /Isère/ }),
  ]);
});

it('opens Home with nine tiles after the pilot department is chosen', async () => {
  await launchApp(await createEmulatorPhone({ isOnboarded: false }));

  await press(/Isère/);
  await screen.findByText('Get the alerts');
  await press('Not now');
  await screen.findByText('Find the nearest');
  await press('Not now');

  for (const name of TILE_NAMES) {
    expect(await findTile(name)).toBeOnTheScreen();
  }
});
