import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/i18n/common';
import { useIsOnline } from '../../hooks/use-connectivity';
import { useStrings } from '../../hooks/use-strings';
import { EmptyState } from './EmptyState';

/** Shown when a request failed and nothing is cached. */
export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { loadError, retry } = useStrings(commonStrings);
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icons={[isOnline ? 'cloud-off' : 'wifi-off', 'sync', 'schedule']}
      tone="grey"
      title={isOnline ? loadError.failedTitle : loadError.offlineTitle}
      text={isOnline ? loadError.failedText : loadError.offlineText}
      action={{ label: retry, icon: 'refresh', onPress: onRetry }}
    />
  );
}
