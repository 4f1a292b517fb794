import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QuestionSheet } from '../../components';

/** Asks before leaving. Unsent text may hold a card number, so it is not stored on the phone. */
export function LeaveChatSheet({ hasUnsentText }) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);
  usePreventRemove(hasUnsentText, ({ data }) => setLeaveAction(data.action));

  function leaveChat() {
    setLeaveAction(null);
    navigation.dispatch(leaveAction);
  }

  return (
    <QuestionSheet
      isVisible={leaveAction !== null}
      onClose={() => setLeaveAction(null)}
      title={t('leave.title')}
      description={t('leave.description')}
      confirmLabel={t('leave.confirm')}
      isDestructive
      onConfirm={() => leaveAction && leaveChat()}
    />
  );
}
