// The actions that change an employee's access, by status.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteEmployee, useReinstateEmployee, useRevokeInvite } from '../../hooks/useEmployees';
import { ListItem, ListSection } from '../ui';
import { ConfirmedActionRow } from './ConfirmedActionRow';

export const EmployeeActions = ({ employee: { id, fullName, status }, hasOpenInvite }) => {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const revokeInvite = useRevokeInvite(id);
  const deleteEmployee = useDeleteEmployee(id);
  const reinstateEmployee = useReinstateEmployee(id);

  return (
    <ListSection dividerInset="icon">
      {status === 'invited' && hasOpenInvite && (
        <ConfirmedActionRow
          textKey="revoke"
          name={fullName}
          icon="email-off-outline"
          mutation={revokeInvite}
        />
      )}
      {status === 'left' ? (
        <ConfirmedActionRow
          textKey="reinstate"
          name={fullName}
          icon="account-reactivate-outline"
          mutation={reinstateEmployee}
        />
      ) : (
        <ListItem
          title={t('departure.title')}
          titleColor="danger"
          icon="account-arrow-right-outline"
          hasChevron={false}
          onPress={() => navigation.navigate('EmployeeDeparture', { id })}
        />
      )}
      {status === 'invited' && (
        <ConfirmedActionRow
          textKey="delete"
          name={fullName}
          icon="trash-can-outline"
          mutation={deleteEmployee}
          isDestructive
          onDone={navigation.goBack}
        />
      )}
    </ListSection>
  );
};
