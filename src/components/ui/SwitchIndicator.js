// The drawn track and thumb of a switch. The control around it takes the press and has the role.
import { StyleSheet, View } from 'react-native';

import { WHITE } from '../../rules/color';
import { radii, shadows, useAppTheme } from '../../theme';

export const SwitchIndicator = ({ isOn }) => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : WHITE }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { width: 46, flexDirection: 'row', padding: 2, borderRadius: radii.full },
  trackOn: { justifyContent: 'flex-end' },
  thumb: { ...shadows.segment, width: 24, height: 24, borderRadius: radii.full },
});
