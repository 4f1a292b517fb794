import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '../../components';
import { BILLER_CATEGORY_STYLES } from '../../constants/categories';
import { useIsOnline } from '../../hooks/useIsOnline';

const CATEGORIES = Object.keys(BILLER_CATEGORY_STYLES);
const COLUMN_INDEXES = [0, 1, 2];
const ROWS = Array.from(
  { length: Math.ceil(CATEGORIES.length / COLUMN_INDEXES.length) },
  (_, row) => COLUMN_INDEXES.map((column) => CATEGORIES[row * COLUMN_INDEXES.length + column]),
);

export function CategoryGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function openCategory(category) {
    if (category === 'mobile') navigation.navigate('MobileTopUp');
    else navigation.navigate('BillerList', { category });
  }

  return (
    <View className="gap-2">
      {ROWS.map((categories) => (
        <View key={categories[0]} className="flex-row gap-2">
          {categories.map((category) =>
            category ? (
              <ActionTile
                key={category}
                icon={BILLER_CATEGORY_STYLES[category].icon}
                label={t(`billerCategories.${category}`)}
                isDisabled={!isOnline}
                onPress={() => openCategory(category)}
              />
            ) : (
              <View key="empty" className="flex-1 px-1" />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
