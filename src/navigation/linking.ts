import type { LinkingOptions } from '@react-navigation/native';
import type { Session } from '../services/session';
import { MAIN_SCREENS, PUBLIC_SCREENS, type StackParamList } from './routes';

/** A tapped notification is handled as the deep link that it carries. */
export function createLinking(
  { services: { links, notifications }, restoreDeferredQueries }: Session,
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
    async getInitialURL() {
      const url = notifications.consumeLaunchUrl() ?? (await links.getInitialUrl());
      // A linked screen may show any cached query.
      if (url) await restoreDeferredQueries();
      return url;
    },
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
