// The package's index would add the font of every icon set to the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import useIsRightToLeft from '../../i18n/useIsRightToLeft';
import { useTheme } from '../../theme';

const DIRECTIONAL_NAME_PATTERN = /^((chevron|arrow)-(back|forward|undo|redo)|send|log-out|open)/;

/** A decorative icon. `color` is a key of `theme.colors`. */
const Icon = ({ name, size = 20, color = 'text' }) => {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_NAME_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
};

export default Icon;

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
