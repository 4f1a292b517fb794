// A schematic of Baku for the browser, which has no native map. Coordinates are [lat, lng].

import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { projectPoint } from '../../src/features/map/regions';

const PALETTES = {
  light: {
    land: '#EEEFEA',
    sea: '#BFDDF2',
    park: '#CFE8C8',
    street: '#FFFFFF',
    road: '#FBE7B5',
    label: '#76828C',
  },
  dark: {
    land: '#1C252E',
    sea: '#10283D',
    park: '#1C352A',
    street: '#2A3541',
    road: '#46505A',
    label: '#8A98A4',
  },
};

// prettier-ignore
const SEA = [
  [42.2, 48.3], [41.4, 49.1], [40.8, 49.52], [40.61, 49.66], [40.59, 49.8], [40.6, 50.03],
  [40.52, 50.18], [40.5, 50.33], [40.4, 50.38], [40.25, 50.37], [40.35, 50.2], [40.36, 50.06],
  [40.335, 49.99], [40.352, 49.945], [40.372, 49.905], [40.377, 49.88], [40.374, 49.862],
  [40.3695, 49.85], [40.364, 49.842], [40.358, 49.8375], [40.348, 49.838], [40.344, 49.852],
  [40.333, 49.84], [40.305, 49.82], [40.298, 49.76], [40.2, 49.56], [39.95, 49.45], [39.3, 49.35],
  [39, 48.98], [38.75, 48.88], [37.5, 49], [37, 53], [42.2, 53],
];
// prettier-ignore
const PARKS = [
  [[40.374, 49.862], [40.3695, 49.85], [40.364, 49.842], [40.358, 49.8375], [40.348, 49.838], [40.348, 49.836], [40.3585, 49.8355], [40.365, 49.8405], [40.371, 49.849], [40.3755, 49.861]],
  [[40.353, 49.824], [40.359, 49.824], [40.359, 49.831], [40.352, 49.833]],
  [[40.376, 49.829], [40.3775, 49.8285], [40.379, 49.838], [40.3775, 49.8385]],
  [[40.3895, 49.8365], [40.3935, 49.835], [40.3945, 49.8405], [40.3905, 49.842]],
  [[40.393, 49.864], [40.397, 49.862], [40.399, 49.869], [40.395, 49.871]],
  [[40.352, 49.808], [40.359, 49.807], [40.359, 49.817], [40.353, 49.818]],
];
// prettier-ignore
const ROADS = [
  [[40.2, 49.54], [40.315, 49.73], [40.312, 49.815], [40.345, 49.834], [40.3605, 49.8345], [40.3722, 49.849], [40.382, 49.868], [40.385, 49.9], [40.37, 49.948], [40.38, 50.05]],
  [[40.3722, 49.849], [40.379, 49.847], [40.408, 49.84], [40.45, 49.83]],
  [[40.369, 49.817], [40.387, 49.828], [40.392, 49.848], [40.39, 49.89], [40.396, 49.94], [40.42, 50.005]],
  [[40.382, 49.856], [40.398, 49.872], [40.42, 49.92], [40.455, 50.05], [40.49, 50.14], [40.47, 50.32]],
  [[40.387, 49.828], [40.402, 49.808], [40.448, 49.755], [40.58, 49.66], [41.3, 48.9]],
  [[40.315, 49.73], [40.37, 49.79], [40.402, 49.808], [40.425, 49.84], [40.42, 49.92], [40.403, 49.952], [40.37, 49.948]],
  [[40.448, 49.755], [40.62, 48.64], [40.62, 47.15], [40.68, 46.36]],
];
// prettier-ignore
const LABELS = [
  ['Səbail', 40.356, 49.822], ['Yasamal', 40.385, 49.808], ['Nəsimi', 40.396, 49.83],
  ['Nərimanov', 40.408, 49.868], ['Xətai', 40.38, 49.92], ['Nizami', 40.41, 49.94],
  ['Binəqədi', 40.435, 49.81], ['Xırdalan', 40.455, 49.745], ['Sabunçu', 40.45, 49.95],
  ['Sumqayıt', 40.57, 49.66], ['Gəncə', 40.69, 46.36], ['Xəzər dənizi', 40.345, 49.89],
];
const STREET_SPACING_DEGREES = 0.0004;
const MIN_STREET_SPACING = 22;

/** Returns a grid that stays fixed to the ground, and thins out as the map zooms out. */
function buildStreetGrid(region, size) {
  const groundSpacing = (STREET_SPACING_DEGREES / region.latitudeDelta) * size.height;
  const spacing =
    groundSpacing * 2 ** Math.max(0, Math.ceil(Math.log2(MIN_STREET_SPACING / groundSpacing)));
  const origin = projectPoint({ lat: 40.37, lng: 49.84 }, region, size);
  const slope = 0.3;
  const lineCount = Math.ceil((size.width + size.height) / spacing);
  const lines = Array.from({ length: 2 * lineCount }, (_, index) => {
    const offset = (index - lineCount / 2) * spacing;
    const x = ((origin.x - origin.y * slope) % (spacing * 1.5)) + offset * 1.5;
    const y = ((origin.y + origin.x * slope) % spacing) + offset;
    return `M${x} 0l${size.height * slope} ${size.height}M0 ${y}l${size.width} ${-size.width * slope}`;
  });
  return lines.join('');
}

export function MapArtwork({ region, size, isDark }) {
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  const project = (lat, lng) => projectPoint({ lat, lng }, region, size);
  const buildPath = (coordinates) =>
    `M${coordinates.map(([lat, lng]) => Object.values(project(lat, lng)).join(' ')).join('L')}`;

  return (
    <Svg aria-hidden width={size.width} height={size.height}>
      <Rect width={size.width} height={size.height} fill={palette.land} />
      <Path d={buildStreetGrid(region, size)} stroke={palette.street} strokeWidth={2.5} />
      <Path d={PARKS.map(buildPath).join('')} fill={palette.park} />
      <Path d={buildPath(SEA)} fill={palette.sea} />
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Path d={ROADS.map(buildPath).join('')} stroke={palette.street} strokeWidth={7} />
        <Path d={ROADS.map(buildPath).join('')} stroke={palette.road} strokeWidth={4} />
      </G>
      {LABELS.map(([name, lat, lng]) => (
        <Text
          key={name}
          {...project(lat, lng)}
          fill={palette.label}
          fontFamily="Onest-Medium"
          fontSize={13}
          textAnchor="middle"
        >
          {name}
        </Text>
      ))}
    </Svg>
  );
}
