import Nfc from 'lucide-react-native/icons/nfc';
import { View } from 'react-native';

import { gradients } from '../constants/colors';
import { GradientPanel } from './GradientPanel';
import { Icon } from './Icon';
import { Logo, LogoWatermark } from './Logo';
import { Text } from './Text';

/** `number` is masked or full, and `caption` is the bottom right text. `children` draw on top. */
export function BankCard({ number, holderName, caption, children }) {
  return (
    <GradientPanel
      colors={gradients.card}
      className="w-full justify-between rounded-panel border border-card-edge p-5"
      style={{ aspectRatio: 1.6 }}
    >
      <LogoWatermark size={270} opacity={0.14} style={{ right: -62, top: 22 }} />
      <View className="flex-row items-center justify-between">
        <Logo />
        <Icon icon={Nfc} tone="white" />
      </View>
      <View className="gap-2">
        <Text
          variant="subtitle"
          weight="medium"
          tone="white"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: 20, letterSpacing: 1.5 }}
        >
          {number}
        </Text>
        <View className="flex-row justify-between gap-3">
          <Text
            variant="small"
            tone="on-card"
            allowFontScaling={false}
            numberOfLines={1}
            className="shrink"
          >
            {holderName}
          </Text>
          <Text variant="small" tone="on-card" allowFontScaling={false}>
            {caption}
          </Text>
        </View>
      </View>
      {children}
    </GradientPanel>
  );
}
