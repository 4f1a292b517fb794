import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { getMerchantGradient, GradientPanel, Icon, Skeleton, Text } from '../../components';
import { MERCHANT_CATEGORY_ICONS } from '../../constants/categories';
import { useFormat } from '../../hooks/useFormat';
import { listTopPartners } from './catalog';
import { usePartnerTexts } from './usePartnerTexts';

const CARD_WIDTH = 216;
const CARD_HEIGHT = 128;
const CARD_GAP = 8;

function PartnerCard({ partner }) {
  const navigation = useNavigation();
  const { formatRate } = useFormat();
  const { getSubtitle } = usePartnerTexts();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Partner', { partnerId: partner.id })}
      className="active:opacity-80"
    >
      <GradientPanel
        colors={getMerchantGradient(partner.name)}
        className="grow justify-between gap-3 rounded-panel p-4"
        style={{ width: CARD_WIDTH, minHeight: CARD_HEIGHT }}
      >
        <View className="absolute right-3 top-3 opacity-20">
          <Icon icon={MERCHANT_CATEGORY_ICONS[partner.category]} tone="white" size={68} />
        </View>
        <Text variant="title" tone="white" style={{ fontSize: 32, lineHeight: 36 }}>
          {formatRate(partner.rateBp)}
        </Text>
        <View>
          <Text weight="semibold" tone="white" numberOfLines={1}>
            {partner.name}
          </Text>
          <Text variant="caption" tone="white" numberOfLines={1}>
            {getSubtitle(partner)}
          </Text>
        </View>
      </GradientPanel>
    </Pressable>
  );
}

/** The `partners` with the highest rates, as a row that scrolls past the screen's margins. */
export function TopPartners({ partners }) {
  const topPartners = useMemo(() => listTopPartners(partners), [partners]);
  return (
    <ScrollView
      testID="top-partners"
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + CARD_GAP}
      decelerationRate="fast"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {topPartners.map((partner) => (
        <PartnerCard key={partner.id} partner={partner} />
      ))}
    </ScrollView>
  );
}

export function TopPartnersSkeleton() {
  return (
    <View className="-mr-4 flex-row gap-2 overflow-hidden">
      <Skeleton width={CARD_WIDTH} height={CARD_HEIGHT} />
      <Skeleton width={CARD_WIDTH} height={CARD_HEIGHT} />
    </View>
  );
}
