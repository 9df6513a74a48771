import type {PhotoPicker} from '@/adapters/photoPicker/types';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Opens the file chooser for both the camera and the library. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) {
      return 'cancelled';
    }
    const uri = URL.createObjectURL(file);
    return {uri, uploadPart: file, deleteCopy: () => URL.revokeObjectURL(uri)};
  },
};
