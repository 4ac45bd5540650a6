// The rows that rename a calendar, make it the default and delete it.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteCalendar, useSetDefaultCalendar } from '../../hooks/useHolidayCalendars';
import { translateError } from '../../i18n';
import { ConfirmSheet, displayToast, ListItem, ListSection } from '../ui';

export const CalendarActions = ({ calendar: { id, name, isDefault, employeeCount } }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'calendars' });
  const navigation = useNavigation();
  const mutations = { makeDefault: useSetDefaultCalendar(), delete: useDeleteCalendar() };
  const [openAction, setOpenAction] = useState(null);
  const mutation = mutations[openAction];
  const isInUse = isDefault || employeeCount > 0;

  const closeSheet = () => {
    setOpenAction(null);
    mutation.reset();
  };

  const handleSuccess = () => {
    closeSheet();
    displayToast(t(`${openAction}.done`, { name }));
    if (openAction === 'delete') {
      navigation.goBack();
    }
  };

  return (
    <>
      <ListSection title={t('manage')} dividerInset="icon" footnote={isInUse && t('inUse')}>
        <ListItem
          icon="pencil-outline"
          title={t('rename')}
          onPress={() => navigation.navigate('RenameHolidayCalendar', { id, name })}
        />
        {!isDefault && (
          <ListItem
            icon="star-outline"
            title={t('makeDefault.action')}
            onPress={() => setOpenAction('makeDefault')}
          />
        )}
        {!isInUse && (
          <ListItem
            icon="trash-can-outline"
            title={t('delete.action')}
            titleColor="danger"
            hasChevron={false}
            onPress={() => setOpenAction('delete')}
          />
        )}
      </ListSection>
      {openAction && (
        <ConfirmSheet
          visible
          isDestructive={openAction === 'delete'}
          title={t(`${openAction}.title`, { name })}
          message={t(`${openAction}.message`)}
          confirmLabel={t(`${openAction}.confirm`)}
          loading={mutation.isPending}
          error={mutation.error && translateError(mutation.error)}
          onConfirm={() => mutation.mutate(id, { onSuccess: handleSuccess })}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
};
