// A row that shows the chosen option and opens the iOS wheel in a sheet.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { IosPickerSheet } from './IosPickerSheet';

export const IosPicker = ({ value, options, onChange, accessibilityLabel }) => {
  const { colors } = useTheme();
  // The wheel's position, or null while the sheet is closed.
  const [wheelIndex, setWheelIndex] = useState(null);
  const selectedIndex = options.findIndex(option => option.value === value);
  const selectedLabel = options[selectedIndex]?.label;

  const openSheet = () => {
    Keyboard.dismiss();
    setWheelIndex(Math.max(selectedIndex, 0));
  };
  const closeSheet = () => setWheelIndex(null);
  const confirmOption = () => {
    closeSheet();
    onChange(options[wheelIndex].value);
  };

  return (
    <>
      <Pressable
        role="combobox"
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: selectedLabel }}
        disabled={options.length === 0}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        onPress={openSheet}
      >
        <Text numberOfLines={1} style={styles.label}>
          {selectedLabel}
        </Text>
        <Icon source="chevron-down" size={20} color={colors.onSurfaceVariant} />
      </Pressable>
      {wheelIndex !== null && (
        <IosPickerSheet onConfirm={confirmOption} onDismiss={closeSheet}>
          <Picker
            accessibilityLabel={accessibilityLabel}
            selectedValue={options[wheelIndex].value}
            itemStyle={{ color: colors.onSurface }}
            onValueChange={(_value, index) => setWheelIndex(index)}
          >
            {options.map(option => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        </IosPickerSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 46,
    paddingHorizontal: 14,
  },
  pressed: { opacity: 0.6 },
  label: { flex: 1, fontSize: 15 },
});
