import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Panel, Text } from '../../components';

const STEP_NAMES = ['choose', 'enterCode', 'insertCash'];

export function CashSteps() {
  const { t } = useTranslation('terminals');
  return (
    <Panel className="gap-3">
      {STEP_NAMES.map((name, index) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-accent-soft">
            <Text variant="small" weight="bold" tone="accent" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text variant="small" weight="medium" className="flex-1">
            {t(`steps.${name}`)}
          </Text>
        </View>
      ))}
    </Panel>
  );
}
