// England's regular bank holidays for the in-memory API. The Go server uses rickar/cal.
import { addDays, isWeekend, nextMonday, previousMonday } from 'date-fns';
import { fromLocalDate } from '../../src/rules/dates';

// Gauss's Easter formula with the constants for 1900 to 2099.
const getEasterSunday = year => {
  const fullMoonOffset = (19 * (year % 19) + 24) % 30;
  const sundayOffset = (2 * (year % 4) + 4 * (year % 7) + 6 * fullMoonOffset + 5) % 7;
  const isWeekLate = fullMoonOffset >= 28 && sundayOffset === 6;
  return new Date(year, 2, 22 + fullMoonOffset + sundayOffset - (isWeekLate ? 7 : 0));
};

// Moving both Christmas holidays by two days keeps their substitute days apart.
const getChristmasSubstitute = date => (isWeekend(date) ? addDays(date, 2) : date);

export const listEnglandHolidays = year => {
  const newYearsDay = new Date(year, 0, 1);
  const easterSunday = getEasterSunday(year);
  return Object.entries({
    "New Year's Day": isWeekend(newYearsDay) ? nextMonday(newYearsDay) : newYearsDay,
    'Good Friday': addDays(easterSunday, -2),
    'Easter Monday': addDays(easterSunday, 1),
    'Early May': nextMonday(new Date(year, 3, 30)),
    'Spring Bank Holiday': previousMonday(new Date(year, 5, 1)),
    'Summer Bank Holiday': previousMonday(new Date(year, 8, 1)),
    'Christmas Day': getChristmasSubstitute(new Date(year, 11, 25)),
    'Boxing Day': getChristmasSubstitute(new Date(year, 11, 26)),
  }).map(([name, date]) => ({ date: fromLocalDate(date), name }));
};
