import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useBackButton } from '../hooks/useBackButton';
import { Button } from './Button';
import { overlayStyle, View } from './layout';
import { Text } from './Text';

/** The dialog of `requestConfirmation`. A long message scrolls, so the buttons stay on the screen. */
export function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive, close }) {
  const { t } = useTranslation();
  useBackButton(() => close(false));
  return (
    <View {...overlayStyle} justifyContent="center" padding={24} backgroundColor="$scrim">
      <View
        role="alertdialog"
        aria-modal
        maxHeight="88%"
        gap={8}
        padding={20}
        borderRadius="$sheet"
        backgroundColor="$surface"
      >
        <ScrollView contentContainerStyle={{ gap: 8 }} alwaysBounceVertical={false}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {message && <Text color="$textSecondary">{message}</Text>}
        </ScrollView>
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
