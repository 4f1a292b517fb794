import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, ListRow, MerchantAvatar, RowGroupItem } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { usePartnerTexts } from '../../features/partners/usePartnerTexts';
import { useFormat } from '../../hooks/useFormat';

export const PartnerRow = memo(function PartnerRow({
  partner,
  district,
  isSaved,
  isFirst,
  isLast,
}) {
  const { t } = useTranslation('partners');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatRate } = useFormat();
  const subtitle = usePartnerTexts().getSubtitle(partner);
  const rate = formatRate(partner.rateBp);
  const labelParts = [partner.name, subtitle, t('rateCashback', { rate })];

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        testID="partner-row"
        aria-label={(isSaved ? [...labelParts, t('filters.saved')] : labelParts).join(', ')}
        leading={<MerchantAvatar name={partner.name} />}
        title={partner.name}
        subtitle={subtitle}
        trailing={
          <View className="flex-row items-center gap-2">
            {isSaved && <Icon icon={Heart} tone="danger" size={14} fill={colors.danger} />}
            <Badge label={rate} />
          </View>
        }
        onPress={() => navigation.navigate('Partner', { partnerId: partner.id, district })}
      />
    </RowGroupItem>
  );
});
