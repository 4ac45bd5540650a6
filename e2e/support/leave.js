// Steps and data that the leave and approval tests share.
import { addMonths, getMonth } from '../../src/rules/dates';
import { getButton } from './actions';
import { buildTeam, createTeam, getDate } from './company';

const PREVIOUS_MONTH_PATTERN = /^(Previous month|Vorheriger Monat)$/;
const NEXT_MONTH_PATTERN = /^(Next month|Nächster Monat)$/;

/** Creates Maya's team, in which she has 20 days. */
export const createLeaveTeam = (mayaOverrides, seed) =>
  createTeam({ employees: buildTeam({ entitledDays: 20, ...mayaOverrides }), ...seed });

/** Taps `dates` on a calendar that shows the current month. */
export const selectDates = async (page, dates) => {
  let month = getMonth(getDate(0));
  for (const date of dates) {
    for (; month < getMonth(date); month = addMonths(month, 1)) {
      await getButton(page, NEXT_MONTH_PATTERN).click();
    }
    for (; month > getMonth(date); month = addMonths(month, -1)) {
      await getButton(page, PREVIOUS_MONTH_PATTERN).click();
    }
    await page.getByTestId(`day-${date}`).click();
  }
};

export const getBalance = page => page.getByLabel(/days? left$/);

/** Waits for the form to close, because its days and suggestions have names like the list's rows. */
export const sendLeaveRequest = async page => {
  await getButton(page, 'Send request').click();
  await getButton(page, 'Send request').waitFor({ state: 'hidden' });
};
