// Text in one of the theme's type variants. `color` is a theme colour's name or a literal colour.
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../../theme';

export const AppText = ({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}) => {
  const { colors } = useAppTheme();
  return (
    <Text
      variant={variant}
      style={[
        { color: colors[color] ?? color },
        weight && { fontWeight: weight },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
