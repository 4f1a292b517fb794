import { View } from 'react-native';

import { Screen, StatusMark, Text } from '../../components';

/** A dark screen with one message. The other props are those of `Screen`. */
export function StatusScreen({ icon, tone, title, description, children, ...screenProps }) {
  return (
    <Screen isNight hasOfflineBanner={false} {...screenProps}>
      <View className="grow justify-center gap-2 px-2 py-4">
        <StatusMark icon={icon} tone={tone} />
        <Text role="heading" variant="title" className="mt-4 text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {description}
        </Text>
        {children}
      </View>
    </Screen>
  );
}
