import { launchImageLibraryAsync } from 'expo-image-picker';

import photoPicker from './photoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///resized.jpg' }), release: jest.fn() };
  const context = { resize: () => context, renderAsync: async () => image, release: jest.fn() };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});

const pickAsset = (size) => {
  const asset = { uri: 'file:///a.heic', fileName: 'beach.heic', mimeType: 'image/heic', ...size };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return photoPicker.pickPhotos(1);
};

test('a large photo is downscaled and keeps its file name', async () => {
  const files = await pickAsset({ width: 3024, height: 4032 });

  expect(files).toEqual([{ uri: 'file:///resized.jpg', name: 'beach.heic', type: 'image/jpeg' }]);
});

test('a small photo is unchanged', async () => {
  const files = await pickAsset({ width: 900, height: 1200 });

  expect(files).toEqual([{ uri: 'file:///a.heic', name: 'beach.heic', type: 'image/heic' }]);
});

test('cancelling the picker gives no files', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos(6)).toEqual([]);
});
