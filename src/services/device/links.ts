import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

export interface LinkService {
  /** Hands `url` to another app (`tel:`, `sms:`, maps). Rejects if none accepts it. */
  openUrl(url: string): Promise<void>;
  /** Opens an http(s) `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  /** The deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): () => void;
}

/** iOS asks before it dials, and reports Cancel as a failure to open `url`. */
async function isCancelledCall(url: string): Promise<boolean> {
  return Platform.OS === 'ios' && url.startsWith('tel:') && Linking.canOpenURL(url);
}

export const deviceLinks: LinkService = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
    } catch (error) {
      if (!(await isCancelledCall(url))) throw error;
    }
  },
  async openWebPage(url) {
    await WebBrowser.openBrowserAsync(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
