import type { Session } from './session';

/** Returns a getter whose value is created on first use, and dropped with the session. */
export function memoizeBySession<Value>(
  createValue: (session: Session) => Value,
): (session: Session) => Value {
  const valuesBySession = new WeakMap<Session, Value>();
  return (session) => {
    const value = valuesBySession.get(session) ?? createValue(session);
    valuesBySession.set(session, value);
    return value;
  };
}
