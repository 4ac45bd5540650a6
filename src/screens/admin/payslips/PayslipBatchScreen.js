// Changes the open batch as a whole: its dates, its table's columns and its files, or discards it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChooseFiles, NotFoundState, QueryContent } from '../../../components/common';
import { formatPeriod } from '../../../components/payslip/payText';
import { BatchLinks } from '../../../components/payslipBatch/BatchLinks';
import {
  AppButton,
  ConfirmSheet,
  IconTile,
  ListItem,
  ListSection,
  PageLayout,
  PageScrollView,
} from '../../../components/ui';
import { useBatchChange, usePayslipBatch } from '../../../hooks/usePayslips';
import { translateError } from '../../../i18n';
import { discardPayslipBatch } from '../../../services/payslip.service';

export const PayslipBatchScreen = ({ navigation }) => {
  const { t } = useTranslation('payslipBatch');
  const query = usePayslipBatch();
  const change = useBatchChange();
  const [isAsking, setIsAsking] = useState(false);
  const { dates, table } = query.firstPage?.batch ?? {};

  const handleDiscarded = () => {
    setIsAsking(false);
    navigation.goBack();
  };

  return (
    <PageLayout title={t('edit.title')} scroll={false}>
      <QueryContent query={query} isEmpty={!dates} empty={<NotFoundState />}>
        {() => (
          <PageScrollView>
            <ChooseFiles
              purpose="payslips"
              title={t('files.title')}
              footnote={t('files.replaceHint')}
              onUploaded={navigation.goBack}
            />
            <ListSection dividerInset="tile">
              <ListItem
                title={t('dates.title')}
                subtitle={formatPeriod(dates)}
                leading={<IconTile icon="calendar-outline" />}
                onPress={() => navigation.navigate('PayslipDates', { dates })}
              />
              {table && (
                <ListItem
                  title={t('columns.title')}
                  subtitle={table.name}
                  leading={<IconTile icon="table" />}
                  onPress={() => navigation.navigate('PayslipColumns', { table })}
                />
              )}
            </ListSection>
            <BatchLinks batchDates={dates} />
            <AppButton
              variant="dangerOutline"
              label={t('edit.discard')}
              onPress={() => setIsAsking(true)}
            />
          </PageScrollView>
        )}
      </QueryContent>
      <ConfirmSheet
        isDestructive
        visible={isAsking}
        title={t('edit.discardTitle')}
        message={t('edit.discardMessage')}
        confirmLabel={t('common:discard.confirm')}
        loading={change.isPending}
        error={change.error && translateError(change.error)}
        onConfirm={() => change.mutate(discardPayslipBatch, { onSuccess: handleDiscarded })}
        onDismiss={() => setIsAsking(false)}
      />
    </PageLayout>
  );
};
