import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from '../store/overlays';
import { Icon } from './Icon';
import { Row, View } from './layout';
import { Text } from './Text';

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 7000;

/** Stands above the footer and the tab bar. At the top, it would hide the patient's identity. */
export function Toast({ toast, bottomBarHeight }) {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => useOverlayStore.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const color = toast.isError ? '$onCritical' : '$background';
  return (
    <View
      position="absolute"
      bottom={keyboardHeight + Math.max(bottom, bottomBarHeight) + 12}
      left={12}
      right={12}
      pointerEvents="none"
    >
      <Row gap={10} padding={14} borderRadius="$card" backgroundColor={toast.isError ? '$critical' : '$text'}>
        <Icon icon={toast.isError ? CircleAlertIcon : CircleCheckIcon} color={color} />
        <Text fontFamily="$medium" color={color} flex={1}>
          {toast.message}
        </Text>
      </Row>
    </View>
  );
}
