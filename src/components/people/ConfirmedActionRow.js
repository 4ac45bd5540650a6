// A row that runs `mutation` after a question. `textKey` names its texts under `actions` in `namespace`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { ConfirmSheet, ListItem, displayToast } from '../ui';

export const ConfirmedActionRow = ({
  namespace = 'people',
  textKey,
  name,
  icon,
  mutation,
  isDestructive,
  onDone,
}) => {
  const { t } = useTranslation(namespace, { keyPrefix: `actions.${textKey}` });
  const [isOpen, setIsOpen] = useState(false);

  const openSheet = () => {
    mutation.reset();
    setIsOpen(true);
  };

  // Success can unmount this row, which would drop the callbacks of `mutate`.
  const runAction = () =>
    mutation.mutateAsync().then(
      () => {
        setIsOpen(false);
        displayToast(t('done'));
        onDone?.();
      },
      () => setIsOpen(true),
    );

  return (
    <>
      <ListItem
        title={t('label')}
        titleColor={isDestructive ? 'danger' : 'text'}
        icon={icon}
        hasChevron={false}
        onPress={openSheet}
      />
      <ConfirmSheet
        visible={isOpen}
        title={t('title', { name })}
        message={t('message')}
        confirmLabel={t('confirm')}
        isDestructive={isDestructive}
        loading={mutation.isPending}
        error={mutation.error && translateError(mutation.error)}
        onConfirm={runAction}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
};
