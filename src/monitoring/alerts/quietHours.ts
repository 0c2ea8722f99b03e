import { lightFormat } from 'date-fns/lightFormat';

import type { AppSettings } from 'src/types/settings';

type QuietSettings = Pick<AppSettings, 'quietEnabled' | 'quietStart' | 'quietEnd'>;

/** Compares local wall-clock times, so a daylight saving change does not move the window. */
export function isQuietTime({ quietEnabled, quietStart, quietEnd }: QuietSettings, now: number) {
  if (!quietEnabled) {
    return false;
  }
  const time = lightFormat(now, 'HH:mm');
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}
