// The system option picker: a wheel on iOS, a spinner on Android. `value` must be one of `options`.
import { Picker as NativePicker } from '@react-native-picker/picker';
import { useTheme } from 'react-native-paper';

export const Picker = ({ value, options, onChange, accessibilityLabel }) => {
  const { colors } = useTheme();
  const textStyle = { color: colors.onSurface };
  return (
    <NativePicker
      accessibilityLabel={accessibilityLabel}
      prompt={accessibilityLabel}
      selectedValue={value}
      dropdownIconColor={colors.onSurfaceVariant}
      style={textStyle}
      itemStyle={textStyle}
      // Looked up by index, because iOS can return a numeric value as a string.
      onValueChange={(_value, index) => onChange(options[index].value)}
    >
      {options.map(option => (
        <NativePicker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </NativePicker>
  );
};
