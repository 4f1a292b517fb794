import { use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CoverContext } from '../context/CoverContext';
import { ThemeScope } from '../context/ThemeContext';
import { useIsInBackground } from '../hooks/useIsInBackground';
import { Text } from './Text';

const ANIMATION_MS = 250;
const IS_IOS = Platform.OS === 'ios';
// `onModalHide` fires before iOS has dismissed the modal, when it still refuses to present another.
const HIDDEN_EVENT_PROP = IS_IOS ? 'onDismiss' : 'onModalHide';

/**
 * A bottom sheet. iOS shows one modal at a time, so open the next one from `onHidden`. With
 * `isScrollable={false}` it is tall and its child is a list.
 */
export function Sheet({
  isVisible,
  onClose,
  onShown,
  onHidden,
  title,
  footer,
  isScrollable = true,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isCovered = use(CoverContext);
  const animationMs = useReducedMotion() || isCovered ? 1 : ANIMATION_MS;
  // The iOS app switcher's blur lies below modals.
  const isConcealed = useIsInBackground() && IS_IOS;

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Modal
      isVisible={isVisible && !isCovered}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalShow={onShown}
      {...{ [HIDDEN_EVENT_PROP]: onHidden }}
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.6}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={animationMs}
      statusBarTranslucent
      navigationBarTranslucent
      style={{ margin: 0, justifyContent: 'flex-end', paddingTop: insets.top + 12 }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={isScrollable ? { flexShrink: 1 } : { flex: 1 }}
      >
        <ThemeScope
          className="shrink grow rounded-t-sheet border-t border-border bg-background"
          style={{ paddingBottom: Math.max(insets.bottom, 16), opacity: isConcealed ? 0 : 1 }}
        >
          <Pressable
            role="button"
            aria-label={t('actions.close')}
            hitSlop={8}
            onPress={onClose}
            className="h-7 items-center pt-2"
          >
            <View className="h-1 w-10 rounded-full bg-control" />
          </Pressable>
          {Boolean(title) && (
            <Text role="heading" variant="heading" className="px-6 pb-3 text-center">
              {title}
            </Text>
          )}
          {isScrollable ? (
            <ScrollView
              className="shrink grow-0"
              contentContainerClassName="gap-3 px-4"
              keyboardShouldPersistTaps="handled"
              bounces={false}
            >
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer && <View className="gap-2 px-4 pt-4">{footer}</View>}
        </ThemeScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}
