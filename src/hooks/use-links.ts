import { commonStrings } from '../constants/i18n/common';
import { showToast } from '../stores/toast-store';
import { useServices } from './use-session';
import { useStrings } from './use-strings';

export interface LinkActions {
  openWebPage(url: string): void;
  openUrl(url: string): void;
  shareText(message: string): void;
}

/** Link and share actions that show a failure as a toast. */
export function useLinks(): LinkActions {
  const { links, sharing } = useServices();
  const { linkFailed, shareFailed } = useStrings(commonStrings);
  const showLinkError = (): void => showToast(linkFailed, 'error');
  return {
    openWebPage: (url) => void links.openWebPage(url).catch(showLinkError),
    openUrl: (url) => void links.openUrl(url).catch(showLinkError),
    shareText: (message) =>
      void sharing.shareText(message).catch(() => showToast(shareFailed, 'error')),
  };
}
