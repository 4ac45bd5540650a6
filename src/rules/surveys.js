// What a survey question accepts. `answers` maps a question id to an array of values, or a string.

export const QUESTION_KINDS = ['scale', 'single', 'multiple', 'text'];
export const MIN_ANONYMOUS_RESPONSES = 5;
export const MAX_ANSWER_LENGTH = 2000;
const RATINGS = [1, 2, 3, 4, 5];

export const hasOptions = kind => kind === 'single' || kind === 'multiple';

/** Returns the ratings of a scale, the option indexes of a choice, and nothing for free text. */
export const listValues = ({ kind, options = [] }) =>
  kind === 'scale' ? RATINGS : options.map((option, index) => index);

export const isAnswered = (answer = '') =>
  (Array.isArray(answer) ? answer : answer.trim()).length > 0;

/** Returns the selection after a tap on `value`. A second tap clears an optional single choice. */
export const toggleValue = ({ kind, isOptional }, selection, value) => {
  const otherValues = selection.filter(other => other !== value);
  const isSelected = otherValues.length < selection.length;
  if (kind === 'multiple') {
    return isSelected ? otherValues : [...otherValues, value];
  }
  return isSelected && isOptional ? [] : [value];
};

/** Converts `answers` to the request's list, without the skipped questions. */
export const toAnswerList = answers =>
  Object.entries(answers)
    .filter(([, answer]) => isAnswered(answer))
    .map(([questionId, answer]) =>
      Array.isArray(answer) ? { questionId, values: answer } : { questionId, text: answer },
    );

export const canAnswerSurvey = ({ status, isCompleted }) => status === 'open' && !isCompleted;

export const calculatePercent = (count, total) =>
  total > 0 ? Math.round((100 * count) / total) : 0;
