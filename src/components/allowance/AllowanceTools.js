// The actions of the Allowances tab that concern everyone.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme';
import { AppIcon, AppText, Card, PressableArea } from '../ui';
import { ExportSheet } from './ExportSheet';

const MIN_TOOL_WIDTH = 70;

export const AllowanceTools = ({ yearStart }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'tools' });
  const { navigate } = useNavigation();
  const { fontScale } = useWindowDimensions();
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
          style={[styles.tool, { flexBasis: MIN_TOOL_WIDTH * fontScale }]}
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
  content: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
