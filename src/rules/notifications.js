// The age groups of the inbox.
import { countDaysBetween, fromLocalDate } from './dates';

const AGE_GROUPS = ['today', 'yesterday', 'earlier'];

/** Returns a `{ key, data }` section for each age group with items, by the device's calendar. */
export const groupNotifications = (notifications, now) => {
  const getAgeGroup = ({ createdAt }) => {
    const dayCount = countDaysBetween(fromLocalDate(new Date(createdAt)), fromLocalDate(now));
    // The count is negative if the device's clock is behind.
    return AGE_GROUPS[Math.max(dayCount, 0)] ?? 'earlier';
  };
  return AGE_GROUPS.map(key => ({
    key,
    data: notifications.filter(notification => getAgeGroup(notification) === key),
  })).filter(({ data }) => data.length > 0);
};
