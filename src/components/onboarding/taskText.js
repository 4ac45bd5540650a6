// The icons of task types, and the texts of start and due dates.
import { formatDate } from '../../i18n';
import { getTiming } from '../../rules/onboardingForms';

export const ONBOARDING_ICON = 'clipboard-check-outline';

export const TASK_ICONS = {
  read: 'book-open-blank-variant-outline',
  upload: 'tray-arrow-up',
  form: 'form-select',
  acknowledge: 'file-check-outline',
};

/** `t` translates the `onboarding` namespace. */
export const formatOffset = (offsetDays, t) =>
  t(`offset.${getTiming(offsetDays)}`, { count: Math.abs(offsetDays) });

export const formatStartDate = (startDate, today, t) =>
  t(startDate > today ? 'joiners.starts' : 'joiners.started', {
    date: formatDate(startDate, 'dayMonthShortYear'),
  });
