// One employee's record, for HR admins.
import { useTranslation } from 'react-i18next';

import { displayErrorToast, QueryContent } from '../../../components/common';
import { EmployeeContactSection } from '../../../components/directory/EmployeeContactSection';
import { EmployeeActions } from '../../../components/people/EmployeeActions';
import { EmployeeOverview } from '../../../components/people/EmployeeOverview';
import { IdentityCard } from '../../../components/profile/IdentityCard';
import {
  AppButton,
  InlineMessage,
  PageLayout,
  PageScrollView,
  displayToast,
} from '../../../components/ui';
import { useEmployeeContact } from '../../../hooks/useDirectory';
import { useEmployee, useResendInvite } from '../../../hooks/useEmployees';
import { formatDate } from '../../../i18n';

const StatusMessage = ({ detail: { employee, endDate, hasOpenInvite } }) => {
  const { t } = useTranslation('people');
  if (employee.status === 'invited') {
    return hasOpenInvite ? (
      <InlineMessage
        icon="email-fast-outline"
        message={t('detail.inviteOpen', { email: employee.email })}
      />
    ) : (
      <InlineMessage tone="warning" message={t('detail.noInvite')} />
    );
  }
  return employee.status === 'left' && endDate ? (
    <InlineMessage
      icon="lock-outline"
      message={t('detail.left', { date: formatDate(endDate, 'dayMonthYear') })}
    />
  ) : null;
};

const SendInviteButton = ({ employee, hasOpenInvite }) => {
  const { t } = useTranslation('people');
  const resendInvite = useResendInvite(employee.id);
  const sendInvite = () =>
    resendInvite.mutate(undefined, {
      onSuccess: () => displayToast(t('invite.sent', { email: employee.email })),
      onError: displayErrorToast,
    });
  return (
    <AppButton
      icon="email-fast-outline"
      label={t(hasOpenInvite ? 'invite.resend' : 'invite.send')}
      loading={resendInvite.isPending}
      onPress={sendInvite}
    />
  );
};

export const EmployeeScreen = ({ navigation, route }) => {
  const { t } = useTranslation('people');
  const { id } = route.params;
  const query = useEmployee(id);
  const contactQuery = useEmployeeContact(id);
  const status = query.data?.employee.status;
  const editAction = {
    icon: 'pencil-outline',
    label: t('edit.title'),
    onPress: () => navigation.navigate('EditEmployee', { id }),
  };

  return (
    <PageLayout
      title={t('detail.title')}
      action={status && status !== 'left' && editAction}
      footer={status === 'invited' && <SendInviteButton {...query.data} />}
      scroll={false}
    >
      <QueryContent query={query}>
        {detail => (
          <PageScrollView onRefresh={query.refetch}>
            <IdentityCard employee={detail.employee} photoUrl={contactQuery.data?.photoUrl} />
            <StatusMessage detail={detail} />
            <EmployeeOverview detail={detail} />
            {status !== 'invited' && <EmployeeContactSection query={contactQuery} />}
            <EmployeeActions employee={detail.employee} hasOpenInvite={detail.hasOpenInvite} />
          </PageScrollView>
        )}
      </QueryContent>
    </PageLayout>
  );
};
