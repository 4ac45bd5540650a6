// The rules and initial values of the survey editor.
import { z } from 'zod/v3';

import { addDays } from './dates';
import { hasOptions } from './surveys';
import { buildRequiredTextSchema } from './textSchemas';

export const MAX_QUESTION_COUNT = 100;
export const MAX_OPTION_COUNT = 20;
export const MAX_OPTION_LENGTH = 100;
export const MIN_OPTION_COUNT = 2;
const DEFAULT_DURATION_DAYS = 14;

// The form keeps the options when the kind changes, so that changing back loses nothing.
const listUsedOptions = ({ kind, options }) =>
  hasOptions(kind) ? options.map(option => option.trim()).filter(Boolean) : [];

const questionSchema = z
  .object({
    id: z.string(),
    kind: z.string(),
    text: buildRequiredTextSchema(300),
    options: z.array(z.string()),
    isOptional: z.boolean(),
  })
  .refine(
    question => !hasOptions(question.kind) || listUsedOptions(question).length >= MIN_OPTION_COUNT,
    { path: ['options'], message: 'options_required' },
  )
  .refine(
    question => new Set(listUsedOptions(question)).size === listUsedOptions(question).length,
    {
      path: ['options'],
      message: 'duplicate_option',
    },
  )
  .transform(question => ({ ...question, options: listUsedOptions(question) }));

export const surveySchema = z
  .object({
    title: buildRequiredTextSchema(100),
    anonymous: z.boolean(),
    opensOn: z.string(),
    closesOn: z.string(),
    questions: z.array(questionSchema),
  })
  .refine(({ opensOn, closesOn }) => opensOn <= closesOn, {
    path: ['closesOn'],
    message: 'closes_before_opening',
  });

export const buildQuestion = ({ id, kind = 'scale', text = '', options, isOptional = false }) => ({
  id,
  kind,
  text,
  options: options?.length > 0 ? options : ['', ''],
  isOptional,
});

/** Completes a stored survey, a template or `{}` to the form's values. */
export const buildSurveyValues = (survey, today) => ({
  title: survey.title ?? '',
  anonymous: survey.anonymous ?? true,
  opensOn: survey.opensOn ?? today,
  closesOn: survey.closesOn ?? addDays(today, DEFAULT_DURATION_DAYS),
  questions: (survey.questions ?? []).map(buildQuestion),
});
