import { useTranslation } from 'react-i18next';

import catalog from '../../../api/generated/catalog.json';
import ChipSelect from '../../profileForm/components/ChipSelect';
import FieldFrame from '../../profileForm/components/FieldFrame';
import useFormField from '../../profileForm/hooks/useFormField';

const GendersField = ({ control }) => {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(control, 'genders');

  return (
    <FieldFrame label={t('preferences.showMe')} error={error}>
      <ChipSelect
        options={catalog.enums.Gender}
        value={value}
        onChange={onChange}
        getLabel={(gender) => t(`catalog.genderGroups.${gender}`)}
      />
    </FieldFrame>
  );
};

export default GendersField;
