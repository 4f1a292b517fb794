import Heart from 'lucide-react-native/icons/heart';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '../../components';
import { MERCHANT_CATEGORY_ICONS } from '../../constants/categories';
import { ALL_FILTER, SAVED_FILTER } from '../../features/partners/catalog';
import { usePartnerTexts } from '../../features/partners/usePartnerTexts';

/** All, Saved, and each category that one of `partners` has. */
export function FilterChips({ partners, filter, onChange }) {
  const { t } = useTranslation('partners');
  const { getCategoryName } = usePartnerTexts();
  const categories = useMemo(() => new Set(partners.map(({ category }) => category)), [partners]);
  const chips = [
    { value: ALL_FILTER, label: t('filters.all') },
    { value: SAVED_FILTER, label: t('filters.saved'), icon: Heart },
    ...Object.entries(MERCHANT_CATEGORY_ICONS)
      .filter(([category]) => categories.has(category))
      .map(([value, icon]) => ({ value, icon, label: getCategoryName(value, 'many') })),
  ];
  return (
    <ScrollView
      role="radiogroup"
      aria-label={t('filters.label')}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {chips.map(({ value, label, icon }) => (
        <Chip
          key={value}
          label={label}
          icon={icon}
          isSelected={value === filter}
          onPress={() => onChange(value === filter ? ALL_FILTER : value)}
        />
      ))}
    </ScrollView>
  );
}
