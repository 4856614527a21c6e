import { useTranslation } from 'react-i18next';

import { getCountryName } from '../../../i18n/displayNames';
import CountryFlag from '../components/CountryFlag';
import CountryList from '../components/CountryList';
import SelectRow from '../components/SelectRow';
import useFormField from '../hooks/useFormField';

const HomeCountryField = ({ control }) => {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(control, 'homeCountry');

  return (
    <SelectRow
      label={t('profileForm.homeCountry')}
      title={value ? getCountryName(value) : t('profileForm.chooseCountry')}
      icon="earth-outline"
      leading={value ? <CountryFlag country={value} /> : null}
      error={error}
      onChange={onChange}
      renderList={(handleChange) => <CountryList value={value} onChange={handleChange} />}
    />
  );
};

export default HomeCountryField;
