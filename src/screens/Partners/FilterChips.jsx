import Heart from 'lucide-react-native/icons/heart';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '../../components';
import { MERCHANT_CATEGORY_ICONS } from '../../constants/categories';
import { ALL_FILTER, SAVED_FILTER } from '../../features/partners/catalog';
import { usePartnerTexts } from '../../features/partners/usePartnerTexts';

// Shows a part of the previous chip, so that the row still looks scrollable.
const REVEAL_MARGIN = 64;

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

  // The map opens with the list's filter, whose chip may be far to the right.
  const scrollRef = useRef(null);
  function revealChip({ nativeEvent: { layout } }) {
    scrollRef.current?.scrollTo({ x: Math.max(0, layout.x - REVEAL_MARGIN), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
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
          onLayout={value === filter ? revealChip : undefined}
          onPress={() => onChange(value === filter ? ALL_FILTER : value)}
        />
      ))}
    </ScrollView>
  );
}
