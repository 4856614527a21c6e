import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import japanPortrait from '../../../../assets/welcome-japan.webp';
import spainPortrait from '../../../../assets/welcome-spain.webp';
import useServerNow from '../../../state/hooks/useServerNow';
import { useStyles, useTheme } from '../../../theme';
import { useTimeFormat } from '../../../utils/timeFormat';
import AppText from '../../layout/AppText';
import useLayoutSize from '../../layout/hooks/useLayoutSize';
import Logo from '../../layout/Logo';

const CANVAS = { width: 320, height: 320 };
const MAX_SCALE = 1.1;
// Both lines end behind the portraits, which swap sides in right-to-left layouts.
const LINES_PATH = 'M116 80Q72 124 58 200M204 80Q248 124 262 200';

// Each person greets in their own language, whatever the language of the interface.
const PEOPLE = [
  { portrait: spainPortrait, greeting: 'Hola', timeZone: 'Europe/Madrid', start: 0, top: 152 },
  { portrait: japanPortrait, greeting: 'こんにちは', timeZone: 'Asia/Tokyo', end: 0, top: 122 },
];

/** Two people under one moon, scaled to the available space. */
const WelcomeIllustration = () => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatClock } = useTimeFormat();
  const now = useServerNow();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const scale = Math.min(width / (CANVAS.width + 24), height / CANVAS.height, MAX_SCALE);

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.container}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Svg {...CANVAS} style={StyleSheet.absoluteFill}>
          <Path
            d={LINES_PATH}
            fill="none"
            stroke={colors.onFillSubtle}
            strokeWidth={2}
            strokeDasharray="3 7"
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.moon}>
          <Logo size={66} isOnGradient />
        </View>
        {PEOPLE.map(({ portrait, greeting, timeZone, ...position }) => (
          <View key={timeZone} style={[styles.person, position]}>
            <View style={styles.portraitRing}>
              <Image source={portrait} style={styles.portrait} />
            </View>
            <View style={styles.greeting}>
              <AppText variant="button" color="textOnWhite" allowFontScaling={false}>
                {greeting}
              </AppText>
            </View>
            <AppText variant="small" color="onFill" allowFontScaling={false}>
              {formatClock(now, timeZone)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
};

export default WelcomeIllustration;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    container: { flex: 1, minHeight: 140, alignItems: 'center', justifyContent: 'center' },
    canvas: { position: 'absolute', ...CANVAS, pointerEvents: 'none' },
    moon: {
      width: 96,
      height: 96,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      boxShadow: `0 0 56px 14px ${colors.moonGlow}`,
    },
    person: { position: 'absolute', alignItems: 'center' },
    portraitRing: { padding: 4, borderRadius: radii.full, backgroundColor: colors.onFill },
    portrait: { width: 108, height: 108, borderRadius: 54 },
    greeting: {
      marginTop: -16,
      marginBottom: 5,
      paddingHorizontal: 14,
      paddingVertical: 6,
      borderRadius: radii.full,
      backgroundColor: colors.onFill,
    },
  });
