import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getCountryLabel, getLanguageName } from '../../../i18n/displayNames';
import { useStyles, useTheme } from '../../../theme';
import CommentButton from '../../feed/components/CommentButton';
import CommentSheet from '../../feed/components/CommentSheet';
import SwipeButtons from '../../feed/components/SwipeButtons';
import useSwipeActions from '../../feed/hooks/useSwipeActions';
import AppText from '../../layout/AppText';
import OfflineBanner from '../../layout/OfflineBanner';
import DistanceCard from './DistanceCard';
import HoursTogetherCard from './HoursTogetherCard';
import IncomingLikeCard from './IncomingLikeCard';
import InterestsCard from './InterestsCard';
import ProfileName from './ProfileName';
import ProfilePhoto from './ProfilePhoto';
import ProfileTopBar from './ProfileTopBar';

const FIRST_PHOTO_HEIGHT_RATIO = 0.38;
const SWIPE_BAR_HEIGHT = 84;

/**
 * The scrolling profile, in which large photos alternate with cards.
 * @param {object} props
 * @param {import('../../../api/generated/schema').PublicProfile} props.profile
 * @param {import('../../../api/generated/schema').IncomingLike} [props.incomingLike]
 */
const ProfileDetailContent = ({ profile, incomingLike, canSwipe }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const photoHeight = useWindowDimensions().height * FIRST_PHOTO_HEIGHT_RATIO;
  const { submitSwipe } = useSwipeActions({ hasConfirmation: !incomingLike });
  const [commentProfile, setCommentProfile] = useState(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  // The chat from which this profile was opened is gone too, so one step back is not enough.
  const handleHidden = () => navigation.popToTop();

  const handleSwipe = (recipient, action, comment) => {
    if (submitSwipe(recipient, action, comment)) navigation.goBack();
  };

  const [, secondPhoto, ...otherPhotos] = profile.photos.map(({ id }, index) => (
    <ProfilePhoto key={id} profile={profile} index={index} style={styles.photo} />
  ));

  return (
    <View style={styles.screen}>
      <ProfileTopBar
        profile={profile}
        scrollOffset={scrollOffset}
        photoHeight={photoHeight}
        onHidden={handleHidden}
      />
      <Animated.ScrollView
        onScroll={handleScroll}
        contentContainerStyle={{ paddingBottom: insets.bottom + (canSwipe ? SWIPE_BAR_HEIGHT : 0) }}
      >
        <View>
          <ProfilePhoto profile={profile} style={{ height: photoHeight }} />
          {canSwipe && (
            <CommentButton
              userId={profile.userId}
              onPress={() => setCommentProfile(profile)}
              style={styles.commentButton}
            />
          )}
        </View>
        <View style={styles.body}>
          <View>
            <View style={styles.titleRow}>
              <ProfileName role="heading" profile={profile} variant="display" />
              <AppText variant="bodyStrong">{getCountryLabel(profile.homeCountry)}</AppText>
            </View>
            <AppText variant="small" color="textMuted">
              {[
                t(`catalog.genders.${profile.gender}`),
                t('profile.writesIn', { language: getLanguageName(profile.language) }),
              ].join(' · ')}
            </AppText>
          </View>
          <OfflineBanner />
          {incomingLike && <IncomingLikeCard like={incomingLike} onReported={handleHidden} />}
          <DistanceCard profile={profile} />
          <HoursTogetherCard profile={profile} />
          {secondPhoto}
          <InterestsCard interests={profile.interests} />
          {otherPhotos}
        </View>
      </Animated.ScrollView>
      {canSwipe && (
        <View style={[styles.swipeBar, { paddingBottom: insets.bottom }]}>
          <LinearGradient
            colors={[`${colors.screenBackground}00`, colors.screenBackground]}
            locations={[0, 0.5]}
            style={[StyleSheet.absoluteFill, styles.fade]}
          />
          <SwipeButtons onSwipe={(action) => handleSwipe(profile, action)} />
        </View>
      )}
      <CommentSheet
        profile={commentProfile}
        onSubmit={handleSwipe}
        onClose={() => setCommentProfile(null)}
      />
    </View>
  );
};

export default ProfileDetailContent;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
    body: {
      gap: spacing.md,
      marginTop: -radii.card,
      padding: spacing.gutter,
      paddingTop: 14,
      borderTopStartRadius: radii.card,
      borderTopEndRadius: radii.card,
      backgroundColor: colors.screenBackground,
    },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    commentButton: { position: 'absolute', end: spacing.gutter, bottom: radii.card + spacing.md },
    fade: { top: -spacing.lg, pointerEvents: 'none' },
    swipeBar: { position: 'absolute', bottom: 0, start: 0, end: 0, pointerEvents: 'box-none' },
    photo: { width: '100%', aspectRatio: 4 / 5, borderRadius: radii.card },
  });
