import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import ProfilePhoto from '../../profile/components/ProfilePhoto';

/**
 * Fills its parent with one photo. A tap on either half shows the previous or the next one.
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const PhotoPager = ({ profile, shouldIgnorePress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const photoCount = profile.photos.length;
  // A refetch can remove the selected photo.
  const photoIndex = selectedIndex < photoCount ? selectedIndex : 0;

  const handleStep = (step) => {
    if (shouldIgnorePress()) return;
    selectionAsync();
    setSelectedIndex((photoIndex + step + photoCount) % photoCount);
  };

  return (
    <View style={[StyleSheet.absoluteFill, styles.pager]}>
      <ProfilePhoto profile={profile} index={photoIndex} style={StyleSheet.absoluteFill} />
      {photoCount > 1 && (
        <>
          <AppPressable
            aria-label={t('feed.previousPhoto')}
            onPress={() => handleStep(-1)}
            style={styles.touchTarget}
          />
          <AppPressable
            aria-label={t('feed.nextPhoto')}
            onPress={() => handleStep(1)}
            style={styles.touchTarget}
          />
          <View style={styles.indicators}>
            {profile.photos.map(({ id }, index) => (
              <View key={id} style={[styles.indicator, index === photoIndex && styles.selected]} />
            ))}
          </View>
        </>
      )}
    </View>
  );
};

export default PhotoPager;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    pager: { flexDirection: 'row' },
    touchTarget: { flex: 1 },
    indicators: {
      position: 'absolute',
      top: spacing.md,
      start: spacing.lg,
      end: spacing.lg,
      flexDirection: 'row',
      gap: spacing.xs,
      pointerEvents: 'none',
    },
    indicator: {
      flex: 1,
      height: 3,
      borderRadius: radii.full,
      backgroundColor: colors.onFillSubtle,
      ...shadows.iconButton,
    },
    selected: { backgroundColor: colors.onFill },
  });
