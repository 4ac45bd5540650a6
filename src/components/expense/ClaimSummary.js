// A claim's amount, description, receipt and facts, for its owner and for its approver.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReceiptLink } from '../../hooks/useExpenses';
import { formatDate } from '../../i18n';
import { spacing } from '../../theme';
import { PhotoThumbnail, PhotoViewer } from '../photo';
import { AppText, IconTile, ListItem, ListSection, ValueRow, useIsNarrow } from '../ui';
import { ClaimStatusLabel } from './ClaimStatusLabel';
import { formatCategory, formatClaimAmount, formatClaimTitle, getCategoryIcon } from './claimText';

/** `header` replaces the first row, which shows the category and the status. */
export const ClaimSummary = ({ claim, header }) => {
  const { t } = useTranslation('expenses');
  const link = useReceiptLink(claim.id, claim.receiptId);
  const amountVariant = useIsNarrow() ? 'display' : 'displayLarge';
  const [isReceiptOpen, setIsReceiptOpen] = useState(false);
  const receipt = { uri: link.data?.url, name: t('receipt.name') };

  const openReceipt = () => {
    if (link.isError) {
      link.refetch();
    }
    setIsReceiptOpen(true);
  };

  return (
    <>
      <ListSection dividerInset="none">
        {header ?? (
          <ListItem
            leading={<IconTile icon={getCategoryIcon(claim)} />}
            title={formatCategory(claim.category)}
            trailing={<ClaimStatusLabel status={claim.status} />}
          />
        )}
        <View style={styles.headline}>
          <View style={styles.texts}>
            <AppText variant={amountVariant} numberOfLines={1} adjustsFontSizeToFit>
              {formatClaimAmount(claim)}
            </AppText>
            <AppText selectable color="textSecondary">
              {formatClaimTitle(claim)}
            </AppText>
          </View>
          {claim.receiptId && <PhotoThumbnail {...receipt} width={64} onPress={openReceipt} />}
        </View>
      </ListSection>
      <ListSection>
        {header && <ValueRow label={t('form.category')} value={formatCategory(claim.category)} />}
        <ValueRow
          label={t('form.date')}
          value={formatDate(claim.date, 'weekdayShortDayMonthShortYear')}
        />
        <ValueRow
          label={t('receipt.title')}
          value={t(claim.receiptId ? 'receipt.view' : 'receipt.none')}
          onPress={claim.receiptId && openReceipt}
        />
      </ListSection>
      {isReceiptOpen && (
        <PhotoViewer
          {...receipt}
          hasFailed={link.isError}
          onClose={() => setIsReceiptOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
