import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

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

export const deviceLinks: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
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
