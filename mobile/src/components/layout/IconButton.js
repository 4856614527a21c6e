import { StyleSheet } from 'react-native';

import { useStyles } from '../../theme';
import AppPressable from './AppPressable';
import Icon from './Icon';

/** `label` is read by screen readers. `variant` is 'raised' or 'plain'. */
const IconButton = ({
  icon,
  label,
  color = 'text',
  size = 22,
  variant = 'raised',
  style,
  ...pressableProps
}) => {
  const styles = useStyles(createStyles);

  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, variant === 'raised' && styles.raised, style]}
      pressedStyle={styles.pressed}
      {...pressableProps}
    >
      <Icon name={icon} color={color} size={size} />
    </AppPressable>
  );
};

export default IconButton;

const createStyles = ({ colors, radii, shadows, sizes }) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
    },
    raised: { backgroundColor: colors.surface, ...shadows.iconButton },
    pressed: { opacity: 0.7, transform: [{ scale: 0.94 }] },
  });
