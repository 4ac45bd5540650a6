// A view with the platform's pressed feedback. Without `onPress` it is a plain view.
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useAppTheme } from '../../theme';

export const PressableArea = ({
  onPress,
  role = 'button',
  disabled = false,
  style,
  contentStyle,
  children,
  ...viewProps
}) => {
  const { colors } = useAppTheme();
  if (!onPress) {
    return (
      <View style={[style, contentStyle]} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple
      role={role}
      aria-disabled={disabled}
      disabled={disabled}
      onPress={onPress}
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      style={[styles.clipped, style]}
      {...viewProps}
    >
      <View style={contentStyle}>{children}</View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
});
