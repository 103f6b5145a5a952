import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../constants/fonts';
import type { AppServices } from '../services/app-services';
import { openSession } from '../services/session';
import { logError } from '../utils/log-error';
import type { SessionHandle } from './use-session';

/** Opens the session, and returns null until it is ready. A failure is thrown to the boundary. */
export function useSessionLifecycle(services: AppServices): SessionHandle | null {
  const [state, setState] = useState<{ session?: SessionHandle; error?: unknown }>({});
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const pendingSession = openSession(services);
    // The system font is a usable fallback, so a font failure does not stop the launch.
    const pendingFonts = loadAsync(FONT_ASSETS).catch(logError);
    Promise.all([pendingSession, pendingFonts]).then(
      ([session]) => {
        async function restart(task: () => Promise<void>): Promise<void> {
          setState({});
          try {
            await session.close();
            await task();
          } finally {
            setRestartCount((count) => count + 1);
          }
        }
        setState({ session: { ...session, restart } });
      },
      (error: unknown) => setState({ error }),
    );
    return () => void pendingSession.then((session) => session.close()).catch(logError);
  }, [services, restartCount]);

  if (state.error) throw state.error;
  return state.session ?? null;
}
