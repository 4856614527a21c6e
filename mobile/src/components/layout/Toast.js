import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import AppText from './AppText';
import useAnnouncement from './hooks/useAnnouncement';
import Icon from './Icon';

const TONE_ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
};

/** The message behind `useToast`. It sits at the top, where no keyboard or sheet covers it. */
const Toast = ({ message, tone }) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      accessible
      role="alert"
      entering={FadeInUp.duration(180)}
      style={[styles.toast, tone === 'error' && styles.error, { top: insets.top }]}
    >
      <Icon name={TONE_ICONS[tone]} size={22} color="onFill" />
      <AppText variant="smallStrong" color="onFill" style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
};

export default Toast;

const createStyles = ({ colors, radii, shadows, sizes, spacing }) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      start: 0,
      end: 0,
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginTop: spacing.sm,
      marginHorizontal: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.row,
      backgroundColor: colors.inverseSurface,
      pointerEvents: 'none',
      ...shadows.floating,
    },
    error: { backgroundColor: colors.dangerFill },
    message: { flex: 1 },
  });
