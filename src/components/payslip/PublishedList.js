// The company's payslips by pay date, for HR.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHiddenAmounts, usePublishedPayslips } from '../../hooks/usePayslips';
import { formatDate } from '../../i18n';
import { QueryContent } from '../common';
import { EmployeePicker } from '../people/EmployeePicker';
import { GroupedList, ListEmptyState, ListItem, PersonAvatar, TextLink } from '../ui';
import { formatPay, formatPeriodTitle, groupByTitle } from './payText';

export const PublishedList = () => {
  const { t } = useTranslation('payslips');
  const navigation = useNavigation();
  const query = usePublishedPayslips();
  const [isHidden] = useHiddenAmounts();
  const [isSearching, setIsSearching] = useState(false);

  const searchLink = <TextLink label={t('published.find')} onPress={() => setIsSearching(true)} />;
  const sections = groupByTitle(query.items, ({ payDate }) =>
    t('paidOn', { date: formatDate(payDate, 'dayMonthShortYear') }),
  ).map((section, index) => (index === 0 ? { ...section, trailing: searchLink } : section));

  const renderPayslip = ({ item }) => (
    <ListItem
      title={item.employee.fullName}
      subtitle={formatPeriodTitle(item)}
      leading={<PersonAvatar person={item.employee} />}
      figure={formatPay(item.netMinor, item.currency, isHidden)}
      onPress={() => navigation.navigate('Payslip', { id: item.id })}
    />
  );

  const openEmployee = ({ id, fullName }) => {
    setIsSearching(false);
    navigation.navigate('Payslips', { employee: { id, fullName } });
  };

  return (
    <>
      <QueryContent
        query={query}
        errorTitle={t('errorTitle')}
        isEmpty={query.items.length === 0}
        empty={
          <ListEmptyState
            icon="wallet-outline"
            title={t('published.emptyTitle')}
            message={t('published.emptyHint')}
            action={{
              label: t('payslipBatch:steps.upload'),
              onPress: () => navigation.goBack(),
            }}
          />
        }
      >
        {() => (
          <GroupedList
            sections={sections}
            renderItem={renderPayslip}
            paging={query}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {isSearching && (
        <EmployeePicker
          title={t('published.find')}
          status="all"
          onSelect={openEmployee}
          onDismiss={() => setIsSearching(false)}
        />
      )}
    </>
  );
};
