import { useIsFocused } from '@react-navigation/native';
import { use } from 'react';

import { CoverContext } from '../context/CoverContext';

/** True while the screen is focused and the lock screen does not cover it. */
export function useIsScreenVisible() {
  const isCovered = use(CoverContext);
  return useIsFocused() && !isCovered;
}
