import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '../constants/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row, View } from './layout';
import { ModalFrame } from './ModalFrame';
import { Footer } from './Screen';
import { Text } from './Text';

/** Covers the whole screen while it is mounted. Give it a Header with `isModal` and `onBack`. */
export function FullScreenModal({ onClose, children }) {
  return (
    <ModalFrame onClose={onClose} animationType="slide" backgroundColor="$background">
      {children}
    </ModalFrame>
  );
}

/** A bottom sheet that is open while it is mounted. `footer` stays fixed under the scrolling `children`. */
export function Sheet({ icon, title, subtitle, trailing, footer, onClose, gap = 16, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <ModalFrame onClose={onClose} animationType="fade" backgroundColor="$scrim">
      <Pressable style={StyleSheet.absoluteFill} onPress={onClose} accessible={false} focusable={false} />
      <View flexGrow={1} minHeight={24} pointerEvents="none" />
      <View flexShrink={1} borderTopLeftRadius="$sheet" borderTopRightRadius="$sheet" backgroundColor="$surface">
        <Row paddingLeft="$screen" paddingRight={8} paddingTop={14} paddingBottom={8}>
          {icon && <Icon icon={icon} size={22} />}
          <View flex={1}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </View>
          {trailing}
          <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap,
            paddingHorizontal: SCREEN_PADDING,
            paddingTop: 4,
            paddingBottom: footer ? 16 : 20 + bottom,
          }}
        >
          {children}
        </ScrollView>
        {footer && <Footer>{footer}</Footer>}
      </View>
    </ModalFrame>
  );
}
