// The strip under a screen's header that says when its content may be out of date.
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../context/deviceState';
import { useHome } from '../../hooks/useHome';
import { formatTimestamp } from '../../i18n';
import { InlineMessage, OfflineBanner } from '../ui';

const formatUpdatedTime = timestamp =>
  timestamp ? formatTimestamp(timestamp, isToday(timestamp) ? 'time' : 'timeOnDate') : undefined;

/** A screen without a query of its own has no `updatedAt`, and shows Home's. */
export const ConnectionBanner = ({ updatedAt, hasRefreshFailed, refetch }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const homeQuery = useHome();

  if (!isOnline) {
    return <OfflineBanner updatedTime={formatUpdatedTime(updatedAt ?? homeQuery.dataUpdatedAt)} />;
  }
  if (hasRefreshFailed) {
    return (
      <InlineMessage
        tone="warning"
        icon="cloud-alert-outline"
        message={t('states.refreshFailed')}
        action={{ label: t('actions.retry'), onPress: () => refetch() }}
        style={styles.strip}
      />
    );
  }
  return null;
};

const styles = StyleSheet.create({
  strip: { borderRadius: 0 },
});
