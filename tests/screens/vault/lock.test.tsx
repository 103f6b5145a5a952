import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  launchApp,
  press,
  pressTab,
  restartApp,
  setAppState,
  typeText,
} from '../../support/app';
import { storeDocument } from '../../support/vault';

const LOCKED_TITLE = 'Your papers are locked';
const SWITCH_NAME = 'Lock my papers';

let phone;
let documentId;

const queryAnyText = (text) => screen.queryByText(text, { includeHiddenElements: true });
const findSwitch = (checked) => screen.findByRole('switch', { name: SWITCH_NAME, checked });

async function setUpPhone(vaultLock) {
  phone = await createPhone({ language: 'en', settings: { vaultLock } });
  documentId = (await storeDocument(phone, { type: 'passport', label: 'Inès' })).id;
}

async function cycleAppState() {
  await setAppState('background');
  await setAppState('active');
}

async function toggleLock(isOn) {
  const lockSwitch = await findSwitch(!isOn);
  await act(async () => fireEvent(lockSwitch, 'valueChange', isOn));
}

describe('with the lock on', () => {
  beforeEach(() => setUpPhone(true));

  it('decrypts nothing for a deep link while the prompt is open', async () => {
    phone.biometrics.authenticate.mockReturnValue(new Promise(() => undefined));
    const createCipher = jest.spyOn(phone, 'createCipher');

    await launchApp(phone, `vault/${documentId}`);

    await screen.findByText(LOCKED_TITLE);
    expect(createCipher).not.toHaveBeenCalled();
  });

  it('decrypts nothing ahead of the vault’s opening', async () => {
    const createCipher = jest.spyOn(phone, 'createCipher');

    await launchApp(phone);

    await waitFor(() => expect(phone.api.listRequests('GET /offices')).toHaveLength(1));
    expect(createCipher).not.toHaveBeenCalled();
  });

  it('reveals nothing on Back after a cancelled prompt', async () => {
    await launchApp(phone, 'vault');
    await press(/Inès/);
    phone.biometrics.authenticate.mockResolvedValue('cancelled');
    await cycleAppState();

    await press('Back');

    await screen.findByText(LOCKED_TITLE);
    expect(queryAnyText(/Inès/)).toBeNull();
  });

  it('prompts once more on return from the background', async () => {
    await launchApp(phone, 'vault');
    await press(/Inès/);

    await cycleAppState();

    await screen.findByRole('heading', { name: 'Inès' });
    expect(phone.biometrics.authenticate).toHaveBeenCalledTimes(2);
  });

  it('hides an open sheet in the background', async () => {
    await launchApp(phone, `vault/${documentId}`);
    await press('Delete the document');
    await screen.findByText('Delete this document?');

    await setAppState('background');

    expect(queryAnyText('Delete this document?')).toBeNull();
  });

  it('retains a half-filled form across locking', async () => {
    await launchApp(phone, 'vault');
    await press('Add a document');
    await typeText('Number (optional)', '19FR7');
    await setAppState('background');
    expect(
      screen.queryByLabelText('Number (optional)', { includeHiddenElements: true }),
    ).toBeNull();

    await setAppState('active');

    expect(await screen.findByLabelText('Number (optional)')).toHaveDisplayValue('19FR7');
  });

  it('asks before Back on the lock screen discards a form', async () => {
    await launchApp(phone, 'vault');
    await press('Add a document');
    await typeText('Number (optional)', '19FR7');
    phone.biometrics.authenticate.mockResolvedValue('cancelled');
    await cycleAppState();

    await press('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('retains the watermark recipient across locking', async () => {
    await launchApp(phone, `vault/${documentId}`);
    await press('Share');
    await typeText(/^Watermark recipient/, 'Agence');

    await cycleAppState();

    expect(await screen.findByLabelText(/^Watermark recipient/)).toHaveDisplayValue('Agence');
  });

  it('stays locked and says why if the passcode was removed', async () => {
    phone.biometrics.authenticate.mockResolvedValue('no_passcode');

    await launchApp(phone, 'vault');

    expect(await screen.findByText(/First set a passcode/)).toBeOnTheScreen();
  });

  it('hides a checklist match once locked', async () => {
    await launchApp(phone, 'vault');
    await screen.findByText('Inès');
    await act(async () =>
      phone.notifications.tapNotification('parvis://procedures/passport-adult-renewal'),
    );
    await screen.findByText('In your papers: passport');

    await cycleAppState();

    expect(queryAnyText(/In your papers/)).toBeNull();
  });

  it('turns off after authentication', async () => {
    await launchApp(phone, 'settings');

    await toggleLock(false);

    expect(await findSwitch(false)).toBeOnTheScreen();
  });

  it('stays on if that authentication is cancelled', async () => {
    phone.biometrics.authenticate.mockResolvedValue('cancelled');
    await launchApp(phone, 'settings');

    await toggleLock(false);
    await restartApp(phone, 'settings');

    expect(await findSwitch(true)).toBeOnTheScreen();
  });
});

describe('with the lock off', () => {
  beforeEach(() => setUpPhone(false));

  it('hides the vault, and no other tab, from the app switcher', async () => {
    await launchApp(phone, 'vault');
    await waitFor(() => expect(phone.screenPrivacy.isProtected()).toBe(true));

    await pressTab('Home');

    expect(phone.screenPrivacy.isProtected()).toBe(false);
  });

  it('turns on', async () => {
    await launchApp(phone, 'settings');

    await toggleLock(true);

    expect(await findSwitch(true)).toBeOnTheScreen();
  });

  it('does not turn on without a device passcode', async () => {
    phone.biometrics.hasPasscode.mockResolvedValue(false);
    await launchApp(phone, 'settings');

    await toggleLock(true);

    await screen.findByText(/First set a passcode/);
    expect(await findSwitch(false)).toBeOnTheScreen();
  });
});
