import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

/** The server's limit, so that it does not resize again. */
const MAX_IMAGE_EDGE = 2560;

/** @typedef {{ uri: string, name: string, mimeType: string }} LocalFile */

/** Returns a JPEG copy of a picked image. Rendering applies the orientation and drops the location and other metadata. */
async function convertImage({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_IMAGE_EDGE)
    context.resize(width > height ? { width: MAX_IMAGE_EDGE } : { height: MAX_IMAGE_EDGE });
  const image = await (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri: image.uri, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** The part of the device adapters that picks images and hands files to a request. */
export const imageAdapters = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  /** Resolves to the picked assets. The system's photo picker needs no permission. */
  async launchImagePicker(source, selectionLimit) {
    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: selectionLimit > 1, selectionLimit }));
    return result.assets ?? [];
  },
  convertImage,
  /** @param {LocalFile} file */
  createFormFile: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),
  deleteLocalFile: async (uri) => new File(uri).delete(),
};
