// "Sent today" or "Sent 7 Jan", by the company's calendar.
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/useHome';
import { formatDate } from '../../i18n';
import { getDateInTimeZone } from '../../rules/dates';

export const useSentLabel = (createdAt, today) => {
  const { t } = useTranslation('approvals');
  const sentDate = getDateInTimeZone(new Date(createdAt), useHome().data.company.timeZone);
  return sentDate === today ? t('sentToday') : t('sent', { date: formatDate(sentDate) });
};
