// A module's tile on Home: upright at half the width, or a full-width row with `isWide`.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { heights, spacing } from '../../theme';
import { AppIcon, AppText, AvatarStack, Card, CountBadge, IconTile, useIsNarrow } from '../ui';
import { getTileSubtitle } from './tileSubtitles';

export const ModuleTile = ({ module, home, isWide }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const title = t(`common:modules.${module.key}`);
  const subtitle = getTileSubtitle(module.key, home, t);
  const badgeCount = home.badges[module.badge];
  const isApprovals = module.key === 'approvals';
  const requesters = isApprovals && !isNarrow ? home.summary.approvals?.requesters : undefined;

  return (
    <Card
      aria-label={[title, subtitle, badgeCount && t('tiles.badge', { count: badgeCount })]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate(module.route)}
      style={styles.tile}
      contentStyle={isWide ? styles.wide : styles.upright}
    >
      <IconTile icon={module.icon} size={36} tone={isApprovals ? 'solid' : 'brand'} />
      <View style={[styles.texts, isWide && styles.wideTexts]}>
        <AppText variant="bodyStrong" android_hyphenationFrequency="normal">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {requesters && <AvatarStack people={requesters} />}
      <View style={!isWide && styles.cornerBadge}>
        <CountBadge count={badgeCount} />
      </View>
      {isWide && !badgeCount && <AppIcon name="chevron-right" size={20} color="caption" />}
    </Card>
  );
};

const TILE_PADDING = 14;

const styles = StyleSheet.create({
  tile: { flex: 1 },
  upright: { minHeight: heights.tile - 2, gap: 10, padding: TILE_PADDING },
  wide: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: TILE_PADDING },
  texts: { gap: 2 },
  wideTexts: { flex: 1 },
  cornerBadge: { position: 'absolute', top: TILE_PADDING, right: TILE_PADDING },
});
