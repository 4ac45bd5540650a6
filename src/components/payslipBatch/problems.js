// How each problem of the review looks. `verb` names its link, `verbs.<verb>` in payslipBatch.json.
import { formatAmount, i18n, translateError } from '../../i18n';

const defineProblem = (icon, verb, options) => ({ icon, verb, ...options });
const UNMATCHED = defineProblem('account-question-outline', 'match');
const DUPLICATE = defineProblem('content-copy', 'review');
const BAD_FIGURES = defineProblem('calculator-variant-outline', 'fix');
const REFUSED = defineProblem('file-alert-outline', 'fix', { needsUpload: true });
const UNVERIFIED = defineProblem('file-eye-outline', 'check', { isConfirmable: true });

export const PROBLEMS = {
  refused_file: REFUSED,
  several_employees: REFUSED,
  wrong_employee: defineProblem('account-switch-outline', 'match'),
  unmatched_file: UNMATCHED,
  ambiguous_file: UNMATCHED,
  unmatched_row: UNMATCHED,
  ambiguous_row: UNMATCHED,
  duplicate_row: DUPLICATE,
  duplicate_file: DUPLICATE,
  already_published: DUPLICATE,
  invalid_row: BAD_FIGURES,
  sum_mismatch: BAD_FIGURES,
  missing_figures: defineProblem('table-question', 'add', { needsFigures: true }),
  missing_person: defineProblem('account-off-outline', 'review', { needsFigures: true }),
  missing_file: defineProblem('file-question-outline', 'add', { needsUpload: true }),
  no_text: UNVERIFIED,
  other_employee: UNVERIFIED,
  name_not_found: UNVERIFIED,
  net_not_found: UNVERIFIED,
};

const translate = (key, values) => i18n.t(`payslipBatch:${key}`, values);

export const getRowTitle = ({ rowNumber }) =>
  rowNumber > 0 ? translate('item.row', { rowNumber }) : translate('item.typed');

export const getItemTitle = ({ employee, file, row }) =>
  employee?.fullName ?? file?.name ?? (row.label || getRowTitle(row));

/** Returns the problem's short `title` and its `hint`, which says how to resolve it. */
export const describeProblem = ({ problem, employee, file, row, suggestions }) => {
  const values = {
    name: employee?.fullName,
    otherName: suggestions.map(({ fullName }) => fullName).join(', '),
    net: row?.netMinor !== undefined && formatAmount(row.netMinor, row.currency),
  };
  const title = translate(`problems.${problem}.title`, values);
  if (file?.errorCode) {
    return { title, hint: translateError({ code: file.errorCode }) };
  }
  if (problem === 'invalid_row') {
    const { code, ...cell } = row.cellError;
    return { title, hint: translate(`cellErrors.${code}`, { ...cell, rowNumber: row.rowNumber }) };
  }
  if (problem === 'sum_mismatch') {
    const difference = formatAmount(row.grossMinor - row.deductionsMinor, row.currency);
    return { title, hint: translate('problems.sum_mismatch.hint', { ...values, difference }) };
  }
  return { title, hint: translate(`problems.${problem}.hint`, values) };
};
