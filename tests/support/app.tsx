import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getEmulatorAddresses } from '../../dev/addresses';
import { App } from '../../src/App';
import { TAB_ROLE } from '../../src/components/ui/Touchable';
import { openDatabase } from '../../src/storage/database';
import { saveSettings } from '../../src/storage/settings';
import { hideToast } from '../../src/stores/toast-store';
import { startApiStub } from './api-stub';
import { createTestServices } from './test-services';

beforeEach(hideToast);

/** Runs `task` on the phone's database while the app is not running. */
export async function accessDatabase(phone, task) {
  const database = await openDatabase(phone.sqlDriver);
  try {
    return await task(database);
  } finally {
    await database.close();
  }
}

async function installApp(phone, { isOnboarded = true, settings = {} }) {
  const onboardedSettings = isOnboarded && { departmentCode: '38', isOnboardingComplete: true };
  await accessDatabase(phone, (database) =>
    saveSettings(database, { ...onboardedSettings, ...settings }),
  );
  return phone;
}

/** A phone whose API is a stub (`phone.api`). Options: routes, language, isOnboarded, settings. */
export async function createPhone(options = {}) {
  const api = await startApiStub(options.routes);
  const services = createTestServices({ ...getEmulatorAddresses(), apiUrl: api.url }, options);
  return installApp({ ...services, api }, options);
}

/** A phone in English whose API is the real functions in the emulators. */
export function createEmulatorPhone(options = {}) {
  const services = createTestServices(getEmulatorAddresses(), { language: 'en', ...options });
  return installApp(services, options);
}

/** Launches the app, on the deep link `path` if given, and waits for its first screen. */
export async function launchApp(phone, path?) {
  phone.links.getInitialUrl.mockResolvedValue(path ? `parvis://${path}` : null);
  phone.system.hideSplashScreen.mockClear();
  render(<App services={phone} />);
  await waitFor(() => expect(phone.system.hideSplashScreen).toHaveBeenCalled());
}

export async function restartApp(phone, path?) {
  await screen.unmountAsync();
  await launchApp(phone, path);
}

export async function press(name, role = 'button') {
  await fireEventOn(await screen.findByRole(role, { name }), 'press');
}

/** On iOS a tab has the button role, and differs from a tile by having a selected state. */
function findControl(role, name, isTab) {
  return waitFor(() => {
    const controls = screen
      .getAllByRole(role, { name })
      .filter(({ props }) => (props.accessibilityState.selected !== undefined) === isTab);
    expect(controls).toHaveLength(1);
    return controls[0];
  });
}

export function findTab(name) {
  return findControl(TAB_ROLE, name, true);
}

export function findTile(name) {
  return findControl('button', name, false);
}

export async function pressTab(name) {
  await fireEventOn(await findTab(name), 'press');
}

export async function typeText(label, text) {
  await fireEventOn(await screen.findByLabelText(label), 'changeText', text);
}

function fireEventOn(element, eventName, ...data) {
  return act(async () => void fireEvent(element, eventName, ...data));
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  return act(async () => AppState.emitChange(state));
}

/** Fixes `Date` at `instant` until the test ends; timers stay real. */
export function setSystemTime(instant) {
  jest.useFakeTimers({
    now: new Date(instant),
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'performance',
      'hrtime',
      'requestAnimationFrame',
      'cancelAnimationFrame',
    ],
  });
}

afterEach(() => jest.useRealTimers());
