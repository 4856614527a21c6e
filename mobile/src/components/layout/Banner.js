import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import useAnnouncement from './hooks/useAnnouncement';
import Icon from './Icon';

const TONES = {
  info: { background: 'premiumTint', accent: 'premiumText', icon: 'information-circle' },
  success: { background: 'successTint', accent: 'success', icon: 'checkmark-circle' },
  warning: { background: 'warningTint', accent: 'warning', icon: 'warning' },
  error: { background: 'surface', accent: 'danger', icon: 'alert-circle' },
};

/** An inline notice with an optional action. An 'error' is also announced to screen readers. */
const Banner = ({ tone = 'info', icon, title, message, actionLabel, onAction, style }) => {
  const { colors, shadows } = useTheme();
  const styles = useStyles(createStyles);
  const { background, accent, icon: defaultIcon } = TONES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[
        styles.banner,
        { backgroundColor: colors[background] },
        isError && shadows.card,
        style,
      ]}
    >
      <Icon name={icon ?? defaultIcon} size={21} color={accent} />
      <View style={styles.texts}>
        {Boolean(title) && <AppText variant="bodyStrong">{title}</AppText>}
        {Boolean(message) && (
          <AppText variant="small" color={title ? 'textMuted' : 'text'}>
            {message}
          </AppText>
        )}
        {onAction && (
          <AppPressable onPress={onAction} style={styles.action}>
            <AppText variant="smallStrong" color={accent}>
              {actionLabel}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
};

export default Banner;

const createStyles = ({ radii, sizes, spacing }) =>
  StyleSheet.create({
    banner: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radii.row },
    texts: { flex: 1, gap: 2 },
    action: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      alignSelf: 'flex-start',
      justifyContent: 'center',
      marginTop: -spacing.xs,
      marginBottom: -spacing.md,
    },
  });
