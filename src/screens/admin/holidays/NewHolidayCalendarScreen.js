// Adds a public holiday calendar, and then shows its dates.
import { useTranslation } from 'react-i18next';

import { NewCalendarForm } from '../../../components/allowance/NewCalendarForm';
import { QueryContent } from '../../../components/common';
import { ListSkeleton, PageLayout } from '../../../components/ui';
import { useHolidayRegions } from '../../../hooks/useHolidayCalendars';

export const NewHolidayCalendarScreen = ({ navigation }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'calendars' });
  const query = useHolidayRegions();

  return (
    <PageLayout title={t('new')} leading="close" scroll={false}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCounts={[2]} />}
        errorTitle={t('errorTitle')}
      >
        {({ items }) => (
          <NewCalendarForm
            countries={items}
            onCreated={id => navigation.replace('HolidayCalendar', { id })}
          />
        )}
      </QueryContent>
    </PageLayout>
  );
};
