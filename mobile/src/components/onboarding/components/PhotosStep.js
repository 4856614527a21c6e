import { useTranslation } from 'react-i18next';

import useAccount from '../../../state/hooks/useAccount';
import { hasEnoughUsablePhotos } from '../../../utils/photos';
import FieldError from '../../layout/FieldError';
import PhotoGrid from '../../profileForm/components/PhotoGrid';

/** `hasFailedValidation` is true once the member has tried to continue with too few photos. */
const PhotosStep = ({ hasFailedValidation }) => {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <>
      {hasFailedValidation && !hasEnoughUsablePhotos(account) && (
        <FieldError message={t('errors.too_few_photos')} />
      )}
      <PhotoGrid />
    </>
  );
};

export default PhotosStep;
