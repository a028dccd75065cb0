import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, usePalette } from '../constants/theme';
import { IconButton } from './Button';
import { Row, View } from './layout';
import { NewAlertBanner } from './NewAlertBanner';
import { Text } from './Text';

/** A longer title, such as a full name, is set smaller instead of being cut. */
const LONG_TITLE_LENGTH = 32;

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

/** The header of a pushed screen. `isModal` shows a cross in place of the back arrow. `children` go under the title. */
export function Header({ title, subtitle, trailing, isModal, onBack, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View paddingTop={10} paddingBottom={12} gap={8} borderBottomWidth={1} borderColor="$border">
      <Row gap={0} paddingLeft={4} paddingRight="$screen">
        <IconButton
          icon={isModal ? XIcon : ChevronLeftIcon}
          label={t(isModal ? 'common.close' : 'common.back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View flex={1} paddingRight={8}>
          <Text
            variant="heading"
            role="heading"
            {...(title?.length > LONG_TITLE_LENGTH && { fontSize: 17, lineHeight: 22 })}
          >
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        {trailing}
      </Row>
      {children && <View paddingHorizontal="$screen">{children}</View>}
    </View>
  );
}

/** The large title of a tab. When the same screen is pushed onto the stack instead, it gains a back arrow. */
export function TitleHeader({ title, trailing, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, routes } = navigation.getState();
  return (
    <View paddingHorizontal="$screen" paddingTop={16} paddingBottom={4} gap={10}>
      <Row minHeight="$target" gap={0}>
        {type === 'stack' && routes.length > 1 && (
          <IconButton
            icon={ChevronLeftIcon}
            label={t('common.back')}
            marginLeft={-16}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text variant="title" role="heading" flex={1} paddingRight={8}>
          {title}
        </Text>
        <View maxWidth="55%">
          {typeof trailing === 'string' ? <Text variant="secondary">{trailing}</Text> : trailing}
        </View>
      </Row>
      {children}
    </View>
  );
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

/** The fixed actions at the bottom of a screen. `hint` says why a disabled action is disabled. */
export function Footer({ hint, children, ...style }) {
  return (
    <View
      gap={10}
      paddingHorizontal="$screen"
      paddingTop={12}
      paddingBottom={Math.max(12, useBottomInset())}
      borderTopWidth={1}
      borderColor="$border"
      backgroundColor="$surface"
      {...style}
    >
      {hint ? (
        <Text variant="secondary" textAlign="center">
          {hint}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
