import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Offers `text` as a file in the system's share sheet. */
const shareFile = async ({ name, mimeType, text }) => {
  // The file stays in the cache, because on Android the receiving app reads it after this resolves.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};

export default shareFile;
