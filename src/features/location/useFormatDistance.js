import { useTranslation } from 'react-i18next';

import { roundDistance } from '../../utils/distance';

/** Returns a function that formats metres in the current language. */
export function useFormatDistance() {
  const { t, i18n } = useTranslation('location');
  return function formatDistance(distanceM) {
    const { unit, value } = roundDistance(distanceM, i18n.language);
    return t(`units.${unit}`, { value });
  };
}
