import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import type { TimePickerProps } from 'src/types/device';

// The picker edits a Date. In UTC every time of day exists, also on the day of a clock change.
const parseTime = (time: string) => new Date(`2001-01-01T${time}:00Z`);
const formatTime = (date: Date) => date.toISOString().slice(11, 16);

export function TimePicker({
  value,
  onChange,
  accessibilityLabel,
  languageTag,
  colorScheme,
  renderTrigger,
}: TimePickerProps) {
  const is24Hour = uses24HourClock();
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: parseTime(value),
    onValueChange: (_event: unknown, date: Date) => onChange(formatTime(date)),
  } as const;

  if (Platform.OS === 'android') {
    return renderTrigger(() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour }));
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      // iOS takes the hour cycle from the locale, so the tag carries the phone's setting.
      locale={`${languageTag}-u-hc-${is24Hour ? 'h23' : 'h12'}`}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
