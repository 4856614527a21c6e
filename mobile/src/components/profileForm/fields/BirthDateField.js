import { useLocales } from 'expo-localization';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { extractDigits } from '../../../utils/text';
import FieldError from '../../layout/FieldError';
import TextField from '../../layout/TextField';
import useFormField from '../hooks/useFormField';
import {
  DATE_PART_LENGTHS,
  getDatePartOrder,
  isDatePartComplete,
  joinBirthDate,
  splitBirthDate,
} from '../utils/birthDate';

/** Day, month and year inputs in the order of the device's locale. */
const BirthDateField = ({ control, autoFocus = false, onSubmitEditing }) => {
  const { t } = useTranslation();
  const [{ languageTag }] = useLocales();
  const { value, onChange, error } = useFormField(control, 'birthDate');
  const inputsRef = useRef([]);
  const parts = splitBirthDate(value);
  const partOrder = getDatePartOrder(languageTag);

  const handleChangeText = (index, text) => {
    const part = partOrder[index];
    const digits = extractDigits(text);
    onChange(joinBirthDate({ ...parts, [part]: digits }));
    const isNextPartEmpty = !parts[partOrder[index + 1]];
    if (isDatePartComplete(part, digits) && isNextPartEmpty) inputsRef.current[index + 1]?.focus();
  };

  return (
    <View role="group" aria-label={t('profileForm.birthDate')} style={styles.field}>
      <View style={styles.parts}>
        {partOrder.map((part, index) => (
          <TextField
            key={part}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            label={t(`profileForm.${part}`)}
            value={parts[part]}
            onChangeText={(text) => handleChangeText(index, text)}
            onSubmitEditing={onSubmitEditing}
            maxLength={DATE_PART_LENGTHS[part]}
            maxFontSizeMultiplier={1.5}
            inputMode="numeric"
            autoComplete={`birthdate-${part}`}
            autoFocus={autoFocus && index === 0}
            isOnScreenBackground
            style={part === 'year' ? styles.widePart : styles.part}
            inputStyle={styles.input}
          />
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
};

export default BirthDateField;

const styles = StyleSheet.create({
  field: { gap: 8 },
  parts: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  part: { flex: 2 },
  widePart: { flex: 3 },
  input: { fontSize: 20, fontWeight: '600', textAlign: 'center' },
});
