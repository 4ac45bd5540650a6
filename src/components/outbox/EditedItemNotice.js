// Tops the form of an unsent item: why it is still on the phone, and the way to discard it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../../i18n';
import { InlineMessage } from '../ui';
import { DiscardItemSheet } from './DiscardItemSheet';

export const EditedItemNotice = ({ item, onDiscarded }) => {
  const { t } = useTranslation('outbox');
  const [isConfirming, setIsConfirming] = useState(false);
  const content = item.error
    ? { tone: 'danger', title: t('refusedTitle'), message: translateError(item.error) }
    : { tone: 'info', icon: 'clock-outline', message: t('waitingMessage') };

  const handleDiscarded = () => {
    setIsConfirming(false);
    onDiscarded();
  };

  return (
    <>
      <InlineMessage
        {...content}
        action={{ label: t('discard.action'), onPress: () => setIsConfirming(true) }}
      />
      <DiscardItemSheet
        item={item}
        visible={isConfirming}
        onDiscarded={handleDiscarded}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
};
