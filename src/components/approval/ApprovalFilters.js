// The kind tabs, shown when there are several kinds, and the choice of view.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { FilterChips, SegmentedControl } from '../ui';

export const ApprovalFilters = ({
  kinds,
  kind,
  counts,
  views,
  view,
  onKindChange,
  onViewChange,
}) => {
  const { t } = useTranslation('approvals');
  return (
    <View style={styles.filters}>
      {kinds.length > 1 && (
        <SegmentedControl
          options={kinds.map(value => ({
            value,
            label: t(`${value}.tab`),
            badgeCount: counts?.[value],
          }))}
          value={kind}
          onChange={onKindChange}
        />
      )}
      <FilterChips
        label={t('views.label')}
        options={views.map(value => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={onViewChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  filters: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
