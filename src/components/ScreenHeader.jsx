import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Text } from './Text';

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('actions.back')}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, trailing, onBack }) {
  return (
    <View className="flex-row items-center gap-2 px-4 pb-3 pt-1">
      <BackButton onPress={onBack} />
      <View className="flex-1">
        {Boolean(title) && (
          <Text role="heading" variant="heading" numberOfLines={1} className="text-center">
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end gap-2">{trailing}</View>
    </View>
  );
}

/** The header of a tab. */
export function TabHeader({ title, trailing }) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 pb-3 pl-5 pr-4 pt-1">
      <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
