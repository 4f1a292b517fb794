import { useTranslation } from 'react-i18next';

import { MERCHANT_CATEGORY_ICONS } from '../../constants/categories';
import { chartColors } from '../../constants/colors';
import { TYPE_GROUP_ICONS } from './typeGroups';

/** Returns a month summary's categories as `{ key, label, icon, amountMinor, filters }`. */
export function useSpendingCategories({ month, categories }) {
  const { t } = useTranslation('history');
  return categories.map(({ type_group, merchant_category, amount_minor }) => ({
    key: `${type_group}.${merchant_category}`,
    label: merchant_category
      ? t(`common:merchantCategories.${merchant_category}.many`)
      : t(`typeGroups.${type_group}`),
    icon: MERCHANT_CATEGORY_ICONS[merchant_category] ?? TYPE_GROUP_ICONS[type_group],
    amountMinor: amount_minor,
    filters: { month, type_group, merchant_category },
  }));
}

/** Gives each category a chart colour. If there are too many, the smallest share the last one. */
export function buildSegments(categories, remainderLabel) {
  const lastIndex = chartColors.length - 1;
  const remainder = categories.slice(lastIndex);
  const amountMinor = remainder.reduce((sum, category) => sum + category.amountMinor, 0);
  const segments =
    remainder.length > 1
      ? [
          ...categories.slice(0, lastIndex),
          { key: 'remainder', label: remainderLabel, amountMinor },
        ]
      : categories;
  return segments.map((segment, index) => ({ ...segment, color: chartColors[index] }));
}
