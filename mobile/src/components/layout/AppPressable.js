import { Pressable, StyleSheet } from 'react-native';

/** A button with pressed and disabled states. `pressedStyle` replaces the default feedback. */
const AppPressable = ({
  role = 'button',
  disabled = false,
  isBusy = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) => (
  <Pressable
    role={role}
    aria-busy={isBusy}
    disabled={disabled || isBusy}
    style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
    {...pressableProps}
  />
);

export default AppPressable;

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
