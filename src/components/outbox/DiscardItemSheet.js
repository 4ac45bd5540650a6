// Asks before an unsent item is deleted from the phone.
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '../../hooks/useOutbox';
import { translateError } from '../../i18n';
import { ConfirmSheet } from '../ui';

export const DiscardItemSheet = ({ item, visible, onDiscarded, onDismiss }) => {
  const { t } = useTranslation('outbox', { keyPrefix: 'discard' });
  const { discardItem } = useOutbox();
  const discard = useMutation({ mutationFn: () => discardItem(item.id), onSuccess: onDiscarded });
  return (
    <ConfirmSheet
      visible={visible}
      isDestructive
      title={t('title')}
      message={t(item.attempts > 0 ? 'attemptedMessage' : 'message')}
      confirmLabel={t('action')}
      error={discard.error && translateError(discard.error)}
      onConfirm={() => discard.mutate()}
      onDismiss={onDismiss}
    />
  );
};
