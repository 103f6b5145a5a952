import { useMemo } from 'react';
import { getLocalTime, type LocalTime } from '../../domain/offices/local-time';
import { useDepartment } from '../departments/use-departments';
import { useNow } from '../use-now';

export interface DepartmentClock {
  now: Date;
  timeZone: string;
  /** `now` in `timeZone`. */
  localTime: LocalTime;
}

/** The device's clock read in the department's time zone, refreshed each minute. */
export function useDepartmentClock(): DepartmentClock {
  const now = useNow();
  const { timeZone } = useDepartment();
  return useMemo(
    () => ({ now, timeZone, localTime: getLocalTime(now, timeZone) }),
    [now, timeZone],
  );
}
