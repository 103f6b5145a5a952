import { HOUR_MS } from '@parvis/contract/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renameSync } from 'node:fs';
import path from 'node:path';
import { Keyboard, View } from 'react-native';
import { SAMPLE_POSITION } from '../../../dev/stand-ins/device/location';
import { enqueueReport, markSent } from '../../../src/storage/reports/reports';
import {
  accessDatabase,
  createPhone,
  launchApp,
  press,
  restartApp,
  setAppState,
  setSystemTime,
  typeText,
} from '../../support/app';
import { createTestFileStore } from '../../support/file-store';
import { fillForm, storeReport, takePhoto } from '../../support/reports/app';
import {
  ADDRESS,
  createNewReport,
  createReceipt,
  DESCRIPTION,
} from '../../support/reports/fixtures';
import { JPEG_BYTES, PHOTO } from '../../support/reports/photo';

const PHOTO_BASE64 = JPEG_BYTES.toString('base64');

let phone;

const acceptReport = (_request, response) => response.status(201).json(createReceipt());
const refuseReport = (code) => (_request, response) =>
  response.status(400).json({ error: { code, message: 'Refused' } });
const getPastInstant = (hourCount) => new Date(Date.now() - hourCount * HOUR_MS).toISOString();
const listSubmissions = () => phone.api.listRequests('POST /reports').map(({ body }) => body);
const listPhotoFiles = () => phone.documentFiles.listFiles('reports');
const openForm = () => launchApp(phone, 'reports/new');

function InspectableMap(props) {
  return <View testID="map" {...props} />;
}

async function submitForm() {
  await press('Send report');
  await screen.findByText('Sent');
  return listSubmissions().at(-1);
}

beforeEach(async () => {
  phone = await createPhone({
    language: 'en',
    routes: { 'POST /reports': acceptReport, 'GET /reports': [] },
  });
  phone.Map = InspectableMap;
});

