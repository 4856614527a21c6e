import { useTranslation } from 'react-i18next';

import TextField from '../../layout/TextField';
import useFormField from '../hooks/useFormField';
import { PROFILE_LIMITS } from '../utils/profileSchema';

const { maxLength } = PROFILE_LIMITS.distanceText;

const DistanceTextField = ({ control }) => {
  const { t } = useTranslation();
  const { value, onChange, inputRef, error } = useFormField(control, 'distanceText', {
    max: maxLength,
  });

  return (
    <TextField
      ref={inputRef}
      label={t('profileForm.distanceText')}
      placeholder={t('profileForm.distanceTextPlaceholder')}
      hint={t('profileForm.distanceTextHint')}
      value={value}
      onChangeText={onChange}
      error={error}
      maxCodePoints={maxLength}
      multiline
      isOnScreenBackground
    />
  );
};

export default DistanceTextField;
