// The types of onboarding tasks and form fields, and when a task is urgent.
import { countDaysBetween } from './dates';

export const TASK_TYPES = ['read', 'upload', 'form', 'acknowledge'];
export const FIELD_TYPES = ['text', 'date', 'choice', 'yes_no'];

const DUE_SOON_DAYS = 3;

/** Returns done, overdue, dueToday, dueSoon or due. */
export const getTaskStatus = ({ completedAt, dueDate }, today) => {
  if (completedAt) {
    return 'done';
  }
  const remainingDays = countDaysBetween(today, dueDate);
  if (remainingDays <= 0) {
    return remainingDays === 0 ? 'dueToday' : 'overdue';
  }
  return remainingDays <= DUE_SOON_DAYS ? 'dueSoon' : 'due';
};

/** Returns the open tasks in their given order, and the completed ones, latest first. */
export const splitTasks = tasks => ({
  openTasks: tasks.filter(task => !task.completedAt),
  doneTasks: tasks
    .filter(task => task.completedAt)
    .sort((first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt)),
});
