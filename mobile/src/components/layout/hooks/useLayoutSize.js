import { useCallback, useState } from 'react';

/** Returns `[size, handleLayout]`. The size is zero until `handleLayout` receives `onLayout`. */
const useLayoutSize = () => {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent }) => setSize(nativeEvent.layout), []);
  return [size, handleLayout];
};

export default useLayoutSize;
