import { createContext, use } from 'react';
import type { AppServices } from '../services/app-services';
import type { Session } from '../services/session';

export interface SessionHandle extends Session {
  /** Closes the session, runs `task`, then opens a new one and remounts every screen. */
  restart(task: () => Promise<void>): Promise<void>;
}

export const SessionContext = createContext<SessionHandle | null>(null);

export function useSession(): SessionHandle {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}

export function useServices(): AppServices {
  return useSession().services;
}
