// The line above Send request: the days counted and left, or why the request is refused.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { i18n, translateError } from '../../i18n';
import { containsDate } from '../../rules/leavePreview';
import { spacing } from '../../theme';
import { AppIcon, AppText, useAnnouncement } from '../ui';
import { formatLeaveYear } from './leaveText';

const RefusalLine = ({ message, detail }) => {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.refusal}>
      <AppIcon name="alert-circle-outline" size={20} color="danger" />
      <View style={styles.refusalTexts}>
        <AppText variant="bodyStrong" color="danger">
          {message}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
};

// The usual messages address the employee, so those about someone else's leave name them instead.
const describeRefusal = (error, name) =>
  name
    ? i18n.t(`allowances:record.refusals.${error.code}`, {
        name,
        defaultValue: translateError(error),
      })
    : translateError(error);

/**
 * `preview` is the result of previewLeaveRequest, or null while no date is selected. `ownerName` is
 * set when the leave is not the user's own.
 */
export const LeavePreviewLine = memo(({ preview, submitError, today, ownerName }) => {
  const { t } = useTranslation('leave', { keyPrefix: 'form' });
  if (!preview) {
    return (
      <AppText color="textSecondary" align="center" style={styles.prompt}>
        {t('prompt')}
      </AppText>
    );
  }

  const { errorCode, boundaryDate, days, balance, remainingDays } = preview;
  if (errorCode) {
    const shortfall = {
      days: i18n.t('units.days', { count: days }),
      available: balance?.remainingDays,
      name: ownerName,
    };
    return (
      <RefusalLine
        message={describeRefusal(
          { code: errorCode, params: boundaryDate && { boundaryDate } },
          ownerName,
        )}
        detail={
          balance &&
          i18n.t(ownerName ? 'allowances:record.shortfall' : 'leave:form.shortfall', shortfall)
        }
      />
    );
  }
  if (submitError) {
    return <RefusalLine message={describeRefusal(submitError, ownerName)} />;
  }

  const isCurrentYear = containsDate(
    { startDate: balance.yearStart, endDate: balance.yearEnd },
    today,
  );
  return (
    <View accessible aria-live="polite" style={styles.preview}>
      <AppText variant="title">{t('workingDays', { count: days })}</AppText>
      <AppText color="textSecondary">
        <AppText variant="bodyStrong" color="primaryText">
          {t('daysLeft', { count: remainingDays })}
        </AppText>{' '}
        {isCurrentYear ? t('afterThis') : t('inYear', { year: formatLeaveYear(balance.yearStart) })}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  prompt: { paddingVertical: 1 },
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  refusal: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
  },
  refusalTexts: { flex: 1 },
});
