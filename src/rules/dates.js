// Calendar arithmetic on `YYYY-MM-DD` strings. Results do not depend on the device's time zone.
// The strings sort chronologically, so compare them with `<` and `===`.

const MILLISECONDS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

const parseUtcDate = date => new Date(`${date}T00:00:00Z`);
const formatUtcDate = utcDate => utcDate.toISOString().slice(0, 10);

/** Returns whether `text` is an existing date between MIN_DATE and MAX_DATE. */
export const isValidDate = text => {
  const utcDate = parseUtcDate(text);
  if (Number.isNaN(utcDate.getTime())) {
    return false;
  }
  return formatUtcDate(utcDate) === text && text >= MIN_DATE && text <= MAX_DATE;
};

export const addDays = (date, dayCount) =>
  formatUtcDate(new Date(parseUtcDate(date).getTime() + dayCount * MILLISECONDS_PER_DAY));

/** Returns `endDate` minus `startDate` in days: 0 for one date, negative if `endDate` is earlier. */
export const countDaysBetween = (startDate, endDate) =>
  (parseUtcDate(endDate) - parseUtcDate(startDate)) / MILLISECONDS_PER_DAY;

/** Returns every date from `startDate` to `endDate`, both included. */
export const listDates = (startDate, endDate) =>
  Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );

/** Returns 0 for Sunday to 6 for Saturday, as in `workingDays`. */
export const getWeekday = date => parseUtcDate(date).getUTCDay();

/** Returns the Monday on or before `date`. */
export const getWeekStart = date =>
  addDays(date, -((getWeekday(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK));

/** Returns the `YYYY-MM` month of `date`. */
export const getMonth = date => date.slice(0, 7);

export const getMonthStart = month => `${month}-01`;

/** Adds `monthCount` to a `YYYY-MM` month. */
export const addMonths = (month, monthCount) => {
  const utcDate = parseUtcDate(getMonthStart(month));
  utcDate.setUTCMonth(utcDate.getUTCMonth() + monthCount);
  return getMonth(formatUtcDate(utcDate));
};

export const getMonthEnd = month => addDays(getMonthStart(addMonths(month, 1)), -1);

/** Converts `date` to a Date at local noon, which no daylight saving change moves to another day. */
export const toLocalDate = date => {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

/** Returns the date that the device's calendar shows for the Date `localDate`. */
export const fromLocalDate = localDate =>
  formatUtcDate(
    new Date(Date.UTC(localDate.getFullYear(), localDate.getMonth(), localDate.getDate())),
  );

/** Returns the date in the IANA zone `timeZone` at the Date `instant`. */
export const getDateInTimeZone = (instant, timeZone) => {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' };
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(instant).split('/');
  return `${year}-${month}-${day}`;
};
