import List from 'lucide-react-native/icons/list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterChip } from './FilterChip';
import { MonthChip } from './MonthChip';
import { TYPE_GROUP_ICONS } from './typeGroups';

/** A null `month` or `typeGroup` means all of them. */
export function HistoryFilters({ months, month, onSelectMonth, typeGroup, onSelectTypeGroup }) {
  const { t } = useTranslation('history');
  const typeOptions = [
    { value: null, label: t('filters.allTypes'), icon: List },
    ...Object.entries(TYPE_GROUP_ICONS).map(([value, icon]) => ({
      value,
      icon,
      label: t(`typeGroups.${value}`),
    })),
  ];
  return (
    <View className="flex-row gap-2 px-4 pb-3">
      <MonthChip months={months} value={month} onSelect={onSelectMonth} hasAllTime />
      <FilterChip
        title={t('filters.type')}
        options={typeOptions}
        value={typeGroup}
        onSelect={onSelectTypeGroup}
      />
    </View>
  );
}
