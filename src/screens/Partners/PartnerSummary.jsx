import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientPanel, MerchantAvatar, Text } from '../../components';
import { gradients } from '../../constants/colors';
import { usePartnerTexts } from '../../features/partners/usePartnerTexts';
import { useFormat } from '../../hooks/useFormat';

/** The partner's name, and its rate against the category's with a worked example. */
export function PartnerSummary({ partner, exampleAmountMinor }) {
  const { t } = useTranslation('partners');
  const { formatMoney, formatRate } = useFormat();
  const { getSubtitle } = usePartnerTexts();
  return (
    <>
      <View className="items-center gap-1">
        <MerchantAvatar name={partner.name} size={76} />
        <Text role="heading" variant="title" className="mt-2 text-center">
          {partner.name}
        </Text>
        <Text tone="muted" className="text-center">
          {getSubtitle(partner)}
        </Text>
      </View>
      <GradientPanel
        accessible
        testID="partner-rate"
        colors={gradients.balance}
        className="min-h-[86px] flex-row items-center gap-3 rounded-hero px-5 py-4"
      >
        <Text variant="display" tone="ink">
          {formatRate(partner.rateBp)}
        </Text>
        <View className="flex-1">
          <Text weight="semibold" tone="ink">
            {t('insteadOf', { rate: formatRate(partner.baseRateBp) })}
          </Text>
          <Text variant="small" tone="ink">
            {t('example', {
              amount: formatMoney(exampleAmountMinor, { isCompact: true }),
              cashback: formatMoney(partner.exampleMinor),
            })}
          </Text>
        </View>
      </GradientPanel>
    </>
  );
}
