import { useNavigation } from '@react-navigation/native';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '../../components';
import { NicknameSheet } from '../../features/payees/NicknameSheet';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavePayee } from '../../services/payees';
import { formatPhoneNumber } from '../../utils/phone';

/** Saves the current number, or opens it once it is saved. */
export function SaveNumberButton({ recipient: { phone, number, name, operator } }) {
  const { t } = useTranslation('mobile');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const savePayee = useSavePayee();
  const [isNaming, setIsNaming] = useState(false);
  const openPayee = (payeeId) => navigation.navigate('MobileNumber', { payeeId });

  async function saveNumber(nickname) {
    const body = { biller_id: operator.id, subscriber_no: phone, nickname };
    const payee = await savePayee.mutateAsync(body);
    showToast({
      title: t('save.doneTitle'),
      description: t('save.doneDescription'),
      onPress: () => openPayee(payee.id),
    });
  }

  return (
    <>
      {number?.payee_id ? (
        <IconButton
          icon={Settings2}
          label={t('manage')}
          onPress={() => openPayee(number.payee_id)}
        />
      ) : (
        <IconButton
          icon={BookmarkPlus}
          label={t('save.title')}
          isDisabled={!operator || !isOnline}
          onPress={() => setIsNaming(true)}
        />
      )}
      <NicknameSheet
        isVisible={isNaming}
        title={t('save.title')}
        initialNickname={number?.is_own ? t('save.ownNickname') : name}
        hint={operator && `${formatPhoneNumber(phone)} · ${operator.name}`}
        onSave={saveNumber}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
