import { StyleSheet } from 'react-native';

import { getCountryFlag } from '../../../i18n/displayNames';
import AppText from '../../layout/AppText';

const CountryFlag = ({ country }) => (
  <AppText aria-hidden allowFontScaling={false} style={styles.flag}>
    {getCountryFlag(country)}
  </AppText>
);

export default CountryFlag;

const styles = StyleSheet.create({
  flag: { fontSize: 22, lineHeight: 28 },
});
