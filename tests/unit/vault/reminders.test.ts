import { addDays } from '../../../src/domain/calendar-date';
import { MAX_SCHEDULED_REMINDERS, reconcileReminders } from '../../../src/services/vault/reminders';
import { saveDocument } from '../../../src/services/vault/write-documents';
import { listRecords } from '../../../src/storage/vault/records';
import { buildInput } from '../../support/vault';
import { createVaultFixture } from '../../support/vault-fixture';

let vault;
let notifications;

const listDates = () => [...notifications.scheduled.values()].map(({ date }) => date);

async function saveAndReconcile(id, fields) {
  await saveDocument(vault, id, buildInput(fields));
  await reconcileReminders(vault, 'en');
  return (await listRecords(vault.database))[0].id;
}

function deliverReminders(instant) {
  jest.setSystemTime(new Date(instant));
  notifications.scheduled.clear();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T10:00') });
  vault = await createVaultFixture();
  notifications = vault.services.notifications;
});
afterEach(() => jest.useRealTimers());

it('names the type and date, and neither the label nor the number', async () => {
  const id = await saveAndReconcile(null, {
    expiresOn: '2027-06-01',
    label: 'Inès',
    number: 'X4R',
  });

  expect([...notifications.scheduled.values()]).toEqual([
    {
      id: `vault-${id}`,
      channelId: 'vault-reminders',
      title: 'Your ID card is due to expire',
      body: 'It is valid until 1\u00A0June 2027. Prepare the renewal.',
      url: `parvis://vault/${id}`,
      date: new Date('2027-04-02T09:00'),
    },
  ]);
});

it('reschedules after an edit of the expiry date', async () => {
  const id = await saveAndReconcile(null, { expiresOn: '2027-06-01' });

  await saveAndReconcile(id, { expiresOn: '2027-07-01' });

  expect(listDates()).toEqual([new Date('2027-05-02T09:00')]);
});

it('cancels after the expiry date is cleared', async () => {
  const id = await saveAndReconcile(null, { expiresOn: '2027-06-01' });

  await saveAndReconcile(id, { expiresOn: null });

  expect(listDates()).toEqual([]);
});

it('restores a reminder that the system has dropped', async () => {
  await saveAndReconcile(null, { expiresOn: '2027-06-01' });
  notifications.scheduled.clear();

  await reconcileReminders(vault, 'en');

  expect(listDates()).toHaveLength(1);
});

it('does not repeat a fired reminder, even after an edit of the label', async () => {
  const id = await saveAndReconcile(null, { expiresOn: '2027-02-10' });
  deliverReminders('2027-01-12T09:01');

  await saveAndReconcile(id, { expiresOn: '2027-02-10', label: 'Renamed' });

  expect(listDates()).toEqual([]);
});

it('schedules again for a renewed document', async () => {
  const id = await saveAndReconcile(null, { expiresOn: '2027-02-10' });
  deliverReminders('2027-01-12T09:01');

  await saveAndReconcile(id, { expiresOn: '2037-02-10' });

  expect(listDates()).toEqual([new Date('2036-12-12T09:00')]);
});

it('does not cancel a due reminder that the system has yet to deliver', async () => {
  await saveAndReconcile(null, { expiresOn: '2027-02-10' });
  jest.setSystemTime(new Date('2027-01-12T09:01'));

  await reconcileReminders(vault, 'en');

  expect(listDates()).toEqual([new Date('2027-01-12T09:00')]);
});

it('schedules a missed reminder once notifications are allowed', async () => {
  notifications.setPermission('blocked');
  await saveAndReconcile(null, { expiresOn: '2027-02-10' });
  jest.setSystemTime(new Date('2027-01-20T10:00'));
  notifications.setPermission('granted');

  await reconcileReminders(vault, 'en');

  expect(listDates()).toEqual([new Date('2027-01-21T09:00')]);
});

it('cancels only its own obsolete notifications', async () => {
  await notifications.schedule({ id: 'vault-deleted' }, new Date('2030-01-01'));
  await notifications.schedule({ id: 'alert-1' }, new Date('2030-01-01'));

  await reconcileReminders(vault, 'en');

  expect(await notifications.listScheduledIds()).toEqual(['alert-1']);
});

it('schedules only the soonest reminders beyond the limit', async () => {
  for (let index = 0; index < MAX_SCHEDULED_REMINDERS; index += 1) {
    await saveDocument(vault, null, buildInput({ expiresOn: addDays('2028-01-01', index) }));
  }

  await saveAndReconcile(null, { expiresOn: '2035-01-01' });

  expect(listDates()).toHaveLength(MAX_SCHEDULED_REMINDERS);
  expect(listDates().filter((date) => date.getFullYear() > 2028)).toEqual([]);
});
