import { act, screen, waitFor } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import {
  createPhone,
  launchApp,
  press,
  pressTab,
  restartApp,
  setAppState,
  setSystemTime,
  typeText,
} from '../../support/app';
import { createJpegPhoto, createPhoto, storeDocument } from '../../support/vault';
import { addIdCard, chooseExpiryDate, takeFrontPhoto } from '../../support/vault-editor';

const LABEL_FIELD = 'Label (optional)';
const LEAD_TIME_FIELD = 'Reminder, in days before expiry';
/** What other features request after a launch, on any screen. */
const BACKGROUND_ROUTES = [
  'GET /departments',
  'GET /alerts',
  'GET /news',
  'GET /procedures',
  'GET /offices',
  'GET /emergencyContacts',
  'PUT /pushRegistration',
];

let phone;

async function openDocument(fields) {
  const record = await storeDocument(phone, fields);
  await launchApp(phone, `vault/${record.id}`);
}

async function openEditor() {
  await launchApp(phone, 'vault');
  await press('Add a document');
}

beforeEach(async () => {
  setSystemTime('2027-01-11T10:00');
  phone = await createPhone({ language: 'en' });
});

describe('the list', () => {
  it('says that documents stay on this phone and are not valid identity documents', async () => {
    await launchApp(phone, 'vault');

    expect(await screen.findByText(/only on this phone.*not a valid identity/)).toBeOnTheScreen();
  });

  it('shows the most urgent document first', async () => {
    await storeDocument(phone, { expiresOn: '2027-01-11' });
    await storeDocument(phone, { expiresOn: '2034-06-14' });
    await storeDocument(phone, { expiresOn: '2026-11-02' });
    await launchApp(phone, 'vault');

    const chips = await screen.findAllByText(/^(Expired|Expires today|Valid)$/);

    expect(chips.map((chip) => chip.props.children)).toEqual(['Expired', 'Expires today', 'Valid']);
  });

  it('reads thumbnails and no full-size image', async () => {
    const { thumbnail, front } = await storeDocument(phone);
    const read = jest.spyOn(phone.documentFiles, 'read');

    await launchApp(phone, 'vault');

    await waitFor(() => expect(read).toHaveBeenCalledWith(thumbnail.path));
    expect(read).not.toHaveBeenCalledWith(front.path);
  });

  it('says that no reminder will come until notifications are allowed', async () => {
    await storeDocument(phone, { expiresOn: '2034-06-14' });
    await launchApp(phone, 'vault');
    await screen.findByText('No reminder will come');

    await press('Allow notifications');

    await waitFor(() => expect(phone.notifications.scheduled.size).toBe(1));
    expect(screen.queryByText('No reminder will come')).toBeNull();
  });

  it('offers a retry when the keychain is unavailable', async () => {
    await storeDocument(phone, { label: 'Inès' });
    const { read } = phone.secureStorage;
    const readMock = jest.spyOn(phone.secureStorage, 'read');
    readMock.mockRejectedValue(new Error('Unavailable'));
    await launchApp(phone, 'vault');
    await screen.findByText('Your papers will not open');
    readMock.mockImplementation(read);

    await press('Try again');

    expect(await screen.findByText('Inès')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  it('shows an error beside each invalid field', async () => {
    await openEditor();
    await typeText(LEAD_TIME_FIELD, '366');

    await press('Save');

    expect(await screen.findByText('Choose the type of document.')).toBeOnTheScreen();
    expect(screen.getByText('Add a photo of the front.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number of days between 0 and 365.')).toBeOnTheScreen();
  });

  it('links to the system settings when the camera is refused', async () => {
    phone.photos.pickPhoto.mockResolvedValue({ status: 'denied' });
    await openEditor();

    await press('Take a photo, Front');
    await press('Open settings');

    expect(phone.links.openSystemSettings).toHaveBeenCalled();
  });

  it('offers a lead time of 120 days for a residence permit', async () => {
    await openEditor();
    await press('Residence permit', 'radio');

    await press('Remind me 120 days before');

    expect(screen.getByLabelText(LEAD_TIME_FIELD)).toHaveDisplayValue('120');
  });

  it('shows the rescheduled reminder after an edit', async () => {
    await openDocument({ expiresOn: '2027-02-10' });
    await press('Edit');
    await chooseExpiryDate('2027-05-27');

    await press('Save');

    expect(await screen.findByText('Due on 28 March at 09:00')).toBeOnTheScreen();
  });

  it('retains the form when the save fails', async () => {
    await openEditor();
    await press('Passport', 'radio');
    await takeFrontPhoto(phone);
    await typeText(LABEL_FIELD, 'Inès');
    jest.spyOn(phone.crypto, 'computeSha256').mockRejectedValueOnce(new Error('Failed'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await press('Save');

    await screen.findByText(/^Could not save/);
    expect(screen.getByLabelText(LABEL_FIELD)).toHaveDisplayValue('Inès');
  });

  it('discards changes, and their draft, only after confirmation', async () => {
    await openEditor();
    await takeFrontPhoto(phone);

    await press('Back');
    await press('Leave without saving');

    await screen.findByText('Your papers, close at hand');
    await waitFor(async () =>
      expect(await phone.documentFiles.listFiles('vault-drafts')).toEqual([]),
    );
  });

  it('resumes a form after the system ends the app in the background', async () => {
    await openEditor();
    await typeText(LABEL_FIELD, 'Inès');
    await setAppState('background');
    await waitFor(async () =>
      expect(await phone.documentFiles.listFiles('vault-drafts')).toHaveLength(1),
    );
    await restartApp(phone, 'vault');

    await press('Resume');

    expect(await screen.findByLabelText(LABEL_FIELD)).toHaveDisplayValue('Inès');
  });
});

describe('a document', () => {
  it('opens either side in the viewer', async () => {
    await openDocument({ back: createPhoto('back') });
    await pressTab('Back side');
    await screen.findByRole('button', { name: 'Enlarge, Back side', disabled: false });

    await press('Enlarge, Back side');

    expect(await screen.findByLabelText('ID card, Back side')).toBeOnTheScreen();
  });

  it('says that its file is damaged', async () => {
    const { id, front } = await storeDocument(phone);
    await phone.documentFiles.write(front.path, new Uint8Array(64));

    await launchApp(phone, `vault/${id}`);

    expect(await screen.findByText('Damaged file')).toBeOnTheScreen();
  });

  it('can be photographed again after its key is lost', async () => {
    await storeDocument(phone);
    await phone.secureStorage.remove('vaultKey');
    await launchApp(phone, 'vault');
    await press(/Unreadable/);
    await press('Replace');
    await takeFrontPhoto(phone);

    await press('Save');

    expect(
      await screen.findByRole('button', { name: 'Enlarge, Front', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('says so if the link names a deleted document', async () => {
    await launchApp(phone, 'vault/unknown');

    expect(await screen.findByText('Document not found')).toBeOnTheScreen();
  });

  async function shareDocument() {
    await openDocument({ front: await createJpegPhoto('navy') });
    await press('Share');
    await press('Send by e-mail or SMS');
    await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalled());
    return fileURLToPath(phone.sharing.shareFile.mock.lastCall[0]);
  }

  it('removes a shared file with its document', async () => {
    const filePath = await shareDocument();
    await press('Back');

    await press('Delete the document');
    await press('Delete');

    await waitFor(() => expect(existsSync(filePath)).toBe(false));
  });

  it('retains a shared file until the next launch', async () => {
    const filePath = await shareDocument();
    expect(existsSync(filePath)).toBe(true);

    await restartApp(phone);

    await waitFor(() => expect(existsSync(filePath)).toBe(false));
  });

  it('is added, shared and deleted without a request', async () => {
    await launchApp(phone, 'vault');
    await screen.findByText('Your papers, close at hand');

    await addIdCard(phone, '2027-02-10');
    await press(/^ID card/);
    await press('Share');
    await press(/The front/, 'radio');
    await press('Send by e-mail or SMS');
    await waitFor(() => expect(phone.sharing.shareFile).toHaveBeenCalled());
    await press('Back');
    await press('Delete the document');
    await press('Delete');
    await screen.findByText('Your papers, close at hand');

    const requests = phone.api.listRequests();
    expect(requests.filter(({ route }) => !BACKGROUND_ROUTES.includes(route))).toEqual([]);
  });
});

describe('the procedures', () => {
  it('leads from a reminder to the chosen renewal', async () => {
    phone.notifications.setPermission('granted');
    await storeDocument(phone, { type: 'passport', expiresOn: '2027-02-10' });
    await launchApp(phone);
    await waitFor(() => expect(phone.notifications.scheduled.size).toBe(1));
    const [{ url }] = phone.notifications.scheduled.values();

    await act(async () => phone.notifications.tapNotification(url));
    await screen.findByText('Your passport expires in 30 days');
    await press('Prepare the renewal');
    await press(/For a child/);

    expect(
      await screen.findByRole('heading', { name: 'Renouveler un passeport' }),
    ).toBeOnTheScreen();
  });

  it('shows the filing window of a residence permit', async () => {
    await openDocument({ type: 'residence_permit', expiresOn: '2027-09-15' });

    expect(await screen.findByText(/apply from 15 May 2027 to 15 July 2027/)).toBeOnTheScreen();
  });

  it.each([
    ['2034-06-14', 'In your papers: passport'],
    ['2026-11-02', 'In your papers: your passport expired on 02/11/2026'],
  ])('marks the checklist item of a passport expiring on %s', async (expiresOn, expectedText) => {
    await storeDocument(phone, { type: 'passport', expiresOn });

    await launchApp(phone, 'procedures/passport-adult-renewal');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
