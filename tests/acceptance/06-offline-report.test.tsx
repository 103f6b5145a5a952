import { DAY_MS } from '@parvis/contract/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { LOOPBACK_HOST, PORTS } from '../../dev/ports';
import { formatTime } from '../../src/utils/format-date';
import { createEmulatorPhone, launchApp, press } from '../support/app';
import { fillForm, takePhoto } from '../support/reports/app';
import { JPEG_BYTES } from '../support/reports/photo';

async function submitInAirplaneMode() {
  const phone = await createEmulatorPhone();
  phone.network.setOnline(false);
  await launchApp(phone);
  await press('Citizen watch');
  await press('Make a report');
  await fillForm();
  await takePhoto(phone);
  await press('Send report');
  await screen.findByText('Queued');
  return phone;
}

/** Returns the report as the server holds it. */
async function restoreNetwork(phone) {
  await act(async () => phone.network.setOnline(true));
  await screen.findByText('Sent', {}, { timeout: 60_000 });
  const headers = { 'X-Installation-Token': await phone.secureStorage.read('installationToken') };
  const [report] = await (await fetch(`${phone.addresses.apiUrl}/reports`, { headers })).json();
  return report;
}

it('shows a snow report with a photo as queued in airplane mode', async () => {
  await submitInAirplaneMode();

  expect(screen.getByText('It has reached nobody yet')).toBeOnTheScreen();
});

it('sends it when the network returns, and shows a deadline 24 hours later', async () => {
  const { receivedAt } = await restoreNetwork(await submitInAirplaneMode());

  const deadlineTime = formatTime(Date.parse(receivedAt) + DAY_MS, 'en');
  expect(screen.getByText(new RegExp(`^Deadline: .* at ${deadlineTime}$`))).toBeOnTheScreen();
  expect(screen.getByText('24 hours left.')).toBeOnTheScreen();
});

it('mails it to the duty address with its photo', async () => {
  const { serverId } = await restoreNetwork(await submitInAirplaneMode());

  await waitFor(
    async () => {
      const mails = await (await fetch(`http://${LOOPBACK_HOST}:${PORTS.console}/api/mail`)).json();
      expect(mails.filter(({ subject }) => subject.includes(serverId))).toMatchObject([
        { to: 'permanence@isere.example', attachments: [{ size: JPEG_BYTES.length }] },
      ]);
    },
    { timeout: 60_000, interval: 250 },
  );
});
