// A document in a list. Without `status`, its subtitle is its date.
import { useTranslation } from 'react-i18next';

import { formatTimestamp } from '../../i18n';
import { IconTile, ListItem } from '../ui';

export const DocumentRow = ({ document, status, onPress }) => {
  const { t } = useTranslation('documents');
  return (
    <ListItem
      title={document.title}
      subtitle={
        status || t('updated', { date: formatTimestamp(document.publishedAt, 'dayMonthShortYear') })
      }
      leading={
        <IconTile
          icon={document.requiresAcknowledgement ? 'file-check-outline' : 'file-document-outline'}
        />
      }
      onPress={onPress}
    />
  );
};
