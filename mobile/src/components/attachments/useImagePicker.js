import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ApiError } from '../../api/ApiError';
import { getAdapters } from '../../lib/adapters';
import { reportError } from '../../lib/crashReporting';
import { showError } from '../../store/overlays';
import { Notice } from '../Notice';

function deleteLocalFile(uri) {
  getAdapters().deleteLocalFile(uri).catch(reportError);
}

/**
 * `pickImages(source, selectionLimit)` opens the `camera` or the `library`, and resolves to resized JPEG files without
 * metadata, or to none. Only the camera asks for a permission. The files are deleted when the caller unmounts.
 */
export function useImagePicker() {
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const localUrisRef = useRef([]);
  useEffect(() => {
    const localUris = localUrisRef.current;
    return () => localUris.splice(0).forEach(deleteLocalFile);
  }, []);

  async function pickImages(source, selectionLimit = 1) {
    const adapters = getAdapters();
    setIsPicking(true);
    try {
      const isDenied = source === 'camera' && !(await adapters.requestCameraPermission());
      setIsCameraDenied(isDenied);
      if (isDenied) return [];

      const assets = await adapters.launchImagePicker(source, selectionLimit);
      localUrisRef.current.push(...assets.map((asset) => asset.uri));
      const files = [];
      // One at a time, because a decoded photo takes about 50 MB.
      for (const asset of assets.slice(0, selectionLimit)) {
        files.push(await adapters.convertImage(asset));
        localUrisRef.current.push(files.at(-1).uri);
      }
      return files;
    } catch (error) {
      reportError(error);
      showError(new ApiError({ code: 'imagePickFailed' }));
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  return { pickImages, isPicking, isCameraDenied };
}

export function CameraDeniedNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="caution"
      icon={CameraOffIcon}
      message={t('attachments.cameraDenied')}
      actionLabel={t('attachments.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}
