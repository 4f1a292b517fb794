import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { chooseDefaultRegion, fitRegion, isInView, projectPoint } from './regions';

const ANIMATION_MS = 300;
// The selected point's card and the controls, at the bottom of the map.
const CARD_AREA_HEIGHT = 250;

/** Tracks the region in view. It resets when a position arrives or no point is in view. */
export function useMapCamera({ points, position, selectedPoint, size }) {
  const mapRef = useRef(null);
  const durationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  const [initialRegion] = useState(() =>
    selectedPoint ? fitRegion([selectedPoint], size) : chooseDefaultRegion(points, position, size),
  );
  const [region, setRegion] = useState(initialRegion);

  const moveTo = (nextRegion) => mapRef.current.animateToRegion(nextRegion, durationMs);
  const resetRegion = () => moveTo(chooseDefaultRegion(points, position, size));

  function moveAboveCard(point) {
    const coveredHeight = projectPoint(point, region, size).y - (size.height - CARD_AREA_HEIGHT);
    if (coveredHeight <= 0) return;
    const latitudeShift = (coveredHeight / size.height) * region.latitudeDelta;
    moveTo({ ...region, latitude: region.latitude - latitudeShift });
  }

  const revealPoints = useEffectEvent(() => {
    if (points.length > 0 && !points.some((point) => isInView(point, region, size))) resetRegion();
  });
  useEffect(() => revealPoints(), [points]);

  const hasPosition = Boolean(position);
  const hadPositionRef = useRef(hasPosition);
  const revealPosition = useEffectEvent(() => {
    if (hasPosition && !hadPositionRef.current && !selectedPoint) resetRegion();
    hadPositionRef.current = hasPosition;
  });
  useEffect(() => revealPosition(), [hasPosition]);

  return { mapRef, initialRegion, region, setRegion, moveTo, resetRegion, moveAboveCard };
}
