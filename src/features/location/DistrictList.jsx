import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmptyState, ListRow, RadioMark, RowGroup, SearchField } from '../../components';
import { buildSearchKey, createSearchMatcher } from '../../utils/search';

export function DistrictList({ districts, district, onSelect, notice }) {
  const { t } = useTranslation('location');
  const [searchText, setSearchText] = useState('');
  const isMatch = createSearchMatcher(searchText);
  const matchingDistricts = districts.filter(({ name }) => isMatch(buildSearchKey(name)));

  return (
    <View className="flex-1 gap-3 px-4">
      <SearchField label={t('searchDistricts')} value={searchText} onChangeText={setSearchText} />
      <ScrollView contentContainerClassName="grow gap-3" keyboardShouldPersistTaps="handled">
        {searchText === '' && notice}
        {matchingDistricts.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('noDistricts')}
            actionLabel={t('common:actions.clearSearch')}
            onAction={() => setSearchText('')}
          />
        ) : (
          <View role="radiogroup">
            <RowGroup>
              {matchingDistricts.map(({ name, count }) => (
                <ListRow
                  key={name}
                  role="radio"
                  aria-checked={name === district}
                  title={name}
                  icon={MapPin}
                  iconTone={name === district ? 'accent' : 'text'}
                  subtitle={t('placeCount', { count })}
                  trailing={<RadioMark isSelected={name === district} />}
                  onPress={() => onSelect(name)}
                />
              ))}
            </RowGroup>
          </View>
        )}
      </ScrollView>
    </View>
  );
}
