import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from './Button';
import { Row, View } from './layout';
import { Text } from './Text';

/** A longer title, such as a full name, is set smaller instead of being cut. */
const LONG_TITLE_LENGTH = 32;

/** The header of a pushed screen. `isModal` shows a cross in place of the back arrow. `children` go under the title. */
export function Header({ title, maxTitleLineCount, subtitle, trailing, isModal, onBack, children }) {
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
            numberOfLines={maxTitleLineCount}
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
