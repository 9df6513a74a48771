import {ImageManipulator} from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import {expoPhotoPicker} from '@/adapters/photoPicker/expoPhotoPicker';

import {contentsByUri} from '../support/expoFileSystemMock';

jest.mock('expo-file-system', () =>
  jest.requireActual('../support/expoFileSystemMock'),
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));
jest.mock('expo-image-picker', () => ({
  CameraType: {front: 'front'},
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const HEIC_ASSET = {
  uri: 'file:///cache/picked.heic',
  width: 3024,
  height: 4032,
};

let context;

async function saveImage({format}) {
  const uri = `file:///cache/converted.${format}`;
  contentsByUri.set(uri, 'converted');
  return {uri};
}

beforeEach(() => {
  contentsByUri.clear();
  contentsByUri.set(HEIC_ASSET.uri, 'picked');
  context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({saveAsync: saveImage, release: jest.fn()}),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [HEIC_ASSET],
  });
});

it('converts a HEIC photo to JPEG', async () => {
  expect((await expoPhotoPicker.pickPhoto('library')).uploadPart).toEqual({
    uri: 'file:///cache/converted.jpeg',
    name: 'face.jpg',
    type: 'image/jpeg',
  });
});

it('scales the longer side down', async () => {
  await expoPhotoPicker.pickPhoto('library');

  expect(context.resize).toHaveBeenCalledWith({height: 1536});
});

it('leaves no cached file after deleteCopy', async () => {
  const photo = await expoPhotoPicker.pickPhoto('library');

  photo.deleteCopy();

  expect(contentsByUri.size).toBe(0);
});

it('reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({canceled: true, assets: null});

  expect(await expoPhotoPicker.pickPhoto('library')).toBe('cancelled');
});

it('does not open the camera without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({granted: false});

  expect(await expoPhotoPicker.pickPhoto('camera')).toBe('permission_denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
