import type { LinkingOptions } from '@react-navigation/native';
import type { AppServices } from '../services/app-services';
import { MAIN_SCREENS, PUBLIC_SCREENS, type StackParamList } from './routes';

/** A tapped notification is handled as the deep link that it carries. */
export function createLinking(
  { links, notifications }: AppServices,
  isOnboardingComplete: boolean,
): LinkingOptions<StackParamList> {
  const screens = { ...PUBLIC_SCREENS, ...MAIN_SCREENS };
  const paths = Object.entries(screens).flatMap(([name, { path }]) => (path ? [[name, path]] : []));
  return {
    prefixes: ['parvis://'],
    config: {
      initialRouteName: isOnboardingComplete ? 'Tabs' : 'Welcome',
      screens: {
        Tabs: {
          screens: {
            Home: '',
            Procedures: 'procedures',
            Alerts: 'alerts',
            Vault: 'vault',
            Settings: 'settings',
          },
        },
        ...Object.fromEntries(paths),
      },
    },
    getInitialURL: async () => notifications.consumeLaunchUrl() ?? links.getInitialUrl(),
    subscribe(listener) {
      const unsubscribeFromUrls = links.subscribeToUrls(listener);
      const unsubscribeFromTaps = notifications.subscribeToTaps(listener);
      return () => {
        unsubscribeFromUrls();
        unsubscribeFromTaps();
      };
    },
  };
}
