// The holiday figures of Home's summary card.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDate, formatNumber, formatRelativeDay } from '../../i18n';
import { AppText } from '../ui';
import { SummaryCell } from './SummaryCell';

export const DaysLeftCell = ({ home }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { remainingDays, totalDays } = home.summary.leave;
  return (
    <SummaryCell
      label={t('summary.daysLeft')}
      value={formatNumber(remainingDays)}
      caption={t('summary.ofTotal', { count: totalDays })}
      onPress={() => navigation.navigate('Leave')}
    />
  );
};

export const NextHolidayCell = ({ home }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { nextStartDate } = home.summary.leave;
  return (
    <SummaryCell
      label={t('summary.nextHoliday')}
      value={nextStartDate ? formatDate(nextStartDate) : t('summary.noHoliday')}
      caption={
        nextStartDate ? (
          formatRelativeDay(nextStartDate, home.today)
        ) : (
          <AppText variant="caption" weight="600" color="primaryText">
            {t('summary.bookHoliday')}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('Leave')}
    />
  );
};
