import { configure } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

configure({ asyncUtilTimeout: 20_000 });

jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}));

// The library's own mock: the real sheet needs layout, and is covered by the browser tests.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

// Jest has no layout engine, so FlashList is told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

const appStateListeners = new Set<(state: string) => void>();
Object.assign(AppState, {
  addEventListener(eventName, listener) {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
  emitChange(state) {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  },
});
AccessibilityInfo.isReduceMotionEnabled = async () => false;

// React Native has idle callbacks, and its Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback);
globalThis.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);

beforeEach(() => {
  AppState.currentState = 'active';
});

// Real servers and SQLite answer between Testing Library's polls, where no act() can wrap them.
const logError = console.error;
console.error = (message, ...parameters) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...parameters);
};
