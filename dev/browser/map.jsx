import { createContext, use, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { projectPoint } from '../../src/features/map/regions';
import { MapArtwork } from './mapArtwork';

const WHEEL_DISTANCE_PER_DOUBLING = 400;
const MAX_LATITUDE_DELTA = 8;
const MIN_DRAG_DISTANCE = 4;

const ViewportContext = createContext(null);

/** Drag to pan, and scroll to zoom. */
function MapView({ ref, initialRegion, isDark, onRegionChange, onPress, children }) {
  const [region, setRegion] = useState(initialRegion);
  const [size, setSize] = useState(null);
  const dragStartRef = useRef(null);

  function changeRegion(nextRegion) {
    setRegion(nextRegion);
    onRegionChange(nextRegion);
  }
  useImperativeHandle(ref, () => ({ animateToRegion: changeRegion }));

  function startDrag({ nativeEvent: { pageX, pageY } }) {
    dragStartRef.current = { pageX, pageY, region };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }) {
    const start = dragStartRef.current;
    setRegion({
      ...region,
      latitude:
        start.region.latitude + ((pageY - start.pageY) / size.height) * region.latitudeDelta,
      longitude:
        start.region.longitude - ((pageX - start.pageX) / size.width) * region.longitudeDelta,
    });
  }

  function endDrag({ nativeEvent: { pageX, pageY } }) {
    const start = dragStartRef.current;
    if (Math.hypot(pageX - start.pageX, pageY - start.pageY) < MIN_DRAG_DISTANCE) onPress();
    onRegionChange(region);
  }

  function zoom({ deltaY }) {
    const factor = Math.min(
      2 ** (deltaY / WHEEL_DISTANCE_PER_DOUBLING),
      MAX_LATITUDE_DELTA / region.latitudeDelta,
    );
    changeRegion({
      ...region,
      latitudeDelta: region.latitudeDelta * factor,
      longitudeDelta: region.longitudeDelta * factor,
    });
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { userSelect: 'none' }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={endDrag}
      onWheel={zoom}
    >
      {size && (
        <ViewportContext value={{ region, size }}>
          <MapArtwork region={region} size={size} isDark={isDark} />
          {children}
        </ViewportContext>
      )}
    </View>
  );
}

function Marker({ point, label, zIndex, onPress, children }) {
  const { region, size } = use(ViewportContext);
  const { x, y } = projectPoint(point, region, size);
  const transform = `translate(${x}px, ${y}px) translate(-50%, -50%)`;
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={onPress}
      style={{ position: 'absolute', zIndex, transform }}
    >
      {children}
    </Pressable>
  );
}

export const map = { MapView, Marker };
