import { useNavigation } from '@react-navigation/native';
import { getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestPhoneCodeMutation } from '../../api/authApi';
import { getCountryName } from '../../i18n/displayNames';
import { getErrorMessage } from '../../i18n/errorMessages';
import getDeviceCountry from '../../i18n/getDeviceCountry';
import { isolateLeftToRight } from '../../utils/text';
import Button from '../layout/Button';
import FormHeading from '../layout/FormHeading';
import OnlineScreen from '../layout/OnlineScreen';
import TextField from '../layout/TextField';
import CountryFlag from '../profileForm/components/CountryFlag';
import CountryList from '../profileForm/components/CountryList';
import SelectRow from '../profileForm/components/SelectRow';
import parsePhoneInput from './utils/parsePhoneInput';

const FALLBACK_COUNTRY = 'US';

const formatCallingCode = (country) => isolateLeftToRight(`+${getCountryCallingCode(country)}`);

const PhoneScreen = () => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const [requestPhoneCode, { isLoading }] = useRequestPhoneCodeMutation();
  const [country, setCountry] = useState(() => getDeviceCountry() ?? FALLBACK_COUNTRY);
  const [phoneText, setPhoneText] = useState('');
  const [error, setError] = useState(null);

  const handleChangeText = (text) => {
    setPhoneText(text);
    setError(null);
  };

  const handleSubmit = async () => {
    if (isLoading) return;
    const phone = parsePhoneInput(phoneText, country);
    const result = phone
      ? await requestPhoneCode({ phone, language: i18n.language })
      : { error: { code: 'invalid_phone' } };
    setError(result.error);
    if (!result.error) navigation.navigate('Code', { phone });
  };

  return (
    <OnlineScreen
      isScrollable
      footer={<Button label={t('auth.sendCode')} isBusy={isLoading} onPress={handleSubmit} />}
    >
      <FormHeading icon="call" title={t('auth.phoneTitle')} subtitle={t('auth.phoneSubtitle')} />
      <SelectRow
        label={t('auth.country')}
        title={getCountryName(country)}
        leading={<CountryFlag country={country} />}
        value={formatCallingCode(country)}
        onChange={setCountry}
        renderList={(handleChange) => (
          <CountryList value={country} getDetail={formatCallingCode} onChange={handleChange} />
        )}
      />
      <TextField
        label={t('auth.phoneNumber')}
        value={phoneText}
        error={error && getErrorMessage(error)}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        isOnScreenBackground
        style={styles.field}
        inputStyle={styles.input}
      />
    </OnlineScreen>
  );
};

export default PhoneScreen;

const styles = StyleSheet.create({
  field: { marginTop: 6 },
  input: { fontSize: 20, fontWeight: '600', writingDirection: 'ltr' },
});
