import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

/** Replaces the preset's `Modal` mock, which never calls `onDismiss` as iOS does. */
export default function Modal({ visible, onDismiss, children }) {
  const wasVisibleRef = useRef(visible);
  const handleDismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisibleRef.current && !visible) handleDismiss();
    wasVisibleRef.current = visible;
  }, [visible]);
  return visible ? <View>{children}</View> : null;
}
