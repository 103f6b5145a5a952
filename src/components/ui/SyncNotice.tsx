import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { useNow } from '../../hooks/use-now';
import { useLanguage, useStrings } from '../../hooks/use-strings';
import { useSyncProblem } from '../../hooks/use-sync-problem';
import { formatRelativeDateTime } from '../../utils/format-date';
import { Notice } from './Notice';

interface SyncNoticeProps {
  query: { isFetching: boolean; isError: boolean; dataUpdatedAt: number };
}

/** Shown above cached data while its refresh is offline, slow or failed. */
export function SyncNotice({ query }: SyncNoticeProps): ReactElement | null {
  const { sync } = useStrings(commonStrings);
  const language = useLanguage();
  const now = useNow();
  const problem = useSyncProblem(query);
  if (!problem || query.dataUpdatedAt === 0) return null;
  const updateTime = formatRelativeDateTime(query.dataUpdatedAt, now, language);
  return (
    <Notice
      tone="grey"
      icon={problem === 'slow' ? 'hourglass-empty' : 'cloud-off'}
      title={sync[problem]}
      text={sync.lastUpdated(updateTime)}
    />
  );
}
