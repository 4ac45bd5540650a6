// Shows the requests whose day count a change alters. It is open while `recount` is set.
import { useTranslation } from 'react-i18next';

import { formatDateRange } from '../../i18n';
import { DaysChangeSheet } from './DaysChangeSheet';

const formatPeriod = ({ startDate, endDate }) =>
  formatDateRange(startDate, endDate, 'dayMonthShort');

/** `recount` is a LeaveRecount. Other props go to ConfirmSheet. */
export const RecountSheet = ({ recount, ...sheetProps }) => {
  const { t } = useTranslation('allowances', { keyPrefix: 'recount' });
  if (!recount) {
    return null;
  }
  const count = recount.requestCount;

  return (
    <DaysChangeSheet
      preview={recount}
      totalCount={count}
      getSubtitle={formatPeriod}
      title={t('title', { count })}
      message={t(count > 0 ? 'message' : 'none')}
      confirmLabel={t('confirm')}
      {...sheetProps}
    />
  );
};
