// Who changed what and when, newest first and grouped by day.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeAuditEntry } from '../../../components/admin/describeAuditEntry';
import { QueryContent } from '../../../components/common';
import { AppText, GroupedList, IconTile, PageLayout, StateMessage } from '../../../components/ui';
import { useAuditEntries } from '../../../hooks/useCompany';
import { formatTimestamp } from '../../../i18n';
import { spacing } from '../../../theme';

const ICONS_BY_NOUN = {
  employee: 'account-outline',
  staff: 'account-multiple-outline',
  company: 'cog-outline',
  module: 'view-grid-outline',
  allowance: 'umbrella-beach-outline',
  leave: 'umbrella-beach-outline',
  calendar: 'calendar-outline',
  public_holiday: 'calendar-outline',
  expenses: 'receipt-text-outline',
  absence: 'calendar-heart-outline',
  payslip: 'wallet-outline',
  onboarding_template: 'clipboard-check-outline',
  onboarding_task: 'clipboard-check-outline',
  survey: 'comment-question-outline',
  announcement: 'bullhorn-outline',
  document: 'folder-outline',
  case: 'shield-lock-outline',
};

const groupByDay = entries => {
  const sections = [];
  for (const entry of entries) {
    const title = formatTimestamp(entry.createdAt, 'weekdayDayMonthYear');
    if (sections.at(-1)?.title !== title) {
      sections.push({ key: entry.id, title, data: [] });
    }
    sections.at(-1).data.push(entry);
  }
  return sections;
};

const renderEntry = ({ item }) => (
  <View accessible style={styles.row}>
    <IconTile icon={ICONS_BY_NOUN[item.action.split('.')[0]] ?? 'history'} tone="neutral" />
    <View style={styles.texts}>
      <AppText>{describeAuditEntry(item)}</AppText>
      <AppText variant="secondary" color="textSecondary">
        {formatTimestamp(item.createdAt, 'time')}
      </AppText>
    </View>
  </View>
);

export const AuditLogScreen = () => {
  const { t } = useTranslation('admin', { keyPrefix: 'auditLog' });
  const query = useAuditEntries();
  return (
    <PageLayout title={t('title')} scroll={false}>
      <QueryContent query={query} errorTitle={t('errorTitle')}>
        {() => (
          <GroupedList
            sections={groupByDay(query.items)}
            renderItem={renderEntry}
            empty={<StateMessage icon="history" title={t('emptyTitle')} message={t('emptyHint')} />}
            paging={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
