import { IsRestoringProvider } from '@tanstack/react-query';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useQueryRefetchTriggers } from '../../hooks/use-connectivity';
import { useServices } from '../../hooks/use-session';
import { useSetting } from '../../hooks/use-settings';
import { AlertTasks } from '../alerts/AlertTasks';
import { ReportTasks } from '../reports/ReportTasks';
import { VaultTasks } from '../vault/VaultTasks';
import { AppearanceProvider } from './AppearanceProvider';
import { ListPreloader } from './ListPreloader';
import { OfflineDataSync } from './OfflineDataSync';
import { SharedFileCleanup } from './SharedFileCleanup';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

interface AppShellProps {
  Navigator: ComponentType<{ onReady: () => void }>;
}

/** Everything that needs an open session: screens, overlays and background tasks. */
export function AppShell({ Navigator }: AppShellProps): ReactElement {
  const { system } = useServices();
  const theme = useSetting('theme');
  const language = useSetting('language');
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  // Queries and tasks wait for the first screen's frame, which shows cached data.
  const [isLaunching, setIsLaunching] = useState(true);
  useQueryRefetchTriggers();
  useEffect(() => system.setColorScheme(theme), [system, theme]);

  function finishLaunch(): void {
    system.hideSplashScreen();
    requestAnimationFrame(() => setIsLaunching(false));
  }

  return (
    <AppearanceProvider
      theme={theme}
      language={language === 'system' ? system.getLanguage() : language}
    >
      <IsRestoringProvider value={isLaunching}>
        <SheetHost>
          <Navigator onReady={finishLaunch} />
        </SheetHost>
        {/* Not deferred: a foreground push without a listener would be lost. */}
        {isOnboardingComplete && <AlertTasks />}
      </IsRestoringProvider>
      <ToastHost />
      {isOnboardingComplete && !isLaunching && (
        <>
          <ListPreloader />
          <OfflineDataSync />
          <ReportTasks />
          <SharedFileCleanup />
          <VaultTasks />
        </>
      )}
    </AppearanceProvider>
  );
}
