import { useTranslation } from 'react-i18next';

import useAccount from '../../../state/hooks/useAccount';
import FieldError from '../../layout/FieldError';
import PhotoGrid from '../../profileForm/components/PhotoGrid';
import hasEnoughPhotos from '../utils/hasEnoughPhotos';

/** `wasRefused` is true once the member has tried to continue with too few photos. */
const PhotosStep = ({ wasRefused }) => {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <>
      {wasRefused && !hasEnoughPhotos(account) && (
        <FieldError message={t('errors.too_few_photos')} />
      )}
      <PhotoGrid />
    </>
  );
};

export default PhotosStep;
