import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../hooks/useRefreshControl';

const MARGIN = 16;
const GAP = 12;

/** The `contentContainerStyle` of a list that fills a screen with `isScrollable={false}`. */
export function useListContentStyle() {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    paddingHorizontal: MARGIN,
    paddingBottom: MARGIN + (isInTab ? 0 : insets.bottom),
  };
}

/** The content and the footer of a screen. The footer stays above the keyboard. */
export function ScreenBody({ footer, isScrollable = true, onRefresh, paddingTop = 0, children }) {
  const insets = useSafeAreaInsets();
  const listContentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, MARGIN);
  const coveredPadding = bottomPadding - GAP;

  const footerView = footer && (
    <View
      className="gap-2 bg-background px-4 pt-2"
      style={{ paddingBottom: bottomPadding }}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  if (!isScrollable) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        keyboardVerticalOffset={footer ? -coveredPadding : 0}
        style={{ flex: 1, paddingTop }}
      >
        <View className="flex-1">{children}</View>
        {footerView}
      </KeyboardAvoidingView>
    );
  }
  return (
    <>
      <KeyboardAwareScrollView
        style={{ flex: 1 }}
        contentContainerStyle={[
          listContentStyle,
          { gap: GAP, paddingTop },
          footer && { paddingBottom: 4 },
        ]}
        bottomOffset={footerHeight + MARGIN}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: coveredPadding }}>{footerView}</KeyboardStickyView>
      )}
    </>
  );
}
