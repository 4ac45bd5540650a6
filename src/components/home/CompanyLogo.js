// The company's logo on white, or its initials when it has none or the image fails to load.
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { WHITE } from '../../rules/color';
import { radii, useAppTheme } from '../../theme';
import { AppText, getInitials } from '../ui';

export const CompanyLogo = ({ name, uri, size = 36 }) => {
  const { colors } = useAppTheme();
  const [failedUri, setFailedUri] = useState(null);
  const hasImage = Boolean(uri) && uri !== failedUri;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: hasImage ? WHITE : colors.surface },
      ]}
    >
      {hasImage ? (
        <Image
          testID="company-logo"
          source={{ uri }}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={{ width: size, height: size }}
        />
      ) : (
        <AppText variant="tab" weight="700" color="primaryText" maxFontSizeMultiplier={1}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
  },
});
