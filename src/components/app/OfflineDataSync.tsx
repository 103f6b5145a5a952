import { HOUR_MS } from '@parvis/contract/time';
import { useEffect, useState, type ReactElement } from 'react';
import { useEmergencyContacts } from '../../hooks/emergency/use-emergency-contacts';
import { useNewsChannel } from '../../hooks/news/use-news-channel';
import { useNewsList } from '../../hooks/news/use-news-list';
import { useOffices } from '../../hooks/offices/use-offices';
import { useProcedures } from '../../hooks/procedures/use-procedures';

/** Keeps these requests and their parsing out of the launch and the first navigation. */
const START_DELAY_MS = 2000;

function OfflineQueries(): null {
  useProcedures();
  useOffices();
  useEmergencyContacts();
  useNewsList(useNewsChannel('department'), { staleTime: HOUR_MS });
  return null;
}

/** Caches what must work offline, even if its screen has never been opened. */
export function OfflineDataSync(): ReactElement | null {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isStarted ? <OfflineQueries /> : null;
}
