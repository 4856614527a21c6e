import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import catalog from '../../../api/generated/catalog.json';
import toggleItem from '../../../utils/toggleItem';
import OptionRow from '../../layout/OptionRow';
import RowGroup from '../../layout/RowGroup';
import FieldFrame from '../components/FieldFrame';
import useFormField from '../hooks/useFormField';
import { OPTION_ICONS } from '../utils/optionIcons';

const CHOICES = {
  gender: { options: catalog.enums.Gender, keyPrefix: 'catalog.genders' },
  interestedIn: { options: catalog.enums.Gender, keyPrefix: 'catalog.genderGroups' },
  lookingFor: { options: catalog.enums.LookingFor, keyPrefix: 'catalog.lookingFor' },
  distanceApproach: {
    options: catalog.enums.DistanceApproach,
    keyPrefix: 'catalog.distanceApproach',
  },
};

/** `name` is 'gender', 'interestedIn', 'lookingFor' or 'distanceApproach'. */
const ChoiceField = ({ control, name }) => {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(control, name);
  const { options, keyPrefix } = CHOICES[name];
  const isMultiple = Array.isArray(value);
  const label = t(`profileForm.${name}`);

  return (
    <FieldFrame label={label} error={error}>
      <RowGroup role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => (
          <OptionRow
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={t(`${keyPrefix}.${option}`)}
            icon={OPTION_ICONS[option]}
            isSelected={isMultiple ? value.includes(option) : value === option}
            onPress={() => onChange(isMultiple ? toggleItem(value, option) : option)}
            style={styles.option}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
};

export default ChoiceField;

const styles = StyleSheet.create({
  option: { minHeight: 56 },
});
