import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { resolvePhotoUrl } from '../../../utils/photos';

const PREFETCHED_CARD_COUNT = 5;

/** Caches the other photos of the top card, and the first photo of the cards that follow it. */
const usePhotoPrefetch = (profiles) => {
  const { apiUrl } = useServices();

  useEffect(() => {
    const urls = profiles
      .slice(0, PREFETCHED_CARD_COUNT)
      .flatMap(({ photos }, index) => (index === 0 ? photos.slice(1) : photos.slice(0, 1)))
      .map(({ url }) => resolvePhotoUrl(url, apiUrl));
    if (urls.length > 0) Image.prefetch(urls);
  }, [apiUrl, profiles]);
};

export default usePhotoPrefetch;
