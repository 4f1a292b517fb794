import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker as NativeMarker } from 'react-native-maps';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
// Long enough for a marker's content to be laid out and drawn.
const MARKER_DRAW_MS = 500;

/** `ref` has `animateToRegion(region, durationMs)`. */
function MapView({ ref, initialRegion, isDark, onRegionChange, onPress, children }) {
  return (
    <NativeMapView
      ref={ref}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      onRegionChangeComplete={(region) => onRegionChange(region)}
      // iOS also reports a press on a marker to the map.
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPress()}
      // Clustering assumes a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsPointsOfInterests={false}
    >
      {children}
    </NativeMapView>
  );
}

function Marker({ point, label, zIndex, onPress, children }) {
  // A marker that tracks its view is redrawn on every frame, which makes panning stutter.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NativeMarker
      coordinate={{ latitude: point.lat, longitude: point.lng }}
      anchor={CENTRE_ANCHOR}
      accessibilityLabel={label}
      zIndex={zIndex}
      tracksViewChanges={!isDrawn}
      stopPropagation
      onPress={onPress}
    >
      {children}
    </NativeMarker>
  );
}

export const map = { MapView, Marker };
