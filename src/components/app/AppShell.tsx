import { PortalProvider } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useQueryRefetchTriggers } from '../../hooks/use-connectivity';
import { useServices } from '../../hooks/use-session';
import { useSetting } from '../../hooks/use-settings';

import { AlertTasks } from '../alerts/AlertTasks';
import { ReportTasks } from '../reports/ReportTasks';
import { VaultTasks } from '../vault/VaultTasks';
import { AppearanceProvider } from './AppearanceProvider';
import { OfflineDataSync } from './OfflineDataSync';
import { ToastHost } from './ToastHost';

/** Everything that needs an open session: screens, overlays and background tasks. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const { system } = useServices();
  const theme = useSetting('theme');
  const language = useSetting('language');
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  useQueryRefetchTriggers();
  useEffect(() => system.setColorScheme(theme), [system, theme]);

  return (
    <AppearanceProvider
      theme={theme}
      language={language === 'system' ? system.getLanguage() : language}
    >
      <PortalProvider>{children}</PortalProvider>
      <ToastHost />
      {isOnboardingComplete && (
        <>
          <OfflineDataSync />
          <AlertTasks />
          <ReportTasks />
          <VaultTasks />
        </>
      )}
    </AppearanceProvider>
  );
}
