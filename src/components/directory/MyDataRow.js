// The profile's row that explains and downloads the employee's data.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportMyData } from '../../hooks/useDirectory';
import { translateError } from '../../i18n';
import { ConfirmSheet, InlineMessage, ListItem } from '../ui';

export const MyDataRow = () => {
  const { t } = useTranslation('directory');
  const [isOpen, setIsOpen] = useState(false);
  const { mutate, reset, isPending, error } = useExportMyData();

  const closeSheet = () => {
    setIsOpen(false);
    reset();
  };

  return (
    <>
      <ListItem
        icon="tray-arrow-down"
        title={t('myData.title')}
        subtitle={t('myData.hint')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        visible={isOpen}
        title={t('myData.sheetTitle')}
        message={t('myData.message')}
        confirmLabel={t('myData.download')}
        loading={isPending}
        error={error && translateError(error)}
        onConfirm={() => mutate(undefined, { onSuccess: closeSheet })}
        onDismiss={closeSheet}
      >
        <InlineMessage tone="neutral" icon="shield-lock-outline" message={t('myData.excluded')} />
      </ConfirmSheet>
    </>
  );
};
