import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useAppLockStore } from '../store/appLock';
import { useOverlayStore } from '../store/overlays';
import { useSession } from '../store/session';
import { Button } from './Button';
import { Icon } from './Icon';
import { overlayStyle, Row, View } from './layout';
import { LockCover } from './LockCover';
import { Text } from './Text';

/** Above a footer's button. At the top, a toast would hide the patient's identity. */
const TOAST_OFFSET = 80;
const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 7000;

/**
 * Draws the toast, the dialog and the lock cover over `children`. A native modal covers the rest of the app,
 * so the app's root and every modal have a host of their own.
 */
export function OverlayHost({ children }) {
  const hostId = useId();
  const { toast, dialog, hostIds } = useOverlayStore();
  const isSignedIn = Boolean(useSession());
  const isLocked = useAppLockStore((state) => state.isLocked) && isSignedIn;
  const isFrontmost = hostIds.at(-1) === hostId;

  useEffect(() => {
    useOverlayStore.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () => useOverlayStore.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return (
    <>
      <View flex={1} aria-hidden={isFrontmost && (isLocked || Boolean(dialog))}>
        {children}
      </View>
      {isFrontmost && toast && <Toast toast={toast} />}
      {isFrontmost && dialog && <Dialog {...dialog} />}
      {isFrontmost && isLocked && <LockCover />}
    </>
  );
}

function Toast({ toast }) {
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
      bottom={Math.max(bottom, keyboardHeight) + TOAST_OFFSET}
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

function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, close }) {
  const { t } = useTranslation();
  useBackButton(() => close(false));
  return (
    <View {...overlayStyle} justifyContent="center" padding={24} backgroundColor="$scrim">
      <View role="alertdialog" aria-modal gap={8} padding={20} borderRadius="$sheet" backgroundColor="$surface">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {message && <Text color="$textSecondary">{message}</Text>}
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'accent' : 'primary'}
          marginTop={12}
          onPress={() => close(true)}
        />
        {cancelLabel !== null && (
          <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={() => close(false)} />
        )}
      </View>
    </View>
  );
}
