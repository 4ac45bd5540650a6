// A decorative Material Design icon. `color` is a theme colour's name or a literal colour.
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons';

import { useAppTheme } from '../../theme';

export const AppIcon = ({ name, size = 22, color = 'textSecondary', style }) => {
  const { colors } = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};
