import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../theme';

const GRADIENT_LOCATIONS = [0, 0.45, 1];

/** Holds the text at the bottom of a photo, and darkens the photo behind it at any text height. */
const PhotoScrim = ({ style, children }) => (
  <View style={[styles.container, style]}>
    <LinearGradient
      colors={useTheme().photoScrim}
      locations={GRADIENT_LOCATIONS}
      style={styles.gradient}
    />
    {children}
  </View>
);

export default PhotoScrim;

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  gradient: { position: 'absolute', top: -40, start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
});
