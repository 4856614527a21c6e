import { useTranslation } from 'react-i18next';

import TextField from '../../layout/TextField';
import useFormField from '../hooks/useFormField';
import { PROFILE_LIMITS } from '../utils/profileSchema';

const NameField = ({ control, ...inputProps }) => {
  const { t } = useTranslation();
  const { value, onChange, inputRef, error } = useFormField(control, 'name', {
    max: PROFILE_LIMITS.name.maxLength,
  });

  return (
    <TextField
      ref={inputRef}
      label={t('profileForm.name')}
      value={value}
      onChangeText={onChange}
      error={error}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      isOnScreenBackground
      {...inputProps}
    />
  );
};

export default NameField;
