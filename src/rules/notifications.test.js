import { groupNotifications } from './notifications';

it.each([
  ['today', new Date(2027, 0, 12, 0, 5)],
  ['today', new Date(2027, 0, 11, 0, 0)],
  ['yesterday', new Date(2027, 0, 10, 23, 59)],
  ['earlier', new Date(2027, 0, 9, 23, 59)],
  ['earlier', new Date(2026, 11, 1)],
])('groups under %s a notification of %s', (key, createdAt) => {
  const notification = { createdAt: createdAt.toISOString() };

  const actual = groupNotifications([notification], new Date(2027, 0, 11, 9));

  expect(actual).toEqual([{ key, data: [notification] }]);
});
