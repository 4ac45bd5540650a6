// A miniature of Home in the colours that are being edited.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { useHome } from '../../hooks/useHome';
import { getFirstName } from '../../rules/names';
import { createTheme, radii, spacing, useAppTheme } from '../../theme';
import { CompanyLogo } from '../home/CompanyLogo';
import { AppIcon, AppText, Card, CountBadge, IconTile, SectionHeader } from '../ui';

const TILE_OVERLAP = 24;

// The preview is a picture, so its text ignores the system's font scale.
const PreviewText = props => <AppText numberOfLines={1} maxFontSizeMultiplier={1} {...props} />;

const PreviewTile = ({ icon, label, badgeCount }) => (
  <Card isPadded={false} style={styles.fill} contentStyle={styles.tile}>
    <IconTile icon={icon} size={26} />
    <PreviewText variant="label" style={styles.fill}>
      {label}
    </PreviewText>
    <CountBadge count={badgeCount} />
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
              <PreviewText variant="bodyStrong" color="onHeader" style={styles.fill}>
                {name}
              </PreviewText>
              <AppIcon name="bell-outline" size={20} color="onHeader" />
            </View>
            <PreviewText variant="number" color="onHeader">
              {t('home:greeting.morning', { name: getFirstName(employee.fullName) })}
            </PreviewText>
          </View>
          <View style={[styles.row, styles.tiles]}>
            <PreviewTile icon="umbrella-beach-outline" label={t('moduleSwitches.leave.name')} />
            <PreviewTile
              icon="receipt-text-outline"
              label={t('moduleSwitches.expenses.name')}
              badgeCount={1}
            />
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
  tiles: { marginTop: -TILE_OVERLAP, padding: spacing.sm, paddingTop: 0 },
  tile: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 7 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
