import CameraIcon from 'lucide-react-native/icons/camera';
import ImagesIcon from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Row } from '../layout';
import { CameraDeniedNotice, useImagePicker } from './useImagePicker';

/** "Take photo" and "Choose photo". `onPick` gets between 1 and `selectionLimit` local files. */
export function AttachButtons({ selectionLimit = 1, onPick }) {
  const { t } = useTranslation();
  const { pickImages, isPicking, isCameraDenied } = useImagePicker();
  async function pickFrom(source) {
    const files = await pickImages(source, selectionLimit);
    if (files.length > 0) onPick(files);
  }
  const buttonProps = { variant: 'outline', flex: 1, disabled: isPicking || selectionLimit < 1 };
  return (
    <>
      <Row alignItems="stretch">
        <Button
          {...buttonProps}
          icon={CameraIcon}
          label={t('attachments.takePhoto')}
          onPress={() => pickFrom('camera')}
        />
        <Button
          {...buttonProps}
          icon={ImagesIcon}
          label={t('attachments.choosePhoto')}
          onPress={() => pickFrom('library')}
        />
      </Row>
      {isCameraDenied && <CameraDeniedNotice />}
    </>
  );
}
