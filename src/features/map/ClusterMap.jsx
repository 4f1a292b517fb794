import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';
import { useTheme } from '../../context/ThemeContext';
import { buildClusters } from './clusters';
import { MarkerPill, PositionDot } from './MarkerPill';
import { fitRegion, STREET_DELTA } from './regions';
import { useMapCamera } from './useMapCamera';

// A shadow does not show on a dark map, so the first layer is an outline.
export const FLOATING_STYLE = {
  boxShadow: '0 0 0 1px rgba(154, 167, 178, 0.35), 0 4px 16px rgba(0, 0, 0, 0.18)',
};
// A zoom smaller than this would not separate a cluster's members.
const MIN_ZOOM_FACTOR = 1.3;

function MeasuredMap({ points, position, selectedId, onSelect, describePoint, size, children }) {
  const { t } = useTranslation('location');
  const { MapView, Marker } = useAdapters().map;
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const selectedPoint = points.find(({ id }) => id === selectedId);
  const { mapRef, initialRegion, region, setRegion, moveTo, resetRegion, moveAboveCard } =
    useMapCamera({
      points,
      position,
      selectedPoint,
      size,
    });
  const clusters = useMemo(() => buildClusters(points, region, size), [points, region, size]);

  function handleClusterPress(members) {
    const closerRegion = fitRegion(members, size, STREET_DELTA);
    const canZoom = closerRegion.latitudeDelta * MIN_ZOOM_FACTOR < region.latitudeDelta;
    if (members.length > 1 && canZoom) moveTo(closerRegion);
    else moveAboveCard(members[0]);
    // Points in one building never separate, so each press selects the next one.
    onSelect(members[(members.indexOf(selectedPoint) + 1) % members.length].id);
  }

  function renderCluster({ leader, members }) {
    const isSelected = members.includes(selectedPoint);
    const point = isSelected ? selectedPoint : leader;
    const { label, ...pillProps } = describePoint(point);
    const count = members.length;
    return (
      <Marker
        // A native marker is a bitmap, so a new look needs a new marker.
        key={[point.id, pillProps.text, count, isSelected, isDark].join()}
        point={leader}
        label={count > 1 ? t('cluster', { label, count: count - 1 }) : label}
        zIndex={isSelected ? 2 : 1}
        onPress={() => handleClusterPress(members)}
      >
        <MarkerPill {...pillProps} count={count} isSelected={isSelected} />
      </Marker>
    );
  }

  return (
    <>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        isDark={isDark}
        onRegionChange={setRegion}
        onPress={() => onSelect(null)}
      >
        {position && (
          <Marker point={position} label={t('yourPosition')} zIndex={0}>
            <PositionDot />
          </Marker>
        )}
        {clusters.map(renderCluster)}
      </MapView>
      <View
        className="absolute inset-x-4 gap-3"
        // The map provider's attribution stays visible below.
        style={{ bottom: insets.bottom + 28, pointerEvents: 'box-none' }}
      >
        <View className="self-end rounded-full" style={FLOATING_STYLE}>
          <IconButton icon={LocateFixed} label={t('recentre')} onPress={resetRegion} />
        </View>
        {children}
      </View>
    </>
  );
}

/**
 * A display-only map that fills its parent. `points` are `{ id, lat, lng }`, the most important
 * first; keep the array memoized. `describePoint(point)` returns `{ label, text }` or
 * `{ label, icon }`. `children` float at the bottom, for the selected point's card.
 */
export function ClusterMap(mapProps) {
  const [size, setSize] = useState(null);
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }
  return (
    <View testID="map" className="flex-1 overflow-hidden bg-border" onLayout={handleLayout}>
      {size && <MeasuredMap {...mapProps} size={size} />}
    </View>
  );
}
