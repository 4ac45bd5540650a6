// The Expenses list: totals, the status filter, unsent claims, then the claims by month.
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/useHome';
import { formatAmount, formatMonth } from '../../i18n';
import { groupClaimsByMonth, omitReplacedClaims, sortTotals } from '../../rules/claimList';
import { omitDeliveredItems } from '../../rules/outboxItems';
import { FilterChips, GroupedList, ListSection, StateMessage, SummaryPanel } from '../ui';
import { ClaimRow, QueuedClaimRow } from './ClaimRow';

const FILTERS = ['all', 'draft', 'submitted', 'rejected', 'approved', 'paid'];
const SUMMED_STATUSES = ['submitted', 'approved', 'paid'];

const ClaimTotals = ({ totals }) => {
  const { t } = useTranslation('expenses');
  const { currencyDefault } = useHome().data.company;
  return (
    <ListSection dividerInset="none">
      {sortTotals(totals, currencyDefault).map((total, index) => (
        <SummaryPanel
          key={total.currency}
          valueVariant={index > 0 ? 'bodyStrong' : undefined}
          items={SUMMED_STATUSES.map(status => ({
            label: t(`status.${status}`),
            value: formatAmount(total[`${status}Minor`], total.currency),
          }))}
        />
      ))}
    </ListSection>
  );
};

const renderRow = ({ item }) =>
  item.payload ? <QueuedClaimRow item={item} /> : <ClaimRow claim={item} />;

export const ClaimList = ({ query, outboxItems, filter, onFilterChange }) => {
  const { t } = useTranslation('expenses');
  const queuedItems = omitDeliveredItems(outboxItems, query.items);
  const monthSections = groupClaimsByMonth(omitReplacedClaims(query.items, queuedItems)).map(
    ({ month, claims }) => ({ key: month, title: formatMonth(month), data: claims }),
  );
  return (
    <GroupedList
      header={
        <>
          {query.firstPage && <ClaimTotals totals={query.firstPage.totals} />}
          <FilterChips
            label={t('list.filter')}
            options={FILTERS.map(value => ({ value, label: t(`status.${value}`) }))}
            value={filter}
            onChange={onFilterChange}
          />
        </>
      }
      sections={[{ key: 'queued', title: t('list.queued'), data: queuedItems }, ...monthSections]}
      renderItem={renderRow}
      empty={
        <StateMessage
          icon="filter-outline"
          title={t('list.noMatchTitle', { status: t(`status.${filter}`) })}
          action={{
            variant: 'secondary',
            label: t('list.showAll'),
            onPress: () => onFilterChange('all'),
          }}
        />
      }
      paging={query}
      onRefresh={query.refetch}
    />
  );
};
