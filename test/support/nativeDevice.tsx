import { RefreshControl, TextInput, View } from 'react-native';

import { createHeadlessDevice } from 'dev/device/headlessDevice';
import { createManualScheduler } from 'dev/device/manualScheduler';
import { createRecordingLinks } from 'dev/device/recordingLinks';
import { createSettableAuthenticator } from 'dev/device/settableAuthenticator';
import { createSettableLifecycle } from 'dev/device/settableLifecycle';
import type { Device, GradientProps, TimePickerProps } from 'src/types/device';

function Gradient({ style, children }: GradientProps) {
  return <View style={style}>{children}</View>;
}

/** Pick a time with `fireEvent.changeText`. */
function TimePicker({ accessibilityLabel, value, onChange }: TimePickerProps) {
  return (
    <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}

/** A full Device whose parts keep their controls. Spread it to replace a part. */
export function createTestDevice() {
  return {
    ...createHeadlessDevice(),
    authenticator: createSettableAuthenticator(),
    lifecycle: createSettableLifecycle(),
    scheduler: createManualScheduler(),
    clipboard: { setString: jest.fn() },
    links: createRecordingLinks(),
    requiresLocalNetworkPermission: true,
    getFontScale: () => 1,
    views: { Gradient, RefreshControl, TimePicker },
  } satisfies Device;
}
