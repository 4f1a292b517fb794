import BookUser from 'lucide-react-native/icons/book-user';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button, EmptyState, Notice, QueryView, TextButton } from '../../components';
import { useAdapters } from '../../context/AdaptersContext';
import { ContactList } from './ContactList';
import { useContacts } from './useContacts';

/**
 * Fills its parent, and asks for permission when it mounts. Calls `onSelect({ name, phone })` with
 * an E.164 number, or `onTypeNumber()` when the user would rather type one.
 */
export function ContactPicker({ onSelect, onTypeNumber }) {
  const { t } = useTranslation('contacts');
  const adapter = useAdapters().contacts;
  const query = useContacts();

  async function shareMoreContacts() {
    await adapter.extendAccess();
    await query.refetch();
  }

  const limitedNotice = query.data?.access === 'limited' && (
    <Notice message={t('limited')} actionLabel={t('shareMore')} onAction={shareMoreContacts} />
  );

  return (
    <View className="flex-1 px-4">
      <QueryView query={query}>
        {({ access, contacts }) =>
          contacts.length > 0 ? (
            <ContactList
              contacts={contacts}
              notice={limitedNotice}
              onSelect={onSelect}
              onTypeNumber={onTypeNumber}
            />
          ) : (
            <ScrollView contentContainerClassName="grow gap-2">
              <EmptyState
                icon={BookUser}
                title={t(`empty.${access}.title`)}
                description={t(`empty.${access}.description`)}
              />
              <Button label={t('typeNumber')} onPress={onTypeNumber} />
              {access === 'denied' && (
                <TextButton
                  label={t('common:actions.openSettings')}
                  onPress={adapter.openSettings}
                />
              )}
              {access === 'limited' && (
                <TextButton label={t('chooseContacts')} onPress={shareMoreContacts} />
              )}
            </ScrollView>
          )
        }
      </QueryView>
    </View>
  );
}
