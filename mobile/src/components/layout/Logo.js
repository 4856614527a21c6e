import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';

const MOON_PATH = 'M44 8A43 43 0 1 0 91 62 37 37 0 0 1 44 8Z';
const HEART_PATH = 'M73 50C62 42 55 36 55 28a9.5 9.5 0 0 1 18-4 9.5 9.5 0 0 1 18 4c0 8-7 14-18 22Z';

const Logo = ({ size = 28, isOnGradient = false }) => {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={MOON_PATH} fill={isOnGradient ? colors.moon : colors.premiumText} />
      <Path d={HEART_PATH} fill={colors.accentIcon} />
    </Svg>
  );
};

export default Logo;
