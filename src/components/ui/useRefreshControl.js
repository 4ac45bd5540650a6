// Builds pull to refresh. It spins until `onRefresh` settles, so background refetches show nothing.
import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from '../../theme';

export const useRefreshControl = (onRefresh, { tintColor, offset } = {}) => {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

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
      tintColor={tintColor ?? colors.caption}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={offset}
    />
  );
};
