import BookUser from 'lucide-react-native/icons/book-user';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  ErrorNotice,
  GroupLabel,
  ListRow,
  PhoneField,
  QueryView,
  RowGroup,
  SkeletonRows,
} from '../../components';
import { ContactPickerSheet } from '../../features/contacts/ContactPickerSheet';
import { useErrorText } from '../../hooks/useErrorText';
import { useRecentRecipients } from '../../services/transfers';
import { formatPhoneInput } from '../../utils/phone';
import { RecipientList, RecipientRow } from './RecipientRow';

export function PhoneMode({ form, onSelect, onPayCard }) {
  const { t } = useTranslation('transfer');
  const getErrorText = useErrorText();
  const [isContactsOpen, setIsContactsOpen] = useState(false);
  const fieldRef = useRef(null);
  const { error } = form.lookup;
  const isNumberRefused = error?.status === 422;
  return (
    <>
      <PhoneField
        ref={fieldRef}
        value={form.text}
        onChangeText={form.setText}
        isSubmitted={form.isSubmitted}
        error={isNumberRefused ? getErrorText(error) : undefined}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
      {form.lookup.isLoading && <SkeletonRows count={1} />}
      {form.destination && (
        <RowGroup>
          <RecipientRow
            destination={form.destination}
            subtitle={t('phone.found')}
            subtitleTone="accent"
            onPress={form.submitForm}
          />
        </RowGroup>
      )}
      {!isNumberRefused && (
        <ErrorNotice
          error={error}
          actionLabel={t('common:actions.retry')}
          onAction={form.lookup.refetch}
        />
      )}
      <RowGroup>
        {error?.code === 'recipient_not_found' && (
          <ListRow
            icon={CreditCard}
            iconTone="info"
            title={t('phone.payCard')}
            onPress={onPayCard}
          />
        )}
        <ListRow
          icon={BookUser}
          iconTone="accent"
          title={t('phone.contacts')}
          onPress={() => setIsContactsOpen(true)}
        />
      </RowGroup>
      {!form.isComplete && <RecentRecipients onSelect={onSelect} />}
      <ContactPickerSheet
        isVisible={isContactsOpen}
        onClose={() => setIsContactsOpen(false)}
        onSelect={({ phone }) => form.setText(formatPhoneInput(phone))}
        onTypeNumber={() => fieldRef.current.focus()}
      />
    </>
  );
}

function RecentRecipients({ onSelect }) {
  const { t } = useTranslation('transfer');
  const recentRecipients = useRecentRecipients();
  return (
    <QueryView query={recentRecipients} skeleton={<SkeletonRows count={3} />}>
      {(recipients) =>
        recipients.length === 0 ? (
          <EmptyState
            icon={Users}
            title={t('phone.emptyTitle')}
            description={t('phone.emptyDescription')}
          />
        ) : (
          <>
            <GroupLabel>{t('phone.recent')}</GroupLabel>
            <RecipientList recipients={recipients} onSelect={onSelect} />
          </>
        )
      }
    </QueryView>
  );
}
