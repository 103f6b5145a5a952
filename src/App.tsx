import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/app/AppearanceProvider';
import { AppShell } from './components/app/AppShell';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { WindowProvider } from './components/app/WindowProvider';
import { SessionContext } from './hooks/use-session';
import { useSessionLifecycle } from './hooks/use-session-lifecycle';
import { LAUNCH_MODULE_LOADERS } from './navigation/launch-modules';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppServices } from './services/app-services';
import { scheduleIdleTasks } from './utils/idle-tasks';

function SessionRoot({ services }: { services: AppServices }): ReactElement | null {
  const session = useSessionLifecycle(services);
  useEffect(() => scheduleIdleTasks(LAUNCH_MODULE_LOADERS), []);
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <AppShell Navigator={RootNavigator} />
      </QueryClientProvider>
    </SessionContext>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* The device's appearance serves the crash view, which shows without a session. */}
      <AppearanceProvider theme="system" language={services.system.getLanguage()}>
        <WindowProvider getFontScale={services.system.getFontScale}>
          <ErrorBoundary onError={services.system.hideSplashScreen}>
            <SessionRoot services={services} />
          </ErrorBoundary>
        </WindowProvider>
      </AppearanceProvider>
    </SafeAreaProvider>
  );
}
