import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme';

const GRADIENT_LOCATIONS = [0, 0.48, 0.86, 1];

// Quadratic residues scatter the stars irregularly and identically on every launch.
const STARS = Array.from({ length: 44 }, (_, index) => ({
  cx: `${(index * index * 17 + index * 43 + 7) % 101}%`,
  cy: `${((index * index * 29 + index * 11 + 5) % 107) / 2}%`,
  r: 0.7 + (index % 3) * 0.4,
  opacity: 0.3 + (index % 4) * 0.12,
}));

/** The brand gradient with stars, filling its parent. */
const StarryBackground = ({ style, children }) => {
  const { colors, gradient } = useTheme();

  return (
    <LinearGradient colors={gradient} locations={GRADIENT_LOCATIONS} style={[styles.fill, style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.stars]}>
        <Svg width="100%" height="100%">
          {STARS.map((star, index) => (
            <Circle key={index} fill={colors.onFill} {...star} />
          ))}
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
};

export default StarryBackground;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stars: { pointerEvents: 'none' },
});
