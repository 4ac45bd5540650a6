// The actions of the Allowances tab that concern everyone.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { AppIcon, AppText, Card, PressableArea, useIsNarrow } from '../ui';
import { ExportSheet } from './ExportSheet';

export const AllowanceTools = ({ yearStart }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'tools' });
  const { navigate } = useNavigation();
  const isNarrow = useIsNarrow();
  const [isExporting, setIsExporting] = useState(false);

  const tools = [
    {
      key: 'bulk',
      icon: 'account-multiple-outline',
      onPress: () => navigate('BulkAllowances', { yearStart }),
    },
    { key: 'carryOver', icon: 'calendar-arrow-right', onPress: () => navigate('CarryOver') },
    { key: 'holidays', icon: 'calendar-star', onPress: () => navigate('HolidayCalendars') },
    { key: 'export', icon: 'tray-arrow-down', onPress: () => setIsExporting(true) },
  ];

  return (
    <Card isPadded={false} contentStyle={styles.tools}>
      {tools.map(({ key, icon, onPress }) => (
        <PressableArea
          key={key}
          aria-label={t(key)}
          onPress={onPress}
          style={isNarrow ? styles.halfWidthTool : styles.tool}
          contentStyle={styles.content}
        >
          <AppIcon name={icon} color="primaryText" />
          <AppText variant="caption" weight="500" align="center">
            {t(key)}
          </AppText>
        </PressableArea>
      ))}
      {isExporting && <ExportSheet yearStart={yearStart} onDismiss={() => setIsExporting(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap' },
  tool: { flexGrow: 1 },
  halfWidthTool: { width: '50%' },
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
