// A page's header: back or close, a centred title, one action, and optional tabs underneath.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, heights, useAppTheme } from '../../theme';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';

const LEADING_ICONS = { back: 'chevron-left', close: 'close' };

export const PageTitleBar = ({ title, leading, onBack, action, children }) => {
  const { t } = useTranslation('ui');
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.bar}>
        <View style={styles.side}>
          {leading !== 'none' && (
            <AppIconButton
              icon={LEADING_ICONS[leading]}
              size={leading === 'back' ? 30 : 24}
              label={t(leading)}
              onPress={onBack ?? navigation.goBack}
            />
          )}
        </View>
        <AppText
          role={title ? 'heading' : undefined}
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>{action && <AppIconButton {...action} />}</View>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: {
    minHeight: heights.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  side: { width: heights.touchTarget },
  title: { flex: 1, paddingVertical: 2 },
});
