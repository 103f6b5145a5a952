import { screen, waitFor } from '@testing-library/react-native';
import { LOOPBACK_HOST, PORTS } from '../../dev/ports';
import { createDevAlertServices } from '../../dev/stand-ins/device/alerts';
import { createEmulatorPhone, findTab, launchApp, pressTab } from '../support/app';

const ALERT_TITLE = 'Pluies intenses et inondations';
/** The emulator starts a process for the trigger's first event. */
const PUSH_TIMEOUT_MS = 60_000;

async function pressConsoleButton(path) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.console}/api/push/${path}`, {
    method: 'POST',
    // The console closes an idle connection while the app is loading.
    headers: { Connection: 'close' },
  });
  expect(response.status).toBe(200);
}

async function readUnreadCount() {
  const tab = await findTab(/^Alerts/);
  return Number(/\d+/.exec(tab.props.accessibilityLabel) ?? 0);
}

afterEach(() => pressConsoleButton('red-alert/end'));

it('notifies of a red weather alert, and shows its banner and unread badge on Home', async () => {
  await pressConsoleButton('red-alert/end');
  const phone = { ...(await createEmulatorPhone()), ...createDevAlertServices(LOOPBACK_HOST) };
  phone.notifications.setPermission('granted');
  await launchApp(phone, 'settings');
  await screen.findByText('Notifications are on');
  await pressTab(/^Alerts/);
  await screen.findByText(/active · updated at/);
  await pressTab('Home');
  const expectedName = `Alerts, ${(await readUnreadCount()) + 1} unread`;

  await pressConsoleButton('red-alert');

  await waitFor(() => expect(phone.notifications.shown).not.toEqual([]), {
    timeout: PUSH_TIMEOUT_MS,
  });
  expect(
    await screen.findByRole('button', { name: new RegExp(`^Red alert, ${ALERT_TITLE}`) }),
  ).toBeOnTheScreen();
  // The tile and the tab.
  expect(screen.getAllByLabelText(expectedName)).toHaveLength(2);
  expect(phone.notifications.shown).toMatchObject([
    { title: `Alerte rouge · ${ALERT_TITLE}`, channelId: 'alerts-red' },
  ]);
});
