import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { EmptyState, RowGroupItem, SearchField } from '../../components';
import { searchContacts } from './contactIndex';
import { ContactRow } from './ContactRow';

export function ContactList({ contacts, notice, onSelect, onTypeNumber }) {
  const { t } = useTranslation('contacts');
  const [searchText, setSearchText] = useState('');
  const deferredText = useDeferredValue(searchText);
  const matches = useMemo(() => searchContacts(contacts, deferredText), [contacts, deferredText]);

  return (
    <View className="flex-1 gap-3">
      <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      {notice}
      <FlatList
        data={matches}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <ContactRow contact={item} onSelect={onSelect} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('noMatch.title')}
            description={t('noMatch.description')}
            actionLabel={t('typeNumber')}
            onAction={onTypeNumber}
          />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ flexGrow: 1 }}
      />
    </View>
  );
}
