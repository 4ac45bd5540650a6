// Resolves the relative dates of dev/seed.json. server/dev/seed/date.go reads the same notation.
import { addDays, getWeekStart } from '../../src/rules/dates';

const WEEKDAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WEEKDAY_PATTERN = /^([a-z]{3})([+-]\d+)?$/;

/** Accepts days from today (-3), a weekday with a week offset ('wed+2') or 'YYYY-MM-DD'. */
export const resolveDate = (value, today) => {
  if (typeof value === 'number') {
    return addDays(today, value);
  }
  const match = WEEKDAY_PATTERN.exec(value);
  if (!match) {
    return value;
  }
  const [, weekdayName, weekOffset = 0] = match;
  return addDays(getWeekStart(today), 7 * Number(weekOffset) + WEEKDAY_NAMES.indexOf(weekdayName));
};
