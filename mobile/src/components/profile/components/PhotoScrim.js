import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../../theme';

/** Darkens the bottom `height` points of a photo, so that white text on it stays readable. */
const PhotoScrim = ({ height }) => (
  <LinearGradient colors={useTheme().photoScrim} style={[styles.scrim, { height }]} />
);

export default PhotoScrim;

const styles = StyleSheet.create({
  scrim: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
});
