// A miniature of Home in the colours that are being edited.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { useHome } from '../../hooks/useHome';
import { getFirstName } from '../../rules/names';
import { COMPACT_FONT_SCALE, createTheme, radii, spacing, useAppTheme } from '../../theme';
import { CompanyLogo } from '../home/CompanyLogo';
import { AppIcon, AppText, Card, CountBadge, IconTile, SectionHeader } from '../ui';

const TILE_OVERLAP = 24;

const PreviewTile = ({ icon, label }) => (
  <Card isPadded={false} style={styles.grow} contentStyle={styles.tile}>
    <IconTile icon={icon} size={28} />
    <AppText
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.grow}
    >
      {label}
    </AppText>
  </Card>
);

export const BrandPreview = ({ name, logoUri, primaryColor, accentColor }) => {
  const { t } = useTranslation('admin');
  const { employee } = useHome().data;
  const isDark = useAppTheme().dark;
  const theme = useMemo(
    () => createTheme({ primaryColor, accentColor, isDark }),
    [primaryColor, accentColor, isDark],
  );
  const { colors } = theme;

  return (
    <View>
      <SectionHeader title={t('branding.preview')} />
      <ThemeProvider theme={theme}>
        <View aria-hidden style={[styles.frame, { borderColor: colors.outline }]}>
          <View testID="brand-preview" style={[styles.header, { backgroundColor: colors.header }]}>
            <View style={styles.row}>
              <CompanyLogo name={name} uri={logoUri} size={28} />
              <AppText variant="bodyStrong" color="onHeader" numberOfLines={1} style={styles.grow}>
                {name}
              </AppText>
              <AppIcon name="bell-outline" size={20} color="onHeader" />
            </View>
            <AppText variant="number" color="onHeader" numberOfLines={1}>
              {t('home:greeting.morning', { name: getFirstName(employee.fullName) })}
            </AppText>
          </View>
          <View style={[styles.row, styles.tiles]}>
            <PreviewTile icon="umbrella-beach-outline" label={t('moduleSwitches.leave.name')} />
            <PreviewTile icon="receipt-text-outline" label={t('moduleSwitches.expenses.name')} />
            <View style={styles.badge}>
              <CountBadge count={1} />
            </View>
          </View>
        </View>
      </ThemeProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  header: { gap: spacing.md, padding: 14, paddingBottom: TILE_OVERLAP + spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tiles: { marginTop: -TILE_OVERLAP, paddingHorizontal: 10, paddingBottom: 10 },
  tile: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 9 },
  badge: { position: 'absolute', top: -spacing.sm, right: spacing.xs },
  grow: { flex: 1 },
});
