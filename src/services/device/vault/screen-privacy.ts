import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { logError } from '../../../utils/log-error';

export interface ScreenPrivacyService {
  /** Hides the app's content in the app switcher until the returned function is called. */
  protectScreen(): () => void;
}

const MAX_BLUR_INTENSITY = 1;

/** Android's secure flag blanks the app switcher's preview; iOS needs an overlay. */
function enableProtection(): Promise<void> {
  return Platform.OS === 'ios'
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.preventScreenCaptureAsync();
}

function disableProtection(): Promise<void> {
  return Platform.OS === 'ios'
    ? ScreenCapture.disableAppSwitcherProtectionAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export function createDeviceScreenPrivacy(): ScreenPrivacyService {
  let referenceCount = 0;
  return {
    protectScreen() {
      referenceCount += 1;
      if (referenceCount === 1) enableProtection().catch(logError);
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0) disableProtection().catch(logError);
      };
    },
  };
}
