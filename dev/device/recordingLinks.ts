import type { Device } from 'src/types/device';

type RecordingLinks = Device['links'] & { openedUrls: string[]; settingsOpenCount: number };

export function createRecordingLinks(onOpenUrl?: (url: string) => void): RecordingLinks {
  const links: RecordingLinks = {
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      links.openedUrls.push(url);
      onOpenUrl?.(url);
    },
    async openAppSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}
