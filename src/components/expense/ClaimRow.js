// The rows of the Expenses list: a stored claim, and one that is still on the phone.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUploadProgress } from '../../hooks/useOutbox';
import { translateError } from '../../i18n';
import { spacing } from '../../theme';
import { OutboxStatusLabel } from '../outbox/OutboxStatusLabel';
import { AppText, IconTile, InlineMessage, ListItem, ProgressTrack } from '../ui';
import { ClaimStatusLabel } from './ClaimStatusLabel';
import {
  formatClaimAmount,
  formatClaimSubtitle,
  formatClaimTitle,
  getCategoryIcon,
} from './claimText';

const ClaimItem = ({ claim, status, subtitle = formatClaimSubtitle(claim), onPress, children }) => (
  <>
    <ListItem
      leading={<IconTile tone="neutral" icon={getCategoryIcon(claim)} />}
      title={formatClaimTitle(claim)}
      subtitle={subtitle}
      figure={formatClaimAmount(claim)}
      trailing={status}
      hasChevron={false}
      onPress={onPress}
    />
    {Boolean(children) && <View style={styles.below}>{children}</View>}
  </>
);

const RefusalNotice = ({ message, onEdit }) => {
  const { t } = useTranslation('expenses');
  return (
    <InlineMessage
      tone="danger"
      icon={null}
      isAnnounced={false}
      message={message}
      action={{ label: t('edit'), hasChevron: true, onPress: onEdit }}
    />
  );
};

export const ClaimRow = memo(({ claim }) => {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { id, status, decisionReason, isDuplicate } = claim;

  const renderNotice = () => {
    if (status === 'rejected') {
      return (
        <RefusalNotice
          message={t('quote', { text: decisionReason })}
          onEdit={() => navigation.navigate('ClaimForm', { claimId: id })}
        />
      );
    }
    const isUndecided = status === 'draft' || status === 'submitted';
    return (
      isDuplicate && isUndecided && <InlineMessage tone="warning" message={t('duplicate.short')} />
    );
  };

  return (
    <ClaimItem
      claim={claim}
      status={<ClaimStatusLabel status={status} />}
      onPress={() => navigation.navigate('Claim', { id })}
    >
      {renderNotice()}
    </ClaimItem>
  );
});

export const QueuedClaimRow = memo(({ item }) => {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const progress = useUploadProgress(item.id);
  const editItem = () => navigation.navigate('ClaimForm', { outboxId: item.id });

  return (
    <ClaimItem claim={item.payload} subtitle={<OutboxStatusLabel item={item} />} onPress={editItem}>
      {item.error ? (
        <RefusalNotice message={translateError(item.error)} onEdit={editItem} />
      ) : (
        progress !== undefined && (
          <>
            <ProgressTrack height={6} progress={progress} label={t('receipt.title')} />
            <AppText variant="caption" color="caption">
              {t('receipt.uploading', { percent: Math.round(progress * 100) })}
            </AppText>
          </>
        )
      )}
    </ClaimItem>
  );
});

const styles = StyleSheet.create({
  below: { gap: 6, paddingLeft: 68, paddingRight: spacing.lg, paddingBottom: spacing.md },
});
