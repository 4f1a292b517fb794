import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { SignOutSheet } from '../../features/session/SignOutSheet';

export function SignOutRow() {
  const { t } = useTranslation('auth');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setIsSheetVisible(true)}
      />
      <SignOutSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
