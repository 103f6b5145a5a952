import type { Alert } from '@parvis/contract/alerts/schema';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isAlertUnread } from '../../domain/alerts/alert-list';
import { listAlertReads, saveAlertRead } from '../../storage/alerts/alert-marks';
import { logError } from '../../utils/log-error';
import { useSession } from '../use-session';

const QUERY_KEY = ['alertReads'];

/** Until the read marks have loaded, no alert is unread, so that no badge flashes at launch. */
export function useUnreadPredicate(now: Date): (alert: Alert) => boolean {
  const { database } = useSession();
  const { data: reads } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listAlertReads(database),
    staleTime: Infinity,
  });
  return (alert) => reads !== undefined && isAlertUnread(alert, reads, now);
}

/** Marks `alert` as read while its screen is in front, and again if its severity changes. */
export function useMarkAlertRead({ id, severity }: Alert): void {
  const { database, queryClient } = useSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    saveAlertRead(database, id, { severity, readAt: Date.now() })
      .then(() => queryClient.invalidateQueries({ queryKey: QUERY_KEY }))
      .catch(logError);
  }, [database, queryClient, id, severity, isFocused]);
}
