// Android's spinner, which opens its options in a dialog.
import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

export const AndroidPicker = ({ value, options, onChange, accessibilityLabel }) => {
  const { colors } = useTheme();
  // A spinner always selects an item, so without a blank one it would show the first option as chosen.
  const hasSelection = options.some(option => option.value === value);
  const items = hasSelection
    ? options
    : [{ value: '', label: '', isPlaceholder: true }, ...options];

  const handleValueChange = (_value, index) => {
    if (!items[index].isPlaceholder) {
      onChange(items[index].value);
    }
  };

  return (
    <Picker
      accessibilityLabel={accessibilityLabel}
      prompt={accessibilityLabel}
      selectedValue={hasSelection ? value : ''}
      dropdownIconColor={colors.onSurfaceVariant}
      style={[styles.picker, { color: colors.onSurface }]}
      onValueChange={handleValueChange}
    >
      {items.map(item => (
        <Picker.Item
          key={item.value}
          label={item.label}
          value={item.value}
          enabled={!item.isPlaceholder}
        />
      ))}
    </Picker>
  );
};

const styles = StyleSheet.create({ picker: { flexGrow: 1 } });
