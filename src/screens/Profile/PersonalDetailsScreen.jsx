import BadgeAlert from 'lucide-react-native/icons/badge-alert';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Badge, Button, DetailList, QueryView, Screen, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../services/profile';
import { formatPhoneNumber } from '../../utils/phone';

const DATE_PATTERN = 'd MMMM yyyy';

function PersonalDetails({ profile }) {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormat();
  const badgeProps =
    profile.kyc_status === 'approved'
      ? { icon: BadgeCheck, label: t('details.verified') }
      : { icon: BadgeAlert, label: t('details.notVerified'), tone: 'warning' };

  return (
    <>
      <View className="items-center gap-2 py-2">
        <Avatar name={profile.full_name} size={80} isOwner />
        <Text role="heading" variant="subtitle" className="text-center">
          {profile.full_name}
        </Text>
        <Badge {...badgeProps} />
      </View>
      <DetailList
        rows={[
          { label: t('common:phone.label'), value: formatPhoneNumber(profile.phone) },
          { label: t('details.birthDate'), value: formatDate(profile.birth_date, DATE_PATTERN) },
          { label: t(`details.documents.${profile.doc_type}`), value: profile.masked_doc_number },
          { label: t('details.personalCode'), value: profile.masked_personal_code },
          { label: t('details.joined'), value: formatDate(profile.created_at, DATE_PATTERN) },
        ]}
      />
      <Text variant="small" tone="muted" className="px-4 text-center">
        {t('details.changeHint')}
      </Text>
    </>
  );
}

export function PersonalDetailsScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const query = useProfile();
  const footer = (
    <Button
      label={t('common:actions.contactSupport')}
      variant="secondary"
      onPress={() => navigation.navigate('SupportChat')}
    />
  );
  return (
    <Screen title={t('details.title')} footer={footer}>
      <QueryView query={query}>{(profile) => <PersonalDetails profile={profile} />}</QueryView>
    </Screen>
  );
}
