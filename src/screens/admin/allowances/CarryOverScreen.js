// Previews and runs the carry-over from the previous leave year into the current one.
import { useTranslation } from 'react-i18next';

import { DaysChangeRow } from '../../../components/allowance/DaysChangeRow';
import { OverdrawnWarning } from '../../../components/allowance/OverdrawnWarning';
import { QueryContent } from '../../../components/common';
import { formatLeaveYear } from '../../../components/leave/leaveText';
import {
  AppButton,
  Card,
  displayToast,
  GroupedList,
  IconTile,
  InlineMessage,
  ListItem,
  ListSkeleton,
  PageFooter,
  PageLayout,
  StateMessage,
} from '../../../components/ui';
import {
  useCarryOver,
  useCarryOverPreview,
  useLeaveYearStarts,
} from '../../../hooks/useAllowances';
import { formatDayCount, translateError } from '../../../i18n';

const getEmployeeId = change => change.employee.id;

export const CarryOverScreen = ({ navigation }) => {
  const { t } = useTranslation('allowances');
  const [from, to] = useLeaveYearStarts().map(formatLeaveYear);
  const query = useCarryOverPreview();
  const carryOver = useCarryOver();

  const handleSuccess = ({ employeeCount }) => {
    displayToast(t('carryOver.done', { count: employeeCount }));
    navigation.goBack();
  };

  const renderEmpty = () =>
    query.data?.limitDays === 0 ? (
      <StateMessage
        icon="calendar-arrow-right"
        title={t('carryOver.offTitle')}
        message={t('carryOver.offHint')}
        action={{
          label: t('carryOver.openSettings'),
          onPress: () => navigation.popTo('Admin', { tab: 'settings' }),
        }}
      />
    ) : (
      <StateMessage
        icon="check"
        tone="success"
        title={t('carryOver.emptyTitle')}
        message={t('carryOver.emptyHint', { from, to })}
      />
    );

  const renderPreview = ({ items, employeeCount, overdrawnCount, limitDays }) => (
    <>
      <GroupedList
        header={
          <>
            <Card isPadded={false}>
              <ListItem
                leading={<IconTile icon="calendar-arrow-right" />}
                title={t('carryOver.heading', { from, to })}
                subtitle={t('carryOver.rule', { limit: formatDayCount(limitDays) })}
              />
            </Card>
            <OverdrawnWarning count={overdrawnCount} />
          </>
        }
        sections={[
          {
            key: 'changes',
            title: t('peopleCount', { count: employeeCount }),
            trailing: t('carryOver.column'),
            footnote:
              employeeCount > items.length && t('more', { count: employeeCount - items.length }),
            data: items,
          },
        ]}
        keyExtractor={getEmployeeId}
        renderItem={({ item }) => (
          <DaysChangeRow
            change={item}
            subtitle={t('carryOver.unused', { days: Math.max(item.unusedDays, 0), from })}
          />
        )}
        onRefresh={query.refetch}
      />
      <PageFooter hint={t('carryOver.hint')}>
        {carryOver.error && (
          <InlineMessage tone="danger" message={translateError(carryOver.error)} />
        )}
        <AppButton
          label={t('carryOver.confirm', { count: employeeCount })}
          loading={carryOver.isPending}
          onPress={() => carryOver.mutate(undefined, { onSuccess: handleSuccess })}
        />
      </PageFooter>
    </>
  );

  return (
    <PageLayout title={t('tools.carryOver')} scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCounts={[1, 6]} />}
        errorTitle={t('errorTitle')}
        isEmpty={query.data?.employeeCount === 0}
        empty={renderEmpty()}
      >
        {renderPreview}
      </QueryContent>
    </PageLayout>
  );
};
