import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  GroupLabel,
  IconButton,
  ListRow,
  QueryView,
  RowGroup,
  SkeletonRows,
} from '../../components';
import { getBillerStyle } from '../../constants/categories';
import { DeletePayeeSheet } from '../../features/payees/DeletePayeeSheet';
import { describePayee, openPayee } from '../../features/payees/payees';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePayees } from '../../services/payees';

function DeletablePayeeRow({ payee, onDelete }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { icon, tone } = getBillerStyle(payee.biller);

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={payee.nickname}
      subtitle={describePayee(payee)}
      onPress={() => openPayee(navigation, payee)}
      action={
        <View className="-mr-2">
          <IconButton
            icon={Trash}
            label={t('saved.deletePayee', { nickname: payee.nickname })}
            tone="danger"
            isPlain
            isDisabled={!isOnline}
            iconProps={{ size: 20 }}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
}

export function SavedPayeesSection() {
  const { t } = useTranslation('profile');
  const query = usePayees();
  // The payee stays set while its sheet slides away.
  const [deletion, setDeletion] = useState({ isVisible: false });

  return (
    <>
      <GroupLabel>{t('saved.payees')}</GroupLabel>
      <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
        {(payees) => (
          <RowGroup>
            {payees.length === 0 && (
              <ListRow
                icon={Bookmark}
                title={t('saved.emptyTitle')}
                subtitle={t('saved.emptyDescription')}
                numberOfLines={3}
              />
            )}
            {payees.map((payee) => (
              <DeletablePayeeRow
                key={payee.id}
                payee={payee}
                onDelete={() => setDeletion({ payee, isVisible: true })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      <DeletePayeeSheet
        {...deletion}
        onClose={() => setDeletion({ ...deletion, isVisible: false })}
      />
    </>
  );
}
