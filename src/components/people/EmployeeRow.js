// One employee in the People list: who they are, where they sit and their status.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n';
import { getFirstName } from '../../rules/names';
import { ListItem, PersonAvatar, StatusLabel } from '../ui';

const TONES = { active: 'success', invited: 'warning', left: 'neutral' };

export const EmployeeStatusLabel = ({ status }) => {
  const { t } = useTranslation('people');
  return <StatusLabel label={t(`status.${status}`)} tone={TONES[status]} />;
};

const describePosition = ({ status, startDate, reportCount, manager }, today, t) => {
  if (status === 'left') {
    return undefined;
  }
  if (startDate > today) {
    return t('row.starts', { date: formatDate(startDate) });
  }
  if (reportCount > 0) {
    return t('row.reports', { count: reportCount });
  }
  return manager && t('row.team', { name: getFirstName(manager.fullName) });
};

export const EmployeeRow = memo(({ employee, today }) => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const facts = [t(`common:roles.${employee.role}`), describePosition(employee, today, t)];
  return (
    <ListItem
      title={employee.fullName}
      subtitle={facts.filter(Boolean)}
      leading={<PersonAvatar person={employee} />}
      trailing={<EmployeeStatusLabel status={employee.status} />}
      onPress={() => navigation.navigate('Employee', { id: employee.id })}
    />
  );
});
