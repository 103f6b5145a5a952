import type { Language } from '@parvis/contract/primitives';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, PixelRatio } from 'react-native';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface SystemService {
  getLanguage(): Language;
  getFontScale(): number;
  /** Makes native views, such as the keyboard and pickers, follow the app's theme. */
  setColorScheme(theme: ThemePreference): void;
  playSuccessHaptic(): void;
  playSelectionHaptic(): void;
  hideSplashScreen(): void;
}

/** A phone without a haptic engine rejects the call, which needs no handling. */
function ignoreHapticError(): void {}

export const deviceSystem: SystemService = {
  getLanguage: () => (getLocales()[0].languageCode === 'fr' ? 'fr' : 'en'),
  getFontScale: () => PixelRatio.getFontScale(),
  setColorScheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  playSuccessHaptic() {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreHapticError);
  },
  playSelectionHaptic() {
    Haptics.selectionAsync().catch(ignoreHapticError);
  },
  hideSplashScreen: () => SplashScreen.hide(),
};
