import type { Language } from '@parvis/contract/primitives';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../../constants/theme';
import { LanguageContext } from '../../hooks/use-strings';
import { ThemeContext } from '../../hooks/use-theme';
import type { ThemePreference } from '../../services/device/system';

interface AppearanceProviderProps {
  theme: ThemePreference;
  language: Language;
  children: ReactNode;
}

export function AppearanceProvider({
  theme,
  language,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <LanguageContext value={language}>{children}</LanguageContext>
    </ThemeContext>
  );
}
