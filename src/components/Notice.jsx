import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorText } from '../hooks/useErrorText';
import { useIsOnline } from '../hooks/useIsOnline';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { SOFT_BACKGROUND_CLASSES } from './tones';

export function Notice({ message, tone = 'info', icon, actionLabel, onAction }) {
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : null);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={`min-h-11 flex-row items-center gap-3 rounded-field px-3.5 ${SOFT_BACKGROUND_CLASSES[tone]}`}
    >
      <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} tone={tone} size={20} />
      <Text variant="small" weight="medium" tone={tone} className="flex-1 py-3">
        {message}
      </Text>
      {onAction && (
        <TextButton label={actionLabel} tone={tone} onPress={onAction} className="max-w-[40%]" />
      )}
    </View>
  );
}

/** Shows an API error, or nothing when `error` is null. */
export function ErrorNotice({ error, ...noticeProps }) {
  const getErrorText = useErrorText();
  return error ? <Notice tone="danger" message={getErrorText(error)} {...noticeProps} /> : null;
}

export function OfflineBanner({ className = '' }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View className={className}>
      <Notice tone="warning" icon={WifiOff} message={t('states.offlineBanner')} />
    </View>
  );
}
