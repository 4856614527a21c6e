import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCountryName } from '../../../i18n/displayNames';
import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';
import useLocalTime from '../hooks/useLocalTime';

const ICON_COLORS = { sunny: 'sun', moon: 'premiumText' };

/**
 * A sun or a moon with the member's clock: "22:10", or at most "22:10 in Japan · +8 h".
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const LocalTime = ({ profile, isCountryVisible = false, isDifferenceVisible = false }) => {
  const { t } = useTranslation();
  const { clock, difference, iconName } = useLocalTime(profile.timeZone);
  const time = isCountryVisible
    ? t('time.inCountry', { time: clock, country: getCountryName(profile.homeCountry) })
    : clock;
  const text = isDifferenceVisible ? `${time} · ${difference}` : time;

  return (
    <View style={styles.row}>
      <Icon name={iconName} size={13} color={ICON_COLORS[iconName]} />
      <AppText
        aria-label={t('time.localTime', { time: text })}
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
};

export default LocalTime;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