describe('form', () => {
  it('calls 112 after a confirmation', async () => {
    await openForm();
    await press('Call 112');
    await screen.findByText('European emergency number');
    fireEvent.press(screen.getAllByRole('button', { name: 'Call 112' }).at(-1));
    expect(phone.links.openUrl).toHaveBeenCalledWith('tel:112');
  });

  it('offers eight categories', async () => {
    await openForm();
    expect(await screen.findAllByRole('radio')).toHaveLength(8);
  });

  it('counts the description after trimming, an emoji as one', async () => {
    await openForm();
    await typeText('Description', '  Crue 🌊  ');
    expect(screen.getByText('6 of 500')).toBeOnTheScreen();
  });

  it('shows every missing field at once', async () => {
    await openForm();
    await press('Send report');
    expect(await screen.findAllByRole('alert')).toHaveLength(3);
  });

  it('queues one report on a double tap', async () => {
    await openForm();
    await fillForm();
    const button = screen.getByRole('button', { name: 'Send report' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Sent');
    expect(listSubmissions()).toHaveLength(1);
  });

  async function failPhotoSave() {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    phone.documentFiles.write = jest.fn().mockRejectedValue(new Error('ENOSPC'));
    phone.photos.pickPhoto.mockResolvedValue({ status: 'picked', photo: PHOTO });
    await openForm();
    await press(/^Take a photo/);
  }

  it('keeps the form and says so when the photo cannot be saved', async () => {
    await failPhotoSave();
    expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('closes the keyboard, which would cover the failure of a save', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await failPhotoSave();
    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
  });

  it('announces the spent quota on opening, and disables sending', async () => {
    setSystemTime('2027-01-11T09:30:00Z');
    const instant = '2027-01-11T09:00:00.000Z';
    for (let index = 0; index < 5; index += 1) {
      await storeReport(phone, { createdAt: instant, sentAt: instant });
    }
    await openForm();
    expect(await screen.findByText(/send it from 11:00/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });
});

describe('location', () => {
  const MOVED_PIN = { lat: 45.2, lng: 5.7 };

  async function openFormWithPin() {
    phone.location.setPermission('granted');
    await openForm();
    const map = await screen.findByTestId('map');
    await fillForm();
    return map;
  }

  it('sends the GPS position', async () => {
    await openFormWithPin();
    expect(await submitForm()).toMatchObject({
      lat: SAMPLE_POSITION.lat,
      lng: SAMPLE_POSITION.lng,
    });
  });

  it('sends the pin as moved on the map', async () => {
    fireEvent(await openFormWithPin(), 'pinChange', MOVED_PIN);
    expect(await submitForm()).toMatchObject(MOVED_PIN);
  });

  describe('with an approximate position', () => {
    beforeEach(() => {
      phone.location.getPosition = async () => ({ ...SAMPLE_POSITION, accuracyMeters: 3000 });
    });

    it('asks for the exact spot', async () => {
      await openFormWithPin();
      expect(screen.getByText('Approximate location')).toBeOnTheScreen();
    });

    it('stops asking once the pin is moved', async () => {
      fireEvent(await openFormWithPin(), 'pinChange', MOVED_PIN);
      expect(screen.queryByText('Approximate location')).toBeNull();
    });
  });

  it('returns the pin to the GPS position on request', async () => {
    fireEvent(await openFormWithPin(), 'pinChange', MOVED_PIN);
    await press('Use my location');
    await waitFor(() => expect(screen.getByTestId('map').props.pin.lat).toBe(SAMPLE_POSITION.lat));
  });

  it('does not move a resumed draft’s pin', async () => {
    fireEvent(await openFormWithPin(), 'pinChange', MOVED_PIN);
    await restartApp(phone, 'reports/new');
    await screen.findByText('Tap the map to move the pin.');
    expect(await submitForm()).toMatchObject(MOVED_PIN);
  });

  it('sends no coordinates after the pin is removed', async () => {
    await openFormWithPin();
    await press('Remove the pin');
    expect(await submitForm()).toMatchObject({ lat: null, lng: null });
  });

  it('sends an address when location is refused', async () => {
    phone.location.setPermission('blocked');
    await openForm();
    await screen.findByText('Location not allowed');
    await fillForm();
    expect(await submitForm()).toMatchObject({ lat: null, address: ADDRESS });
  });

  it('asks for the address when GPS fails', async () => {
    phone.location.setPermission('granted');
    phone.location.getPosition = jest.fn().mockRejectedValue(new Error('Location is off'));
    await openForm();
    expect(await screen.findByText('Location not found')).toBeOnTheScreen();
  });
});

describe('photo', () => {
  it('offers the system settings when the camera is refused', async () => {
    phone.photos.pickPhoto.mockResolvedValue({ status: 'denied' });
    await openForm();
    await press(/^Take a photo/);
    await press('Open settings');
    expect(phone.links.openSystemSettings).toHaveBeenCalled();
  });

  it('sends without a photo when the camera is refused', async () => {
    phone.photos.pickPhoto.mockResolvedValue({ status: 'denied' });
    await openForm();
    await fillForm();
    await press(/^Take a photo/);
    await screen.findByText('Camera not allowed');
    expect((await submitForm()).photoBase64).toBeNull();
  });

  it('keeps no file of a replaced photo', async () => {
    await openForm();
    await fillForm();
    await takePhoto(phone);
    await press(/^Remove photo/);
    await takePhoto(phone);
    await submitForm();
    expect(await listPhotoFiles()).toHaveLength(1);
  });
});

describe('draft', () => {
  async function killAppWithCameraOpen() {
    phone.photos.pickPhoto.mockReturnValueOnce(new Promise(() => undefined));
    await press(/^Take a photo/);
    await waitFor(() => expect(phone.photos.pickPhoto).toHaveBeenCalled());
  }

  it('survives a restart with its photo', async () => {
    await openForm();
    await fillForm();
    await takePhoto(phone);
    await restartApp(phone, 'reports');
    await press('Continue my draft');
    expect(await submitForm()).toMatchObject({
      description: DESCRIPTION,
      photoBase64: PHOTO_BASE64,
    });
  });

  it('recovers the photo taken while the app was killed', async () => {
    await openForm();
    await fillForm();
    await killAppWithCameraOpen();
    phone.photos.recoverPendingPhoto.mockResolvedValueOnce(PHOTO);
    await restartApp(phone, 'reports/new');
    expect(await submitForm()).toMatchObject({
      description: DESCRIPTION,
      photoBase64: PHOTO_BASE64,
    });
  });

  it('does not hold back the alert sync while its photo is being recovered', async () => {
    await openForm();
    await killAppWithCameraOpen();
    phone.photos.recoverPendingPhoto.mockReturnValue(new Promise(() => undefined));

    await restartApp(phone);

    await waitFor(() => expect(phone.photos.recoverPendingPhoto).toHaveBeenCalled());
    const requestCount = phone.api.listRequests('GET /alerts').length;
    await waitFor(() =>
      expect(phone.api.listRequests('GET /alerts').length).toBeGreaterThan(requestCount),
    );
  });

  it('ignores a pending photo if its own picker had closed', async () => {
    await openForm();
    await fillForm();
    await press(/^Take a photo/);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send report' })).toBeEnabled());
    phone.photos.recoverPendingPhoto.mockResolvedValue(PHOTO);
    await restartApp(phone, 'reports/new');
    expect((await submitForm()).photoBase64).toBeNull();
  });

  it('ignores a pending photo in the second launch after the kill', async () => {
    await openForm();
    await fillForm();
    await killAppWithCameraOpen();
    await restartApp(phone);
    await screen.findByText(/Your draft is waiting/);
    phone.photos.recoverPendingPhoto.mockResolvedValue(PHOTO);
    await restartApp(phone, 'reports/new');
    expect((await submitForm()).photoBase64).toBeNull();
  });

  it('is deleted with its photo', async () => {
    await launchApp(phone, 'reports');
    await press('Make a report');
    await takePhoto(phone);
    await press('Delete draft');
    await press('Delete');
    await screen.findByText('No reports');
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('starts empty after a submission', async () => {
    await launchApp(phone, 'reports');
    await press('Make a report');
    await fillForm();
    await submitForm();
    await press('Back');
    await press('Make a report');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });
});

describe('queue', () => {
  it('makes no request without a report', async () => {
    await launchApp(phone, 'reports');
    await screen.findByText('No reports');
    await setAppState('active');
    expect(phone.api.listRequests().filter(({ route }) => route.endsWith('/reports'))).toEqual([]);
  });

  it('sends on launch', async () => {
    await storeReport(phone);
    await launchApp(phone);
    expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  });

  it('sends on return to the foreground', async () => {
    await launchApp(phone, 'reports');
    await screen.findByText('No reports');
    await storeReport(phone);
    await setAppState('active');
    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  it('uploads the photo after the cache is cleared and the document directory has moved', async () => {
    phone.network.setOnline(false);
    await openForm();
    await fillForm();
    await takePhoto(phone);
    await press('Send report');
    await screen.findByText('Queued');
    await screen.unmountAsync();

    const movedDirectory = path.join(phone.directory, 'moved-documents');
    renameSync(path.join(phone.directory, 'documents'), movedDirectory);
    phone.documentFiles = createTestFileStore(movedDirectory);
    await phone.cacheFiles.removeDirectory('');
    phone.network.setOnline(true);
    await launchApp(phone);

    await screen.findByText('Report sent');
    expect(listSubmissions()).toMatchObject([{ photoBase64: PHOTO_BASE64 }]);
  });

  it('says when a rate-limited report is next tried', async () => {
    setSystemTime('2027-01-11T09:00:00Z');
    phone.api.routes['POST /reports'] = (_request, response) =>
      response.status(429).set('Retry-After', '1830').end();
    await launchApp(phone, `reports/${await storeReport(phone)}`);
    expect(await screen.findByText(/Next attempt today at 10:30/)).toBeOnTheScreen();
  });

  it('sends a refused report again under the same localId after an edit', async () => {
    phone.api.routes['POST /reports'] = refuseReport('invalid_request');
    const localId = await storeReport(phone);
    await launchApp(phone, `reports/${localId}`);
    await screen.findByText(/refused the text or the location/);
    phone.api.routes['POST /reports'] = acceptReport;
    await press('Edit');
    await typeText('Description', 'A corrected description.');
    expect(await submitForm()).toMatchObject({ localId, description: 'A corrected description.' });
  });

  it('deletes a refused report', async () => {
    phone.api.routes['POST /reports'] = refuseReport('invalid_photo');
    await storeReport(phone);
    await launchApp(phone, 'reports');
    await screen.findByText('Needs a change');
    await press(/Snow/);
    await press('Delete report');
    await press('Delete');
    expect(await screen.findByText('No reports')).toBeOnTheScreen();
  });
});

describe('follow-up', () => {
  function serveProgress(localId, progress) {
    const nullFields = {
      forwardedAt: null,
      forwardedTo: null,
      resolvedAt: null,
      resolutionNote: null,
    };
    phone.api.routes['GET /reports'] = [{ ...nullFields, localId, ...progress }];
  }

  async function openSentReport(ageHours, progress) {
    const localId = await storeReport(phone, { sentAt: getPastInstant(ageHours) });
    serveProgress(localId, progress);
    await launchApp(phone, `reports/${localId}`);
    return localId;
  }

  it('names the body that a report was forwarded to', async () => {
    await openSentReport(2, {
      status: 'forwarded',
      forwardedTo: 'Road services',
      forwardedAt: getPastInstant(1),
    });
    expect(await screen.findByText('Forwarded to: Road services')).toBeOnTheScreen();
  });

  it('shows the reason of a rejection', async () => {
    await openSentReport(2, { status: 'rejected', resolutionNote: 'Private land.' });
    expect(await screen.findByText('Private land.')).toBeOnTheScreen();
  });

  it('labels an open report overdue after its deadline', async () => {
    await openSentReport(25, { status: 'received' });
    expect(await screen.findByText('Overdue')).toBeOnTheScreen();
  });

  it('deletes an overdue report, which may never be closed', async () => {
    await openSentReport(25, { status: 'received' });
    await press('Delete report');
    await press('Delete');
    await restartApp(phone, 'reports');
    expect(await screen.findByText('No reports')).toBeOnTheScreen();
  });

  it('syncs on return to the foreground', async () => {
    const localId = await openSentReport(1, { status: 'received' });
    await screen.findByText('Received');
    serveProgress(localId, { status: 'closed' });
    await setAppState('background');
    await setAppState('active');
    expect(await screen.findByText('Closed')).toBeOnTheScreen();
  });

  it('keeps the last status under a notice when the sync fails', async () => {
    await openSentReport(1, { status: 'received' });
    await screen.findByText('Received');
    delete phone.api.routes['GET /reports'];
    await restartApp(phone, 'reports');
    await screen.findByText('Service unreachable.');
    expect(screen.getByText('Received')).toBeOnTheScreen();
  });

  it('renders at most one page of 500 reports', async () => {
    await accessDatabase(phone, async (database) => {
      for (let index = 0; index < 500; index += 1) {
        const report = createNewReport();
        await enqueueReport(database, report);
        await markSent(database, report.localId, createReceipt(getPastInstant(24 * 365)));
      }
    });
    await launchApp(phone, 'reports');
    expect((await screen.findAllByText(DESCRIPTION)).length).toBeLessThanOrEqual(20);
  });

  it('explains a link to an unknown report', async () => {
    await launchApp(phone, 'reports/unknown');
    expect(await screen.findByText('Report not found')).toBeOnTheScreen();
  });
});
