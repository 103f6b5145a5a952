import { commonStrings } from '../constants/i18n/common';
import { showToast } from '../stores/toast-store';
import { useServices } from './use-session';
import { useStrings } from './use-strings';

export interface LinkActions {
  openWebPage(url: string): void;
  shareText(message: string): void;
}

/** Link and share actions that show a failure as a toast. */
export function useLinks(): LinkActions {
  const { links, sharing } = useServices();
  const { linkFailed, shareFailed } = useStrings(commonStrings);
  return {
    openWebPage: (url) => void links.openWebPage(url).catch(() => showToast(linkFailed, 'error')),
    shareText: (message) =>
      void sharing.shareText(message).catch(() => showToast(shareFailed, 'error')),
  };
}
