// An icon on a tinted square or circle. `tone` is brand, solid (the primary fill) or a status tone.
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '../../theme';
import { AppIcon } from './AppIcon';

export const IconTile = ({ icon, tone = 'brand', size = 40, isRound = false, children }) => {
  const { colors, tones } = useAppTheme();
  const { background, text } =
    tone === 'solid' ? { background: colors.primary, text: colors.onPrimary } : tones[tone];
  const iconSize = size > 40 ? size / 2 : Math.min(22, size * 0.66);
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      {children ?? <AppIcon name={icon} size={iconSize} color={text} />}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.input },
  round: { borderRadius: radii.full },
});
