import { Linking } from 'react-native';

import type { Device } from 'src/types/device';

export const links: Device['links'] = {
  async openUrl(url) {
    // A server supplies web UI addresses, and any other scheme would start another app.
    const { protocol, href } = new URL(url);
    if (protocol !== 'http:' && protocol !== 'https:') {
      throw new Error(`url must use http or https, received "${protocol}"`);
    }
    await Linking.openURL(href);
  },
  openAppSettings: () => Linking.openSettings(),
};
