import { screen } from '@testing-library/react-native';
import { addDays, getCalendarDate } from '../../src/domain/calendar-date';
import { createEmulatorPhone, launchApp, press } from '../support/app';
import { addIdCard } from '../support/vault-editor';

/** The lead time is left at its default of 60 days. */
async function addIdCardExpiringIn30Days() {
  const phone = await createEmulatorPhone();
  await launchApp(phone);
  await press('My papers');
  await screen.findByText('Your papers, close at hand');
  await addIdCard(phone, addDays(getCalendarDate(new Date()), 30));
  return phone;
}

it('shows "expires soon" and schedules one notification for an ID card expiring in 30 days', async () => {
  const phone = await addIdCardExpiringIn30Days();

  expect(await screen.findByRole('button', { name: /^ID card/ })).toHaveTextContent(/Expires soon/);
  expect(phone.notifications.scheduled.size).toBe(1);
});

it('cancels the notification when the document is deleted', async () => {
  const phone = await addIdCardExpiringIn30Days();

  await press(/^ID card/);
  await press('Delete the document');
  await press('Delete');

  await screen.findByText('Your papers, close at hand');
  expect(phone.notifications.scheduled.size).toBe(0);
});
