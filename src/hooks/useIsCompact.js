import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 740;

/** True on a short phone, where keypads and illustrations shrink. */
export const useIsCompact = () => useWindowDimensions().height < COMPACT_HEIGHT;
