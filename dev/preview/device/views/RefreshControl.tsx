import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from 'react-native';

import { subscribeToPulls } from './pullGesture';

const TRIGGER_DISTANCE_PX = 80;
const INDICATOR_TRAVEL_PX = 16;

/** react-native-web passes the scroll view as `children`, and a copy of its style as `style`. */
export function RefreshControl(props: RefreshControlProps) {
  const { refreshing, enabled = true, progressViewOffset = 0 } = props;
  const containerRef = useRef<View & HTMLElement>(null);
  const [distancePx, setDistancePx] = useState(0);

  const handleRelease = useEffectEvent((releaseDistancePx: number) => {
    setDistancePx(0);
    if (releaseDistancePx >= TRIGGER_DISTANCE_PX && !refreshing) {
      props.onRefresh?.();
    }
  });

  useEffect(() => {
    if (enabled) {
      return subscribeToPulls(containerRef.current!, {
        onMove: setDistancePx,
        onRelease: releaseDistancePx => handleRelease(releaseDistancePx),
      });
    }
  }, [enabled]);

  const progress = refreshing ? 1 : Math.min(distancePx / TRIGGER_DISTANCE_PX, 1);
  const indicatorStyle = {
    top: progressViewOffset + progress * INDICATOR_TRAVEL_PX,
    opacity: progress,
    backgroundColor: props.progressBackgroundColor ?? 'white',
  };
  return (
    <View
      ref={containerRef}
      testID="refresh-control"
      style={[styles.container, { flex: StyleSheet.flatten(props.style)?.flex }]}
    >
      {props.children}
      {progress > 0 && (
        <View testID="refresh-indicator" aria-hidden style={[styles.indicator, indicatorStyle]}>
          <ActivityIndicator
            animating={refreshing}
            hidesWhenStopped={false}
            color={props.tintColor ?? props.colors?.[0]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  indicator: {
    position: 'absolute',
    alignSelf: 'center',
    padding: 10,
    borderRadius: 20,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
});
