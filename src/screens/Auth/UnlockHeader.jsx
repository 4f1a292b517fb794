import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components';
import { SignOutSheet } from '../../features/session/SignOutSheet';

export function UnlockHeader() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <View className="flex-row justify-between px-4 py-1">
      <IconButton
        icon={LogOut}
        tone="muted"
        label={t('signOut.action')}
        onPress={() => setIsSheetVisible(true)}
      />
      <IconButton
        icon={CircleQuestionMark}
        tone="muted"
        label={t('unlock.help')}
        onPress={() => navigation.navigate('Support')}
      />
      <SignOutSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}
