import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme';

/** Pull to refresh. It spins until the promise of `onRefresh` settles, not on other refetches. */
const AppRefreshControl = ({ onRefresh, ...controlProps }) => {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accentIcon}
      colors={[colors.accentIcon]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
};

export default AppRefreshControl;
