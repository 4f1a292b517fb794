import { View } from 'react-native';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Centred in the free space of the screen. */
export function EmptyState({ icon, tone = 'muted', title, description, actionLabel, onAction }) {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <IconTile icon={icon} tone={tone} size={76} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {Boolean(description) && (
        <Text tone="muted" className="text-center">
          {description}
        </Text>
      )}
      {onAction && (
        <Button
          label={actionLabel}
          variant="secondary"
          isSmall
          onPress={onAction}
          className="mt-2"
        />
      )}
    </View>
  );
}
