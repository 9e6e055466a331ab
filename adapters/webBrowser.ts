import { Linking } from 'react-native';

export interface WebBrowser {
  /** Opens `url` in the phone's browser. Rejects unless it is an `https:` address. */
  openPage(url: string): Promise<void>;
}

export function isHttpsUrl(url: string): boolean {
  return /^https:\/\//i.test(url);
}

export const expoWebBrowser: WebBrowser = {
  async openPage(url) {
    if (!isHttpsUrl(url)) throw new Error('url must start with https://');
    await Linking.openURL(url);
  },
};
