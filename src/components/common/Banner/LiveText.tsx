import { type ComponentProps, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Text } from '../Text';

/** Text that a screen reader announces when it appears or changes. */
export function LiveText(props: ComponentProps<typeof Text> & { children: string }) {
  const message = props.children;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
  // React Native's Text ignores `aria-live`.
  return <Text accessibilityLiveRegion="polite" {...props} />;
}
