import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCountryFlag, getCountryName } from '../../../i18n/displayNames';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import useLocalTime from '../hooks/useLocalTime';
import PhotoScrim from './PhotoScrim';
import ProfileName from './ProfileName';
import ProfilePhoto from './ProfilePhoto';

/**
 * A thumbnail with name, flag and time difference that opens Profile detail.
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const ProfileTile = ({ profile, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, name, age, homeCountry, timeZone, verified } = profile;
  const { difference } = useLocalTime(timeZone);
  const details = [verified && t('common.verified'), getCountryName(homeCountry), difference];

  return (
    <AppPressable
      aria-label={t('feed.viewProfile', { name, age })}
      accessibilityHint={details.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ProfileDetail', { userId })}
      style={[styles.tile, style]}
      pressedStyle={styles.pressed}
    >
      <ProfilePhoto profile={profile} isThumbnail style={StyleSheet.absoluteFill} />
      <PhotoScrim style={styles.caption}>
        <ProfileName
          profile={profile}
          variant="button"
          color="onFill"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        />
        <AppText variant="chip" color="onFillMuted" maxFontSizeMultiplier={1.3}>
          {`${getCountryFlag(homeCountry)} ${difference}`}
        </AppText>
      </PhotoScrim>
    </AppPressable>
  );
};

export default ProfileTile;

const styles = StyleSheet.create({
  tile: { justifyContent: 'flex-end' },
  caption: { paddingHorizontal: 12, paddingBottom: 9 },
  pressed: { opacity: 0.85 },
});
