import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ThemeScope } from '../context/ThemeContext';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** The icon tile of each toast and notification kind. */
export const MESSAGE_STYLES = {
  success: { icon: CircleCheck, tone: 'accent' },
  warning: { icon: CircleAlert, tone: 'warning' },
  info: { icon: Bell, tone: 'info' },
};

/** `kind` is a key of `MESSAGE_STYLES`. */
export function showToast({ title, description, kind = 'success', onPress }) {
  AccessibilityInfo.announceForAccessibility([title, description].filter(Boolean).join('. '));
  Toast.show({ type: 'message', props: { title, description, kind, onPress } });
}

function ToastCard({ title, description, kind, onPress }) {
  function handlePress() {
    Toast.hide();
    onPress?.();
  }
  return (
    <ThemeScope isNight className="w-full px-4">
      <Pressable
        testID="toast"
        role="button"
        onPress={handlePress}
        className="flex-row items-center gap-3 rounded-panel border border-border bg-surface p-3"
        style={{ boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)' }}
      >
        <IconTile {...MESSAGE_STYLES[kind]} size={40} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {Boolean(description) && (
            <Text variant="small" tone="muted" numberOfLines={3}>
              {description}
            </Text>
          )}
        </View>
      </Pressable>
    </ThemeScope>
  );
}

const TOAST_CONFIG = { message: ({ props, isVisible }) => isVisible && <ToastCard {...props} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="message" topOffset={insets.top + 8} />;
}
