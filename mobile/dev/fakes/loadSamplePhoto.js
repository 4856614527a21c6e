import { Asset } from 'expo-asset';

import { API_URL } from '../devServer';

/** Resolves to the demo photo `fileName` as the `{uri, name, type}` of a picked file. */
const loadSamplePhoto = async (fileName) => {
  const { localUri } = await Asset.fromURI(`${API_URL}/dev/photos/${fileName}`).downloadAsync();
  return { uri: localUri, name: fileName, type: 'image/webp' };
};

export default loadSamplePhoto;
