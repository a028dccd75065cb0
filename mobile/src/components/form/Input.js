import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { fontFamilies } from '../../constants/fonts';
import { usePalette } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useThemeName } from '../../store/preferences';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../layout';

export const inputBoxStyle = {
  minHeight: 50,
  paddingHorizontal: 13,
  borderWidth: 1,
  borderRadius: '$control',
  borderColor: '$borderStrong',
  backgroundColor: '$surface',
};

/** A bordered TextInput that is not bound to a form. `label` is read by screen readers. */
export function Input({ label, leading, trailing, hasError, multiline, style, onFocus, onBlur, ...inputProps }) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isEmphasized = isFocused || hasError;
  return (
    <Row
      {...inputBoxStyle}
      {...(isEmphasized && { borderWidth: 2, paddingHorizontal: 12, borderColor: hasError ? '$danger' : '$text' })}
    >
      {leading}
      <TextInput
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.accent}
        keyboardAppearance={useThemeName()}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: 0, paddingVertical: isEmphasized ? 9 : 10 },
          { color: palette.text, fontFamily: fontFamilies.body, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
          multiline && { minHeight: isEmphasized ? 86 : 88, lineHeight: 22, textAlignVertical: 'top' },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

/** Keeps its own text, so that a keystroke re-renders no list. `onSearch` gets the trimmed text after a pause. */
export function SearchField({ placeholder, onSearch, autoFocus }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const reportSearch = useEffectEvent(onSearch);
  useEffect(() => {
    reportSearch(searchText);
  }, [searchText]);

  return (
    <Input
      role="searchbox"
      label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={100}
      leading={<Icon icon={SearchIcon} size={18} color="$textSecondary" />}
      trailing={
        text ? (
          <IconButton icon={XIcon} label={t('common.clear')} marginRight={-10} onPress={() => setText('')} />
        ) : null
      }
    />
  );
}
