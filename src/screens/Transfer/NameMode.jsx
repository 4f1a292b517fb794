import SearchX from 'lucide-react-native/icons/search-x';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, SearchField, SkeletonRows } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRecipientSearch } from '../../services/transfers';
import { RecipientList } from './RecipientRow';

const MIN_NAME_LENGTH = 3;
const DEBOUNCE_MS = 350;

export function NameMode({ name, onChangeName, onSelect, onUsePhone }) {
  const { t } = useTranslation('transfer');
  const searchedName = useDebouncedValue(name.normalize().trim(), DEBOUNCE_MS);
  const isLongEnough = [...searchedName].length >= MIN_NAME_LENGTH;
  return (
    <>
      <SearchField label={t('name.search')} value={name} onChangeText={onChangeName} />
      {isLongEnough ? (
        <SearchResults name={searchedName} onSelect={onSelect} onUsePhone={onUsePhone} />
      ) : (
        <EmptyState
          icon={UserSearch}
          title={t('name.promptTitle')}
          description={t('name.promptDescription', { length: MIN_NAME_LENGTH })}
        />
      )}
    </>
  );
}

function SearchResults({ name, onSelect, onUsePhone }) {
  const { t } = useTranslation('transfer');
  const search = useRecipientSearch(name);
  return (
    <QueryView query={search} skeleton={<SkeletonRows count={3} />}>
      {(recipients) =>
        recipients.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title={t('name.emptyTitle')}
            description={t('name.emptyDescription')}
            actionLabel={t('name.usePhone')}
            onAction={onUsePhone}
          />
        ) : (
          <RecipientList recipients={recipients} onSelect={onSelect} />
        )
      }
    </QueryView>
  );
}
