import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { BankCard, Text } from '../../components';
import { fixedColors } from '../../constants/colors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { playSuccessHaptic } from '../../utils/haptics';

const BLANK_NUMBER = '•••• ••••';
const REVEAL_TIMING = { duration: 300 };
const GLOW_STYLE = { borderRadius: 20, boxShadow: `0 20px 36px -12px ${fixedColors.brand}80` };

/** The card above its headline. Without `card` it is faded and blank. */
export function CardPresentation({ card, title, description, children }) {
  const isCompact = useIsCompact();
  const isIssued = Boolean(card);
  useAnnouncement(title);
  useEffect(() => {
    if (isIssued) playSuccessHaptic();
  }, [isIssued]);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isIssued ? 1 : 0.55, REVEAL_TIMING),
    transform: [{ scale: withTiming(isIssued ? 1 : 0.92, REVEAL_TIMING) }],
  }));

  return (
    <View className={`grow justify-center ${isCompact ? 'gap-6 pt-2' : 'gap-10 pb-12'}`}>
      <Animated.View style={[isIssued && GLOW_STYLE, revealStyle]}>
        <BankCard
          number={card?.masked_pan ?? BLANK_NUMBER}
          holderName={card?.holder_name}
          caption={card?.expiry}
        />
      </Animated.View>
      <View className="gap-2 px-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {description}
        </Text>
        <View className="min-h-10 flex-row flex-wrap items-center justify-center gap-2 pt-2">
          {children}
        </View>
      </View>
    </View>
  );
}
