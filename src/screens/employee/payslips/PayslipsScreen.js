// Payslips by pay date, under the latest one. HR passes `employee` to see someone else's.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { NetPay } from '../../../components/payslip/NetPay';
import { PayPage } from '../../../components/payslip/PayPage';
import { formatPay, formatPeriodTitle, groupByTitle } from '../../../components/payslip/payText';
import {
  Card,
  GroupedList,
  IconTile,
  ListEmptyState,
  ListItem,
  ListSkeleton,
} from '../../../components/ui';
import { useHiddenAmounts, usePayslips } from '../../../hooks/usePayslips';
import { formatDate } from '../../../i18n';

export const PayslipsScreen = ({ navigation, route }) => {
  const { t } = useTranslation('payslips');
  const employee = route.params?.employee;
  const query = usePayslips(employee?.id);
  const [isHidden] = useHiddenAmounts();
  const [latest] = query.items;
  const openPayslip = ({ id }) => navigation.navigate('Payslip', { id });

  const renderPayslip = ({ item }) => (
    <ListItem
      title={formatPeriodTitle(item)}
      subtitle={t('paidOn', { date: formatDate(item.payDate) })}
      leading={<IconTile icon="file-document-outline" />}
      figure={formatPay(item.netMinor, item.currency, isHidden)}
      onPress={() => openPayslip(item)}
    />
  );

  const emptyState = (
    <ListEmptyState
      icon="wallet-outline"
      badgeIcon="clock-outline"
      title={t('empty.title')}
      message={employee ? undefined : t('empty.hint')}
      action={{
        label: t('empty.action'),
        icon: 'refresh',
        loading: query.isFetching,
        onPress: () => query.refetch(),
      }}
    />
  );

  return (
    <PayPage
      title={employee?.fullName ?? t('common:modules.payslips')}
      hasAmounts={Boolean(latest)}
    >
      <QueryContent
        query={query}
        skeleton={<ListSkeleton hasSummary rowCounts={[3]} />}
        errorTitle={t('errorTitle')}
        isEmpty={!latest}
        empty={emptyState}
      >
        {() => (
          <GroupedList
            header={
              <Card isPadded={false} onPress={() => openPayslip(latest)}>
                <NetPay
                  payslip={latest}
                  label={t('latest', { date: formatDate(latest.payDate, 'dayMonth') })}
                  isHidden={isHidden}
                />
              </Card>
            }
            sections={groupByTitle(query.items, ({ payDate }) => payDate.slice(0, 4))}
            renderItem={renderPayslip}
            extraData={isHidden}
            paging={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PayPage>
  );
};
