import Constants from 'expo-constants';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import { GroupLabel, Icon, ListRow, RowGroup, Screen, TabHeader, Text } from '../../components';
import { BiometricToggleRow } from '../../features/biometrics/BiometricToggleRow';
import { FreezeCardRow } from '../../features/card/FreezeCardRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useProfile } from '../../services/profile';
import { openTerms } from '../../services/terms';
import { FindableRow } from './FindableRow';
import { HolderPanel } from './HolderPanel';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';
import { SupportRow } from './SupportRow';

export function ProfileScreen({ navigation }) {
  const { t, i18n } = useTranslation('profile');
  const isOnline = useIsOnline();
  const profile = useProfile();

  return (
    <Screen header={<TabHeader title={t('common:tabs.Profile')} />} onRefresh={profile.refetch}>
      <HolderPanel onPress={() => navigation.navigate('PersonalDetails')} />

      <GroupLabel>{t('groups.security')}</GroupLabel>
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title={t('changePasscode')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('ChangePasscode')}
        />
        <BiometricToggleRow />
        <FreezeCardRow />
        <FindableRow />
      </RowGroup>

      <GroupLabel>{t('groups.general')}</GroupLabel>
      <RowGroup>
        <ListRow
          icon={CreditCard}
          title={t('saved.title')}
          onPress={() => navigation.navigate('SavedItems')}
        />
        <LanguageRow />
        <SupportRow />
        <ListRow
          role="link"
          icon={FileText}
          title={t('terms')}
          trailing={<Icon icon={ExternalLink} tone="muted" size={18} />}
          isDisabled={!isOnline}
          onPress={() => openTerms(i18n.language)}
        />
      </RowGroup>

      <GroupLabel>{t('groups.account')}</GroupLabel>
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon={UserRoundX}
          iconTone="danger"
          title={t('closure.title')}
          titleTone="danger"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('CloseAccount')}
        />
      </RowGroup>

      <Text variant="caption" tone="muted" className="pt-1 text-center">
        {t('version', { version: Constants.expoConfig.version })}
      </Text>
    </Screen>
  );
}
