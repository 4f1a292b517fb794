import Glasses from 'lucide-react-native/icons/glasses';
import Scan from 'lucide-react-native/icons/scan';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Sun from 'lucide-react-native/icons/sun';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '../../components';

const TIP_ICONS = {
  document: { light: Sun, corners: Scan, glare: ZapOff },
  selfie: { light: Sun, look: ScanEye, glasses: Glasses },
};

/** `subject` is 'document' or 'selfie'. */
export function PhotoTips({ subject }) {
  const { t } = useTranslation('kyc');
  return (
    <View className="flex-row gap-2">
      {Object.entries(TIP_ICONS[subject]).map(([name, icon]) => (
        <View key={name} className="flex-1 items-center gap-2 rounded-panel bg-surface px-1 py-4">
          <Icon icon={icon} tone="muted" size={24} />
          <Text variant="caption" weight="semibold" className="text-center">
            {t(`tips.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
