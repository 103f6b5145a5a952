import { useEffect, type ReactElement } from 'react';
import { useNewsChannel } from '../../hooks/news/use-news-channel';
import { useIsNewsRestored } from '../../hooks/news/use-news-list';
import { useReportOverview } from '../../hooks/reports/use-reports';
import { useDocuments } from '../../hooks/vault/use-documents';
import { useIsVaultLocked } from '../../hooks/vault/use-lock-store';
import { scheduleIdleTasks } from '../../utils/idle-tasks';
import { AppList } from '../ui/AppList';

/** Locking unmounts it, which drops the decrypted labels. */
function DocumentPreloader(): null {
  useDocuments();
  return null;
}

/** Loads the list library and the stored lists, so that a tab or tile opens in one render. */
export function ListPreloader(): ReactElement | null {
  useEffect(() => scheduleIdleTasks([() => AppList]), []);
  useIsNewsRestored(useNewsChannel('department'));
  useReportOverview();
  return useIsVaultLocked() ? null : <DocumentPreloader />;
}
