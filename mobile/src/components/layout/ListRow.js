import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** `leading` replaces `icon`, and `trailing` replaces the chevron of a pressable row. */
const ListRow = ({
  title,
  subtitle,
  value,
  icon,
  iconColor = 'accentIcon',
  leading,
  trailing,
  titleVariant = 'bodyStrong',
  isDestructive = false,
  onPress,
  style,
  ...containerProps
}) => {
  const styles = useStyles(createStyles);

  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : iconColor} />)}
      <View style={styles.texts}>
        <AppText variant={titleVariant} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="small" color="textMuted" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, style]} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      onPress={onPress}
      style={[styles.row, style]}
      pressedStyle={styles.pressed}
      {...containerProps}
    >
      {content}
    </AppPressable>
  );
};

export default ListRow;

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    row: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    pressed: { backgroundColor: colors.inputBackground },
    texts: { flex: 1 },
    value: { maxWidth: '38%', textAlign: 'right' },
  });
