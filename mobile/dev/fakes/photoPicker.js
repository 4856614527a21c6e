import devicePhotoPicker from '../../src/services/photoPicker';
import loadSamplePhoto from './loadSamplePhoto';
import { getFakeOutcome } from './outcomes';

const SAMPLE_FILE_NAMES = [1, 2, 3].map((number) => `robin-us-nonbinary-${number}.webp`);

const pickPhotos = async (maxCount) => {
  const outcome = await getFakeOutcome('photoPicker');
  if (outcome === 'library') return devicePhotoPicker.pickPhotos(maxCount);

  const files = await Promise.all(SAMPLE_FILE_NAMES.slice(0, maxCount).map(loadSamplePhoto));
  return outcome === 'samples' ? files : [{ ...files[0], name: 'reject.jpg' }];
};

const photoPicker = { pickPhotos };

export default photoPicker;
