import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// Larger photos only make the upload slower: the server stores nothing bigger.
const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.9;

const downscaleAsset = async ({ uri, width, height }) => {
  const size = width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS };
  const context = ImageManipulator.manipulate(uri);
  const image = await context.resize(size).renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Otherwise the native bitmaps stay in memory until a garbage collection.
  context.release();
  image.release();
  return result.uri;
};

const prepareAsset = async (asset) => {
  const name = asset.fileName ?? 'photo.jpg';
  const isOversized = Math.max(asset.width, asset.height) > MAX_EDGE_PIXELS;
  // JPEG encoding would turn a PNG's transparent pixels black, where the server makes them white.
  if (isOversized && asset.mimeType !== 'image/png') {
    return { uri: await downscaleAsset(asset), name, type: 'image/jpeg' };
  }
  return { uri: asset.uri, name, type: asset.mimeType ?? 'image/jpeg' };
};

/** Resolves to at most `maxCount` files as `{uri, name, type}`; to none when cancelled. */
const pickPhotos = async (maxCount) => {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });

  const files = [];
  // One at a time, because each decoded photo takes tens of megabytes.
  for (const asset of (assets ?? []).slice(0, maxCount)) {
    files.push(await prepareAsset(asset));
  }
  return files;
};

const photoPicker = { pickPhotos };

export default photoPicker;
