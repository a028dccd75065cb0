import { Theme } from '@tamagui/core';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ZoomInIcon from 'lucide-react-native/icons/zoom-in';
import ZoomOutIcon from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '../Button';
import { Header } from '../Header';
import { Row, View } from '../layout';
import { Footer } from '../Screen';
import { FullScreenModal } from '../Sheet';
import { Text } from '../Text';
import { AttachmentImage } from './AttachmentImage';
import { useZoom } from './useZoom';

/**
 * Shows `images` (`{ id, path }` or `{ id, uri }`) full screen, always on a dark ground. Pinch, double tap or the
 * buttons zoom. Put the patient's identity in `title` and `subtitle`.
 */
export function ImageViewer({ images, initialIndex = 0, title, subtitle, onClose }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const zoom = useZoom();
  const position = t('attachments.position', { number: index + 1, total: images.length });
  const image = images[index];

  function moveBy(offset) {
    zoom.reset();
    setIndex((index + offset + images.length) % images.length);
  }

  return (
    <FullScreenModal onClose={onClose}>
      <Header isModal title={title} subtitle={subtitle} onBack={onClose} />
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Theme name="dark">
          <GestureDetector gesture={zoom.gesture}>
            <View flex={1} overflow="hidden" backgroundColor="$background" collapsable={false} onLayout={zoom.onLayout}>
              <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, zoom.style]}>
                <AttachmentImage
                  key={image.id}
                  path={image.path}
                  uri={image.uri}
                  label={position}
                  contentFit="contain"
                  allowDownscaling={false}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        </Theme>
      </GestureHandlerRootView>
      <Footer>
        <Row gap={4}>
          {images.length > 1 && (
            <IconButton icon={ChevronLeftIcon} label={t('attachments.previous')} onPress={() => moveBy(-1)} />
          )}
          <Text variant="secondary">{position}</Text>
          {images.length > 1 && (
            <IconButton icon={ChevronRightIcon} label={t('attachments.next')} onPress={() => moveBy(1)} />
          )}
          <View flex={1} />
          <IconButton icon={ZoomOutIcon} label={t('attachments.zoomOut')} onPress={() => zoom.multiplyScale(0.5)} />
          <IconButton icon={ZoomInIcon} label={t('attachments.zoomIn')} onPress={() => zoom.multiplyScale(2)} />
        </Row>
      </Footer>
    </FullScreenModal>
  );
}
