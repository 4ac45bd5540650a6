// Text that several survey screens share. `t` translates the `surveys` namespace.
import { formatDate } from '../../i18n';

export const SURVEY_ICON = 'comment-question-outline';
export const STATUS_TONES = { open: 'success', scheduled: 'info' };

/** "Opens Mon 18 Jan", "Closes Fri 22 Jan" or "Closed 22 Jan 2027"; a draft has no dates yet. */
export const formatSchedule = ({ status, opensOn, closesOn }, t) => {
  const formatName = status === 'closed' ? 'dayMonthShortYear' : 'weekdayShortDayMonthShort';
  const date = formatDate(status === 'scheduled' ? opensOn : closesOn, formatName);
  return status === 'draft' ? undefined : t(`schedule.${status}`, { date });
};

export const formatAnonymity = ({ anonymous }, t) => t(anonymous ? 'anonymous' : 'named');

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** Returns the editor's initial content for a copy of `survey`, which gets new dates. */
export const buildCopy = ({ title, anonymous, questions }, t) => ({
  title: t('editor.copyTitle', { title }),
  anonymous,
  questions,
});
