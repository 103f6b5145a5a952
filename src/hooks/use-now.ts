import { MINUTE_MS } from '@parvis/contract/time';
import { useEffect, useState } from 'react';
import { useOnForeground } from './use-foreground';

/** The current time, refreshed at the start of each minute and on return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useOnForeground(() => setNow(new Date()));
  useEffect(() => {
    const timer = setTimeout(() => setNow(new Date()), MINUTE_MS - (now.getTime() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
