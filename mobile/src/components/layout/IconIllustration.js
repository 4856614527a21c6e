import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme';
import Icon from './Icon';

const TONE_COLORS = {
  accent: { background: 'accentTint', foreground: 'accentIcon' },
  premium: { background: 'premiumTint', foreground: 'premiumText' },
  success: { background: 'successTint', foreground: 'success' },
  warning: { background: 'warningTint', foreground: 'warning' },
};

/** A large icon inside two tinted circles. */
const IconIllustration = ({ icon, tone = 'accent', size = 192 }) => {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const circleStyle = { backgroundColor: colors[background], borderRadius: size };

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View style={[styles.outerCircle, circleStyle]} />
      <View style={[styles.innerCircle, circleStyle]} />
      <Icon name={icon} size={size * 0.38} color={foreground} />
    </View>
  );
};

export default IconIllustration;

const styles = StyleSheet.create({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  outerCircle: { position: 'absolute', width: '100%', height: '100%', opacity: 0.45 },
  innerCircle: { position: 'absolute', width: '77%', height: '77%' },
});
