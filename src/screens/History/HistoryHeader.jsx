import FileDown from 'lucide-react-native/icons/file-down';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SearchField, TabHeader, TextButton } from '../../components';

/** `searchText` is null while the search is closed. */
export function HistoryHeader({
  searchText,
  onChangeSearchText,
  onOpenSearch,
  onCloseSearch,
  onOpenStatement,
}) {
  const { t } = useTranslation('history');

  if (searchText !== null) {
    return (
      <View className="min-h-[60px] flex-row items-center gap-3 px-4 pb-3">
        <View className="flex-1">
          <SearchField
            label={t('search.label')}
            value={searchText}
            onChangeText={onChangeSearchText}
            autoFocus
          />
        </View>
        <TextButton label={t('common:actions.cancel')} onPress={onCloseSearch} />
      </View>
    );
  }
  return (
    <TabHeader
      title={t('common:tabs.History')}
      trailing={
        <>
          <IconButton icon={Search} label={t('search.open')} onPress={onOpenSearch} />
          <IconButton icon={FileDown} label={t('statement.title')} onPress={onOpenStatement} />
        </>
      }
    />
  );
}
