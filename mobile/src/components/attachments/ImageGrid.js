import XIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../Icon';
import { Row, View } from '../layout';
import { Touchable } from '../Touchable';
import { AttachmentImage } from './AttachmentImage';
import { ImageViewer } from './ImageViewer';

const THUMBNAIL_SIZE = 100;

/** Thumbnails of `images` (`{ id, path }` or `{ id, uri }`) that open an ImageViewer with `title` and `subtitle`. */
export function ImageGrid({ images, title, subtitle, size = THUMBNAIL_SIZE, onRemove }) {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(null);
  return (
    <Row flexWrap="wrap">
      {images.map((image, index) => (
        <View key={image.id}>
          <Touchable
            label={t('attachments.openImage', { number: index + 1 })}
            onPress={() => setOpenIndex(index)}
            width={size}
            height={size}
            overflow="hidden"
            borderWidth={1}
            borderColor="$border"
            borderRadius="$control"
            backgroundColor="$surface"
          >
            <AttachmentImage path={image.path} uri={image.uri} label="" contentFit="cover" />
          </Touchable>
          {onRemove && (
            <View position="absolute" top={0} right={0}>
              <Touchable
                label={t('attachments.removeImage', { number: index + 1 })}
                padding={8}
                onPress={() => onRemove(index)}
              >
                <View padding={6} borderRadius="$pill" backgroundColor="$surface">
                  <Icon icon={XIcon} size={16} />
                </View>
              </Touchable>
            </View>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <ImageViewer
          images={images}
          initialIndex={openIndex}
          title={title}
          subtitle={subtitle}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}
