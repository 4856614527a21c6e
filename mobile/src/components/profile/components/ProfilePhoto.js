import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import Icon from '../../layout/Icon';
import Photo from '../../layout/Photo';

/**
 * The photo at `index`, or a silhouette for a profile without photos.
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const ProfilePhoto = ({ profile, index = 0, isThumbnail = false, style }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { name, photos } = profile;
  const photo = photos[index];

  if (!photo) {
    return (
      <View style={[styles.placeholder, style]}>
        <Icon name="person" size={72} color="accentIcon" />
      </View>
    );
  }
  return (
    <Photo
      url={isThumbnail ? photo.thumbnailUrl : photo.url}
      label={t('profile.photo', { name, position: index + 1, total: photos.length })}
      requiresAuthorization={photo.moderation === 'pending'}
      style={style}
    />
  );
};

export default ProfilePhoto;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.accentTint,
    },
  });
