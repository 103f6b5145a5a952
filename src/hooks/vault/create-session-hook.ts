import type { Session } from '../../services/session';
import { useSession } from '../use-session';

/** Returns a hook whose value is created on first use, and dropped with the session. */
export function createSessionHook<Value>(createValue: (session: Session) => Value): () => Value {
  const valuesBySession = new WeakMap<Session, Value>();
  function getValue(session: Session): Value {
    const value = valuesBySession.get(session) ?? createValue(session);
    valuesBySession.set(session, value);
    return value;
  }
  return function useSessionValue() {
    return getValue(useSession());
  };
}
