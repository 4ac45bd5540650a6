// Expenses: the employee's claims and their totals.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import { ClaimList } from '../../../components/expense/ClaimList';
import { AppButton, ListEmptyState, ListSkeleton, PageLayout } from '../../../components/ui';
import { getModule } from '../../../config/modules';
import { useExpenseClaims } from '../../../hooks/useExpenses';
import { useOutboxItems } from '../../../hooks/useOutbox';

export const ExpensesScreen = ({ navigation, route }) => {
  const { t } = useTranslation('expenses');
  const filter = route.params?.filter ?? 'all';
  const query = useExpenseClaims(filter);
  const outboxItems = useOutboxItems('expense');
  const hasQueuedItems = outboxItems.length > 0;
  const isEmpty = filter === 'all' && query.items.length === 0 && !hasQueuedItems;
  const newClaimAction = {
    icon: 'plus',
    label: t('newClaim'),
    onPress: () => navigation.navigate('ClaimForm'),
  };

  const list = (
    <ClaimList
      query={query}
      outboxItems={outboxItems}
      filter={filter}
      onFilterChange={value => navigation.setParams({ filter: value })}
    />
  );

  // A claim needs no server data, so it can be started and listed on a phone that has none.
  const hasFooter = !(query.data && isEmpty) && !query.error?.isRefusal;
  const hasOnlyQueuedItems = hasQueuedItems && !query.data && query.error?.isConnectionError;
  return (
    <PageLayout
      title={t('common:modules.expenses')}
      scroll={false}
      footer={
        hasFooter && (
          <AppButton {...newClaimAction} variant={query.isLoadingError ? 'secondary' : 'primary'} />
        )
      }
    >
      {hasOnlyQueuedItems ? (
        list
      ) : (
        <QueryContent
          query={query}
          skeleton={<ListSkeleton hasSummary />}
          errorTitle={t('list.errorTitle')}
          isEmpty={isEmpty}
          empty={
            <ListEmptyState
              icon={getModule('expenses').icon}
              title={t('list.emptyTitle')}
              message={t('list.emptyHint')}
              action={newClaimAction}
            />
          }
        >
          {() => list}
        </QueryContent>
      )}
    </PageLayout>
  );
};
