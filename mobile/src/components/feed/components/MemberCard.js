import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCountryLabel } from '../../../i18n/displayNames';
import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import Chip from '../../layout/Chip';
import IntentChips from '../../profile/components/IntentChips';
import InterestChips from '../../profile/components/InterestChips';
import PhotoScrim from '../../profile/components/PhotoScrim';
import ProfileName from '../../profile/components/ProfileName';
import useLocalTime from '../../profile/hooks/useLocalTime';
import TranslatedText from '../../translation/TranslatedText';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import useLayoutSize from '../../layout/hooks/useLayoutSize';
import CommentButton from './CommentButton';
import PhotoPager from './PhotoPager';

const MAX_LARGE_NAME_LENGTH = 14;
// Below this height the text and interests would leave no room for the photo.
const MIN_DETAILED_CARD_HEIGHT = 280;

/**
 * A member's card, which fills its parent. Without `onOpenProfile` and `onComment` it is a preview.
 * `shouldIgnorePress()` tells a tap from the release that ends a drag.
 * @param {{profile: import('../../../api/generated/schema').PublicProfile}} props
 */
const MemberCard = ({ profile, onOpenProfile, onComment, shouldIgnorePress = () => false }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const { fontScale } = useWindowDimensions();
  const [{ height }, handleLayout] = useLayoutSize();
  const isMinimal = height > 0 && height / fontScale < MIN_DETAILED_CARD_HEIGHT;
  const { userId, name, age } = profile;
  const { clock, difference, iconName } = useLocalTime(profile.timeZone);

  const handleOpenProfile = () => {
    if (!shouldIgnorePress()) onOpenProfile?.();
  };

  const handleComment = () => {
    if (!shouldIgnorePress()) onComment();
  };

  const nameLine = (
    <ProfileName
      profile={profile}
      variant={isCompact || name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'display'}
      color="onFill"
      numberOfLines={3}
      maxFontSizeMultiplier={1.5}
    />
  );

  return (
    <View onLayout={handleLayout} style={styles.card}>
      <View style={styles.photoArea}>
        <PhotoPager profile={profile} shouldIgnorePress={shouldIgnorePress} />
        <PhotoScrim style={[styles.caption, isCompact && styles.compactCaption]}>
          <View style={styles.identity}>
            {onOpenProfile ? (
              <AppPressable
                aria-label={t('feed.viewProfile', { name, age })}
                accessibilityHint={profile.verified ? t('common.verified') : undefined}
                onPress={handleOpenProfile}
                style={styles.nameButton}
              >
                {nameLine}
              </AppPressable>
            ) : (
              nameLine
            )}
            <View style={styles.location}>
              <AppText variant={isCompact ? 'smallStrong' : 'bodyStrong'} color="onFill">
                {getCountryLabel(profile.homeCountry)}
              </AppText>
              <Chip
                variant="overlay"
                icon={iconName}
                label={isCompact ? difference : `${difference} · ${clock}`}
                style={styles.timeChip}
              />
            </View>
          </View>
          {onComment && <CommentButton userId={userId} onPress={handleComment} />}
        </PhotoScrim>
      </View>

      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleOpenProfile}
        style={[styles.details, isCompact && styles.compactDetails]}
      >
        <IntentChips profile={profile} hasIcons={!isCompact} />
        {!isMinimal && (
          <>
            <TranslatedText
              value={profile.distanceText}
              subject={{ subjectType: 'profile', subjectId: userId }}
              numberOfLines={isCompact ? 1 : 2}
              isToggleVisible={false}
              textStyle={styles.distanceText}
            />
            <InterestChips interests={profile.interests} isSingleLine />
          </>
        )}
      </Pressable>
    </View>
  );
};

export default MemberCard;

const createStyles = ({ colors, radii, shadows, sizes, spacing }) =>
  StyleSheet.create({
    card: {
      flex: 1,
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    photoArea: { flex: 1, justifyContent: 'flex-end' },
    caption: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.sm,
      paddingHorizontal: 18,
      paddingBottom: 14,
    },
    compactCaption: { paddingHorizontal: 14, paddingBottom: 10 },
    identity: { flex: 1, alignItems: 'flex-start', gap: 2, pointerEvents: 'box-none' },
    nameButton: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'flex-end' },
    location: {
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
      pointerEvents: 'none',
    },
    timeChip: { minHeight: 24, paddingVertical: 2 },
    details: { gap: spacing.sm, paddingHorizontal: 18, paddingVertical: 15 },
    compactDetails: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
    distanceText: { fontSize: 15, lineHeight: 21 },
  });
