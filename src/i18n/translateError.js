// Turns an error code from the server or from a form schema into a sentence for the user.
import { isValidDate } from '../rules/dates';
import { formatDate, formatDuration } from './formatters';
import { i18n } from './i18n';

const formatParam = value => (isValidDate(value) ? formatDate(value, 'dayMonthYear') : value);

/**
 * Looks up `errors.<code>` in every namespace; an unknown code gets a general message.
 * `params` fill the placeholders, and a `YYYY-MM-DD` value is formatted as a date.
 * @param {{code?: string, params?: object, retryAfterSeconds?: number}} error
 */
export const translateError = ({ code, params = {}, retryAfterSeconds }) => {
  const values = Object.entries(params).map(([name, value]) => [name, formatParam(value)]);
  return i18n.t([`errors.${code}`, 'errors.unknown'], {
    ns: i18n.options.ns,
    // Selects `errors.<code>_retry`, where that key exists.
    context: retryAfterSeconds ? 'retry' : undefined,
    replace: {
      ...Object.fromEntries(values),
      duration: retryAfterSeconds && formatDuration(retryAfterSeconds),
    },
  });
};
