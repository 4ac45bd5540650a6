// An open batch: its status, the files still needed, the problems and the matched payslips.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ChooseFiles } from '../common';
import { GroupedList, InlineMessage, TextLink } from '../ui';
import { BatchCard } from './BatchCard';
import { BatchItemRow } from './BatchItemRow';
import { BatchLinks } from './BatchLinks';
import { PublishFooter } from './PublishFooter';

const renderItem = ({ item }) => <BatchItemRow item={item} />;

export const BatchReview = ({ query }) => {
  const { t } = useTranslation('payslipBatch');
  const navigation = useNavigation();
  const { batch } = query.firstPage;
  const isReading = batch.waitingCount > 0;
  const needsColumns = !isReading && batch.table?.isImported === false;
  // Until the table is read, every PDF would be listed as lacking figures.
  const items = needsColumns ? [] : query.items;

  const header = (
    <View style={styles.header}>
      <BatchCard batch={needsColumns ? { ...batch, readyCount: 0, problemCount: 0 } : batch} />
      {needsColumns && (
        <InlineMessage
          tone="warning"
          title={`${batch.table.name}:`}
          message={t('columns.needed')}
          action={{
            label: t('columns.title'),
            onPress: () => navigation.navigate('PayslipColumns', { table: batch.table }),
          }}
        />
      )}
      {!isReading && batch.fileCount === 0 && (
        <ChooseFiles purpose="payslips" title={t('files.title')} footnote={t('files.hint')} />
      )}
    </View>
  );
  const sections = [
    {
      key: 'problems',
      title: t('sections.problems'),
      trailing: batch.fileCount > 0 && (
        <TextLink label={t('files.title')} onPress={() => navigation.navigate('PayslipBatch')} />
      ),
      data: items.filter(item => item.problem),
    },
    { key: 'ready', title: t('sections.ready'), data: items.filter(item => !item.problem) },
  ];

  return (
    <>
      <GroupedList
        header={header}
        sections={sections}
        renderItem={renderItem}
        footer={<BatchLinks batchDates={batch.dates} />}
        paging={needsColumns ? undefined : query}
        onRefresh={query.refetch}
      />
      {batch.readyCount > 0 && !needsColumns && <PublishFooter batch={batch} />}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
});
