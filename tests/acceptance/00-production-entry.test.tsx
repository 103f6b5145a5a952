import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { startApiStub } from '../support/api-stub';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'fr' }] }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-linking', () => ({
  getInitialURL: async () => null,
  addEventListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { createTestSqlDriver } = require('../support/sql-driver');
    const { executeScript, execute, close } = await createTestSqlDriver(':memory:').open();
    return { execAsync: executeScript, getAllAsync: execute, closeAsync: close };
  },
}));

// The launch must not evaluate these packages.
function mockForbiddenPackage() {
  throw new Error('A deferred package was evaluated during the launch');
}
jest.mock('react-native-maps', () => mockForbiddenPackage());
jest.mock('pdf-lib', () => mockForbiddenPackage());
jest.mock('firebase/auth', () => mockForbiddenPackage());

it('boots the production entry with the device adapters', async () => {
  process.env.EXPO_PUBLIC_API_URL = (await startApiStub()).url;
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'test-api-key';
  require('../../index');
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Isère' })).toBeEnabled();
});
