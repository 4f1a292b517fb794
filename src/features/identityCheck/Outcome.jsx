import { useEffect } from 'react';
import { View } from 'react-native';

import { StatusMark, Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompact } from '../../hooks/useIsCompact';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics';

const HAPTICS = { accent: playSuccessHaptic, danger: playErrorHaptic };

/** The centred mark and text of a check's state. `children` follow the text. */
export function Outcome({ icon, tone, title, description, children }) {
  const isCompact = useIsCompact();
  useAnnouncement(title);
  useEffect(() => {
    HAPTICS[tone]?.();
  }, [tone]);

  return (
    <View className={`grow justify-center gap-3 ${isCompact ? '' : 'pb-10'}`}>
      <StatusMark icon={icon} tone={tone} size={isCompact ? 80 : 104} />
      <View className="gap-2 px-1 pb-1 pt-2">
        <Text role="heading" variant={isCompact ? 'subtitle' : 'title'} className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}
