import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, usePalette } from '../constants/theme';
import { BottomBar } from './BottomBar';
import { View } from './layout';
import { NewAlertBanner } from './NewAlertBanner';
import { Text } from './Text';

/** The root of a screen. It clears the status bar, and shrinks above the keyboard, so a Footer stays visible. */
export function Screen({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View flex={1} paddingTop={top} backgroundColor="$background">
        <NewAlertBanner />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Returns the padding that keeps content above the home bar. A tab bar or the keyboard already does so. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return isAboveTabBar || isKeyboardVisible ? 0 : bottom;
}

/** Returns the pull-to-refresh control of a scroll view. Its spinner does not show for background refetches. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const palette = usePalette();
  async function refresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }
  return onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={palette.textMuted} />;
}

/** Padded, scrolling content that keeps the focused field above the keyboard and a Footer of `footerHeight`. */
export function ScrollContent({ children, onRefresh, gap = 20, footerHeight = 76 }) {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      style={{ flex: 1 }}
      contentContainerStyle={{
        flexGrow: 1,
        gap,
        padding: SCREEN_PADDING,
        paddingTop: 16,
        paddingBottom: 24 + bottomInset,
      }}
      bottomOffset={footerHeight + 32}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/**
 * The fixed actions at the bottom of a screen. `hint` says why a disabled action is disabled.
 * `isAboveTabBar` keeps the screen's background, so that the footer stays distinct from the tab bar.
 */
export function Footer({ hint, isAboveTabBar, children, ...style }) {
  const bottomInset = useBottomInset();
  return (
    <BottomBar>
      <View
        gap={10}
        paddingHorizontal="$screen"
        paddingTop={12}
        paddingBottom={Math.max(12, bottomInset)}
        borderTopWidth={1}
        borderColor="$border"
        backgroundColor="$surface"
        {...(isAboveTabBar && { paddingTop: 10, paddingBottom: 10, backgroundColor: '$background' })}
        {...style}
      >
        {hint ? (
          <Text variant="secondary" textAlign="center">
            {hint}
          </Text>
        ) : null}
        {children}
      </View>
    </BottomBar>
  );
}
