import type { TimePickerProps } from 'src/types/device';

export function TimePicker(props: TimePickerProps) {
  return (
    <input
      type="time"
      required
      className="time-picker"
      style={{ colorScheme: props.colorScheme }}
      aria-label={props.accessibilityLabel}
      lang={props.languageTag}
      value={props.value}
      // The value is empty while a segment is cleared, which a phone's picker cannot do.
      onChange={({ target }) => target.value !== '' && props.onChange(target.value)}
    />
  );
}
