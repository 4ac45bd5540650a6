// What HR keeps about an employee, with links to the screens that change it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/useHome';
import { formatDate, formatDayCount } from '../../i18n';
import { ListSection, TextLink, ValueRow } from '../ui';
import { formatWorkingDays } from './weekdays';

export const EmployeeOverview = ({ detail }) => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { modules } = useHome().data;
  const { employee, locale, workingDays, holidayCalendar, balance } = detail;
  const { id, manager, reportCount } = employee;

  const renderRow = (field, value, onPress) =>
    value ? <ValueRow label={t(`fields.${field}`)} value={value} onPress={onPress} /> : null;

  const changeScheduleLink = employee.status !== 'left' && (
    <TextLink
      label={t('detail.change')}
      aria-label={t('schedule.title')}
      onPress={() => navigation.navigate('EmployeeSchedule', { id })}
    />
  );

  return (
    <>
      <ListSection title={t('sections.job')}>
        {renderRow('role', t(`common:roles.${employee.role}`))}
        {renderRow(
          'manager',
          manager?.fullName ?? t('noManager'),
          manager && (() => navigation.push('Employee', { id: manager.id })),
        )}
        {renderRow('reports', reportCount)}
        {renderRow('startDate', formatDate(employee.startDate, 'dayMonthYear'))}
        {renderRow('employeeNumber', employee.employeeNumber)}
        {modules.includes('onboarding') && (
          <ValueRow
            label={t('onboarding:title')}
            value={t('onboarding:joiners.open')}
            onPress={() => navigation.navigate('OnboardingJoiner', { id })}
          />
        )}
      </ListSection>
      <ListSection title={t('sections.schedule')} trailing={changeScheduleLink}>
        {renderRow('workingDays', formatWorkingDays(workingDays))}
        {renderRow('holidayCalendar', holidayCalendar.name)}
        {modules.includes('leave') &&
          renderRow('remaining', formatDayCount(balance.remainingDays), () =>
            navigation.navigate('EmployeeAllowance', { id }),
          )}
      </ListSection>
      <ListSection title={t('sections.account')}>
        {renderRow('email', employee.email)}
        {renderRow('locale', t(`profile:language.names.${locale}`))}
      </ListSection>
    </>
  );
};
