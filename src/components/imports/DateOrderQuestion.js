// Asks how to read a file's dates, by showing what one of them would mean.
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n';
import { RadioRows } from '../ui';

/** `question` is a DateQuestion, and `value` a DateOrder. */
export const DateOrderQuestion = ({ question, ...radioProps }) => {
  const { t } = useTranslation('imports', { keyPrefix: 'dateOrder' });
  return (
    <RadioRows
      label={t('question', { example: question.example })}
      hint={t('hint')}
      options={question.readings.map(({ order, date }) => ({
        value: order,
        label: formatDate(date, 'dayMonthYear'),
        hint: t(order),
      }))}
      {...radioProps}
    />
  );
};
