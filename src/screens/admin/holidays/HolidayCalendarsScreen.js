// The company's public holiday calendars. There is always one, the default.
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/common';
import {
  AppButton,
  AppText,
  GroupedList,
  IconTile,
  ListItem,
  ListSkeleton,
  PageLayout,
  TagLabel,
} from '../../../components/ui';
import { useHolidayCalendars } from '../../../hooks/useHolidayCalendars';

export const HolidayCalendarsScreen = ({ navigation }) => {
  const { t } = useTranslation('allowances');
  const query = useHolidayCalendars();

  const renderCalendar = ({ item: { id, name, isDefault, employeeCount, lacksNextYear } }) => (
    <ListItem
      leading={<IconTile icon="calendar-star" tone={lacksNextYear ? 'warning' : 'brand'} />}
      title={name}
      subtitle={
        <AppText variant="secondary" color={lacksNextYear ? 'warning' : 'textSecondary'}>
          {t('peopleCount', { count: employeeCount })}
          {lacksNextYear && ` · ${t('calendars.lacksNextYear')}`}
        </AppText>
      }
      trailing={isDefault && <TagLabel tone="brand" label={t('calendars.default')} />}
      onPress={() => navigation.navigate('HolidayCalendar', { id })}
    />
  );

  const addButton = (
    <AppButton
      icon="plus"
      label={t('calendars.add')}
      onPress={() => navigation.navigate('NewHolidayCalendar')}
    />
  );

  return (
    <PageLayout title={t('tools.holidays')} scroll={false} footer={query.data && addButton}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCounts={[2]} />}
        errorTitle={t('calendars.errorTitle')}
      >
        {({ items }) => (
          <GroupedList
            sections={[
              {
                key: 'all',
                title: t('calendars.title'),
                footnote: t('calendars.footnote'),
                data: items,
              },
            ]}
            renderItem={renderCalendar}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
