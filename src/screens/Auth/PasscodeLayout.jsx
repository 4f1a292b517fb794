import { View } from 'react-native';

import { LogoMark, Screen, Text } from '../../components';
import { useIsCompact } from '../../hooks/useIsCompact';

/** The dark screen around a `PasscodePad`. `action` is a text button below the keypad. */
export function PasscodeLayout({ header, title, subtitle, action, children }) {
  const isCompact = useIsCompact();
  return (
    <Screen isNight hasOfflineBanner={false} header={header}>
      <View className={`grow justify-center ${isCompact ? 'gap-2' : 'gap-5'}`}>
        <View className="items-center gap-1 px-2">
          <LogoMark size={isCompact ? 36 : 56} />
          <Text role="heading" variant="subtitle" className="mt-2 text-center">
            {title}
          </Text>
          <Text tone="muted" className="text-center">
            {subtitle}
          </Text>
        </View>
        {children}
        <View className="min-h-11">{action}</View>
      </View>
    </Screen>
  );
}
