import {type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';
import {type MapMarkerProps, Marker} from 'react-native-maps';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const TRACKING_DURATION_MS = 500;

interface GoogleMarkerProps extends Pick<
  MapMarkerProps,
  'coordinate' | 'zIndex' | 'onPress' | 'accessibilityLabel'
> {
  /** Changes whenever `children` look different. */
  imageKey: string;
  children: ReactNode;
}

/**
 * Google Maps draws a marker from a snapshot of its view, on every frame while `tracksViewChanges`
 * is set. Android takes a new snapshot only when the view is replaced, hence its key.
 */
export function GoogleMarker({imageKey, children, ...markerProps}: GoogleMarkerProps): ReactNode {
  const [capturedKey, setCapturedKey] = useState<string | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setCapturedKey(imageKey), TRACKING_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      setCapturedKey(null);
    };
  }, [imageKey]);
  return (
    <Marker anchor={CENTER_ANCHOR} tracksViewChanges={capturedKey !== imageKey} {...markerProps}>
      <View key={imageKey} collapsable={false}>
        {children}
      </View>
    </Marker>
  );
}
