// A grey shape in place of content that is loading.
import { View } from 'react-native';

import { radii, useAppTheme } from '../../theme';

export const SkeletonBlock = ({ width = '100%', height = 12, radius = radii.full, style }) => {
  const { colors } = useAppTheme();
  return (
    <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.track }, style]} />
  );
};
