import {FACE_PHOTO_SIZE} from '@moonwake/contracts/facePhoto';
import {File} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type {PhotoPicker} from './types';

function deleteCachedFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) {
    file.delete();
  }
}

/** The library can return HEIC, which the server cannot decode. */
async function convertToJpeg({
  uri,
  width,
  height,
}: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > FACE_PHOTO_SIZE) {
    context.resize(
      width > height ? {width: FACE_PHOTO_SIZE} : {height: FACE_PHOTO_SIZE},
    );
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({format: SaveFormat.JPEG, compress: 0.9});
  context.release();
  image.release();
  return jpeg.uri;
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's library picker needs no permission on either platform.
    if (
      source === 'camera' &&
      !(await requestCameraPermissionsAsync()).granted
    ) {
      return 'permission_denied';
    }
    const launchPicker =
      source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const {assets} = await launchPicker({
      mediaTypes: 'images',
      cameraType: CameraType.front,
    });
    const asset = assets?.[0];
    if (!asset) {
      return 'cancelled';
    }
    // `asset.uri` is the picker's copy in the app's cache.
    const uri = await convertToJpeg(asset).finally(() =>
      deleteCachedFile(asset.uri),
    );
    return {
      uri,
      uploadPart: {uri, name: 'face.jpg', type: 'image/jpeg'},
      deleteCopy: () => deleteCachedFile(uri),
    };
  },
};
