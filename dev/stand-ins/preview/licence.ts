import type { LicenceServices } from '../../../src/services/device/licence/licence-services';
import { PREVIEW_RETURN_PATH } from '../licence/preview-return-path';

const CLOSE_POLL_INTERVAL_MS = 200;

async function openPopupSession(authorizationUrl: string): Promise<string | null> {
  const popup = window.open(authorizationUrl, '_blank', 'popup,width=420,height=720');
  if (!popup) throw new Error('The browser blocked the sign-in popup');

  return new Promise((resolve) => {
    const finishSession = (returnLink: string | null): void => {
      clearInterval(timer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(returnLink);
    };
    const handleMessage = ({ source, origin, data }: MessageEvent<string>): void => {
      if (source === popup && origin === location.origin) finishSession(data);
    };
    const timer = setInterval(() => popup.closed && finishSession(null), CLOSE_POLL_INTERVAL_MS);
    window.addEventListener('message', handleMessage);
  });
}

export function createPreviewLicenceServices(): LicenceServices {
  return {
    identityBrowser: {
      returnUrl: `${location.origin}${PREVIEW_RETURN_PATH}`,
      openSession: openPopupSession,
    },
  };
}
