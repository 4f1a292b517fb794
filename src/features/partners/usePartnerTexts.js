import { useTranslation } from 'react-i18next';

import { useFormatDistance } from '../location/useFormatDistance';

export function usePartnerTexts() {
  const { t } = useTranslation('partners');
  const formatDistance = useFormatDistance();

  /** `form` is 'one' or 'many'. */
  const getCategoryName = (category, form = 'one') =>
    t([`categories.${category}.${form}`, `common:merchantCategories.${category}.${form}`]);

  /** Returns "Supermarket · 350 m", or the branch count when the distance is unknown. */
  function getSubtitle({ category, distanceM, branches }) {
    const detail =
      distanceM === undefined
        ? t('branchCount', { count: branches.length })
        : formatDistance(distanceM);
    return `${getCategoryName(category)} · ${detail}`;
  }

  return { getCategoryName, getSubtitle };
}
