import { NATIONAL_CHANNEL } from '@parvis/contract/news/channel';
import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactElement } from 'react';
import { useLicenceRecords } from '../../hooks/licence/use-licence-records';
import { useNewsChannel } from '../../hooks/news/use-news-channel';
import { useIsNewsRestored } from '../../hooks/news/use-news-list';
import { useReportOverview } from '../../hooks/reports/use-reports';
import { useDocuments } from '../../hooks/vault/use-documents';
import { useIsVaultLocked } from '../../hooks/vault/use-lock-store';
import { scheduleIdleTasks } from '../../utils/idle-tasks';

/** Locking unmounts it, which drops the decrypted labels. */
function DocumentPreloader(): null {
  useDocuments();
  return null;
}

/** Holds stored data in memory, so that a tab or a tile opens with its content. */
export function LocalDataPreloader({ onLoad }: { onLoad: () => void }): ReactElement | null {
  const isNationalNewsLoaded = useIsNewsRestored(NATIONAL_CHANNEL);
  const isDepartmentNewsLoaded = useIsNewsRestored(useNewsChannel('department'));
  const areReportsLoaded = !useReportOverview().query.isPending;
  const isLicenceLoaded = !useLicenceRecords().isPending;
  const isLoaded =
    isNationalNewsLoaded && isDepartmentNewsLoaded && areReportsLoaded && isLicenceLoaded;

  // With inline requires, the reference evaluates the library.
  useEffect(() => scheduleIdleTasks([() => FlashList]), []);
  useEffect(() => {
    if (isLoaded) onLoad();
  }, [isLoaded, onLoad]);

  return useIsVaultLocked() ? null : <DocumentPreloader />;
}
