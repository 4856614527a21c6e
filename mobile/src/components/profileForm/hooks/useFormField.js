import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Connects the field `name` to its form, and translates its error with `messageValues`. */
const useFormField = (control, name, messageValues) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && t(fieldState.error.message, messageValues);
  return { value: field.value, onChange: field.onChange, inputRef: field.ref, error };
};

export default useFormField;
