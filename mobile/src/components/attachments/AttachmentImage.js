import { Image } from 'expo-image';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../../constants/theme';
import { buildImageSource } from '../../services/attachment.service';
import { Icon } from '../Icon';
import { overlayStyle, View } from '../layout';
import { Text } from '../Text';

/**
 * Fills its parent with the image at the server's `path`, or in the local file `uri`. It is never cached on disk.
 * Give it a `key` that changes with the image.
 */
export function AttachmentImage({ path, uri, label, ...imageProps }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [status, setStatus] = useState('loading');
  const source = useMemo(() => (uri ? { uri } : buildImageSource(path)), [path, uri]);
  return (
    <View {...overlayStyle} alignItems="center" justifyContent="center" gap={6} padding={6}>
      {status === 'loading' && <ActivityIndicator color={palette.textMuted} />}
      {status === 'failed' ? (
        <>
          <Icon icon={ImageOffIcon} color="$textSecondary" />
          <Text variant="caption" textAlign="center">
            {t('attachments.loadFailed')}
          </Text>
        </>
      ) : (
        <Image
          source={source}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          {...imageProps}
        />
      )}
    </View>
  );
}
