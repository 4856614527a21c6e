import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Whether a short window or large text leaves too little height for full-size elements. */
const useIsCompactLayout = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
};

export default useIsCompactLayout;
