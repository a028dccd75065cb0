import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import LockKeyholeIcon from 'lucide-react-native/icons/lock-keyhole';
import ShieldOffIcon from 'lucide-react-native/icons/shield-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { describeError, isConnectionError } from '../api/ApiError';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row, View } from './layout';
import { Text } from './Text';

function ArchIcon({ icon }) {
  return (
    <View
      width={104}
      height={118}
      marginBottom={12}
      alignItems="center"
      justifyContent="center"
      borderWidth={1}
      borderColor="$accent"
      borderTopLeftRadius={52}
      borderTopRightRadius={52}
      borderBottomLeftRadius={14}
      borderBottomRightRadius={14}
      backgroundColor="$surface"
    >
      <Icon icon={icon} size={42} color="$accent" />
    </View>
  );
}

/**
 * Says what belongs here, and offers the one `action` (`{ label, icon, onPress }`) that fills it.
 * The icon is omitted while the keyboard is open, so that the text and the action fit above it.
 */
export function EmptyState({ icon, title, message, action, children }) {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <View flexGrow={1} alignItems="center" justifyContent="center" gap={8} paddingHorizontal={12} paddingVertical={24}>
      {!isKeyboardVisible && <ArchIcon icon={icon} />}
      <Text variant="heading" role="heading" textAlign="center" maxWidth={300}>
        {title}
      </Text>
      {message && (
        <Text color="$textSecondary" textAlign="center" maxWidth={300}>
          {message}
        </Text>
      )}
      {action && <Button {...action} marginTop={12} paddingHorizontal={20} />}
      {children}
    </View>
  );
}

export function NotAllowedState() {
  const { t } = useTranslation();
  return <EmptyState icon={LockKeyholeIcon} title={t('states.notAllowed')} message={t('errors.forbidden')} />;
}

export function ModuleDisabledState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={ShieldOffIcon} title={t('errors.moduleDisabled')} message={t('states.moduleDisabledHint')} />
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  if (error.code === 'forbidden') return <NotAllowedState />;
  if (error.code === 'moduleDisabled') return <ModuleDisabledState />;

  const isUnreachable = isConnectionError(error);
  return (
    <EmptyState
      icon={isUnreachable ? WifiOffIcon : CircleAlertIcon}
      title={t(isUnreachable ? 'errors.unreachable' : 'states.loadFailed')}
      message={isUnreachable ? t('states.notCached') : describeError(error)}
      action={{ label: t('common.retry'), variant: 'outline', onPress: () => onRetry() }}
    />
  );
}

export function SkeletonBlock(style) {
  return <View height={14} borderRadius={7} backgroundColor="$border" opacity={0.6} {...style} />;
}

/** Placeholder rows, within the screen's padding. */
export function SkeletonRows({ rowCount = 6 }) {
  const { t } = useTranslation();
  return (
    <View role="progressbar" aria-label={t('states.loading')} paddingHorizontal="$screen" overflow="hidden">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap={12} paddingVertical={14} borderBottomWidth={1} borderColor="$border">
          <SkeletonBlock width={48} height={48} borderRadius={12} />
          <View flex={1} gap={10}>
            <SkeletonBlock width={index % 2 ? '45%' : '60%'} />
            <SkeletonBlock width="80%" height={10} />
          </View>
        </Row>
      ))}
    </View>
  );
}
