import Gift from 'lucide-react-native/icons/gift';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable } from 'react-native';

import { Icon, Text } from '../components';
import { ThemeScope, useTheme } from '../context/ThemeContext';

// The iOS inset has free space above the home indicator; Android's buttons fill theirs.
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : 8;
const TAB_ICONS = {
  Home: House,
  Payments: LayoutGrid,
  Bonuses: Gift,
  History: ReceiptText,
  Profile: UserRound,
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function openTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <ThemeScope
      isNight
      role="tablist"
      className="flex-row rounded-t-hero px-1.5"
      style={{
        backgroundColor: colors['tab-bar'],
        paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, 4),
      }}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(route)}
            className="flex-1 items-center gap-1 pb-1 pt-2.5 active:opacity-60"
          >
            <Icon icon={TAB_ICONS[route.name]} tone={tone} size={24} />
            <Text
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`tabs.${route.name}`)}
            </Text>
          </Pressable>
        );
      })}
    </ThemeScope>
  );
}
