import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;
const MINIMAL_HEIGHT = 480;

/** Short windows and large text leave less room: `isCompact` shrinks, `isMinimal` also omits. */
const useLayoutDensity = () => {
  const { height, fontScale } = useWindowDimensions();
  const effectiveHeight = height / fontScale;
  return {
    isCompact: effectiveHeight < COMPACT_HEIGHT,
    isMinimal: effectiveHeight < MINIMAL_HEIGHT,
  };
};

export default useLayoutDensity;
