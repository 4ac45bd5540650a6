// Tells Home's reader about each queued item that the server refused.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOutboxItems } from '../../hooks/useOutbox';
import { translateError } from '../../i18n';
import { outboxKinds } from '../../outbox/kinds';
import { InlineMessage } from '../ui';
import { EditedItemNotice } from './EditedItemNotice';

export const RefusedItemNotices = ({ modules }) => {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const refusedItems = useOutboxItems().filter(item => item.error);

  return refusedItems.map(item => {
    const { module, editRoute } = outboxKinds[item.kind];
    // The form of a module that is off cannot be opened, so its item is discarded from here.
    if (!modules.includes(module)) {
      return <EditedItemNotice key={item.id} item={item} onDiscarded={() => {}} />;
    }
    return (
      <InlineMessage
        key={item.id}
        tone="danger"
        title={t(`refused.${item.kind}`)}
        message={translateError(item.error)}
        action={{
          label: t('review'),
          hasChevron: true,
          onPress: () => navigation.navigate(editRoute, { outboxId: item.id }),
        }}
      />
    );
  });
};
