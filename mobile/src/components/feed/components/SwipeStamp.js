import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import useIsRightToLeft from '../../../i18n/useIsRightToLeft';
import { useStyles, useTheme } from '../../../theme';
import AppText from '../../layout/AppText';
import Icon from '../../layout/Icon';
import { SWIPE_ACTIONS, SWIPE_DISTANCE } from '../utils/swipeActions';

// `direction` is the sign of the horizontal drag that shows the stamp.
const STAMPS = {
  like: { direction: 1, background: 'accent' },
  pass: { direction: -1, background: 'nightSky' },
  priorityLike: { direction: 0, background: 'premium' },
};

/** Fades in with the drag, on the edge of the card that stays on screen the longest. */
const SwipeStamp = ({ action, translateX, runningExitAction }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { direction, background } = STAMPS[action];
  const isAtStart = useIsRightToLeft() ? direction < 0 : direction > 0;
  const sideStyle = isAtStart ? styles.atStart : styles.atEnd;

  const animatedStyle = useAnimatedStyle(() => {
    const distance =
      runningExitAction.get() === action ? SWIPE_DISTANCE : translateX.get() * direction;
    const progress = interpolate(distance, [16, SWIPE_DISTANCE], [0, 1], 'clamp');
    return {
      opacity: progress,
      transform: [{ rotate: `${direction * -14}deg` }, { scale: 1.3 - 0.3 * progress }],
    };
  });

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.stamp,
        direction === 0 ? styles.atCenter : sideStyle,
        { backgroundColor: colors[background] },
        animatedStyle,
      ]}
    >
      <Icon name={SWIPE_ACTIONS[action].icon} size={26} color="onFill" />
      <AppText variant="display" color="onFill" maxFontSizeMultiplier={1} style={styles.label}>
        {t(`feed.${action}`)}
      </AppText>
    </Animated.View>
  );
};

export default SwipeStamp;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    stamp: {
      position: 'absolute',
      maxWidth: '90%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: 6,
      borderWidth: 3,
      borderRadius: radii.button,
      borderColor: colors.onFill,
      pointerEvents: 'none',
      ...shadows.floating,
    },
    label: { flexShrink: 1 },
    atStart: { top: 48, start: spacing.gutter },
    atEnd: { top: 48, end: spacing.gutter },
    atCenter: { bottom: '32%', alignSelf: 'center' },
  });
