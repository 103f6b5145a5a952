import { IsRestoringProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useQueryRefetchTriggers } from '../../hooks/use-connectivity';
import { useSession } from '../../hooks/use-session';
import { useSetting } from '../../hooks/use-settings';
import { AlertTasks } from '../alerts/AlertTasks';
import { PushListeners } from '../alerts/PushListeners';
import { ProcedureTasks } from '../procedures/ProcedureTasks';
import { ReportTasks } from '../reports/ReportTasks';
import { VaultTasks } from '../vault/VaultTasks';
import { AppearanceProvider } from './AppearanceProvider';
import { LocalDataPreloader } from './LocalDataPreloader';
import { OfflineDataSync } from './OfflineDataSync';
import { SharedFileCleanup } from './SharedFileCleanup';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

interface AppShellProps {
  Navigator: ComponentType<{ onReady: (isOnHome: boolean) => void }>;
}

/**
 * The first frame shows cached data only. The rest of the stored data follows, and requests start
 * last, because their libraries and responses would delay both.
 */
type LaunchPhase = 'first_frame' | 'local_data' | 'complete';

/** Alerts must sync even if a local read, such as a photo's recovery, does not finish. */
const LOCAL_DATA_TIMEOUT_MS = 2000;

/** Everything that needs an open session: screens, overlays and background tasks. */
export function AppShell({ Navigator }: AppShellProps): ReactElement {
  const { services, restoreDeferredQueries } = useSession();
  const { system } = services;
  const theme = useSetting('theme');
  const language = useSetting('language');
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  const [phase, setPhase] = useState<LaunchPhase>('first_frame');
  useQueryRefetchTriggers();
  useEffect(() => system.setColorScheme(theme), [system, theme]);

  const completeLaunch = useCallback(
    () => void restoreDeferredQueries().then(() => setPhase('complete')),
    [restoreDeferredQueries],
  );

  useEffect(() => {
    if (phase !== 'local_data') return;
    const timer = setTimeout(completeLaunch, LOCAL_DATA_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [phase, completeLaunch]);

  const handleNavigatorReady = useCallback(
    (isOnHome: boolean) => {
      system.hideSplashScreen();
      // Any other first screen may need a request for its content.
      requestAnimationFrame(isOnHome ? () => setPhase('local_data') : completeLaunch);
    },
    [system, completeLaunch],
  );

  return (
    <AppearanceProvider
      theme={theme}
      language={language === 'system' ? system.getLanguage() : language}
    >
      <IsRestoringProvider value={phase !== 'complete'}>
        <SheetHost>
          <Navigator onReady={handleNavigatorReady} />
        </SheetHost>
        {/* Not deferred: a foreground push without a listener would be lost. */}
        {isOnboardingComplete && <PushListeners />}
      </IsRestoringProvider>
      <ToastHost />
      {isOnboardingComplete && phase !== 'first_frame' && (
        <LocalDataPreloader onLoad={completeLaunch} />
      )}
      {isOnboardingComplete && phase === 'complete' && (
        <>
          <AlertTasks />
          <OfflineDataSync />
          <ProcedureTasks />
          <ReportTasks />
          <SharedFileCleanup />
          <VaultTasks />
        </>
      )}
    </AppearanceProvider>
  );
}
