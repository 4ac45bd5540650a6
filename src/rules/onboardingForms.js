// The rules of the onboarding forms. The limits are those of server/openapi/onboarding.yaml.
import { z } from 'zod/v3';

import { buildRequiredTextSchema } from './textSchemas';

export const MAX_TASK_COUNT = 50;
export const MAX_FIELD_COUNT = 30;
export const MAX_PHOTO_COUNT = 10;

const MAX_OPTION_COUNT = 30;
const MAX_OPTION_LENGTH = 100;
const MAX_DAYS_BY_TIMING = { before: 90, after: 730 };

const labelSchema = buildRequiredTextSchema(200);

const addError = (context, name, code, params) =>
  context.addIssue({ code: 'custom', path: [name], message: code, params });

export const buildCompletionSchema = (type, fields) =>
  z.object({
    answers: z.tuple(
      fields.map(field =>
        z
          .string()
          .trim()
          .min(field.isRequired ? 1 : 0)
          .max(2000),
      ),
    ),
    photos: z.array(z.any()).min(type === 'upload' ? 1 : 0, 'photo_required'),
    isAccepted: z.boolean().refine(value => value || type !== 'acknowledge', 'acceptance_required'),
  });

export const templateSchema = z.object({
  name: buildRequiredTextSchema(100),
  tasks: z.array(z.any()).min(1, 'task_required'),
  revision: z.number().optional(),
});

export const assignmentSchema = z.object({
  employee: z.any().refine(Boolean, 'required'),
  templateId: z.string().min(1),
});

/** Returns before, start or after. */
export const getTiming = offsetDays => ['before', 'start', 'after'][Math.sign(offsetDays) + 1];

/** Returns the values of the task editor for a template's task, or for a new one. */
export const toTaskValues = ({
  type = 'read',
  title = '',
  description = '',
  offsetDays = 0,
  document = null,
  fields = [],
} = {}) => ({
  type,
  title,
  description,
  timing: getTiming(offsetDays),
  dayCount: offsetDays === 0 ? '' : String(Math.abs(offsetDays)),
  document,
  fields,
});

export const taskSchema = z
  .object({
    type: z.string(),
    title: labelSchema,
    description: z.string().trim().max(20_000),
    timing: z.string(),
    dayCount: z.string().trim(),
    document: z.any(),
    fields: z.array(z.any()),
  })
  .superRefine(({ type, description, timing, dayCount, document, fields }, context) => {
    const maxDays = MAX_DAYS_BY_TIMING[timing];
    if (maxDays && !(/^\d+$/.test(dayCount) && Number(dayCount) <= maxDays)) {
      addError(context, 'dayCount', 'invalid_offset_days', { maxDays });
    }
    if (['read', 'acknowledge'].includes(type) && !description && !document) {
      addError(context, 'description', 'task_content_required');
    }
    if (type === 'form' && fields.length === 0) {
      addError(context, 'fields', 'form_field_required');
    }
  })
  .transform(({ timing, dayCount, document, fields, ...task }) => ({
    ...task,
    offsetDays: { before: 0 - Number(dayCount), start: 0, after: Number(dayCount) }[timing],
    document: document ?? undefined,
    fields: task.type === 'form' ? fields : undefined,
  }));

/** Returns the values of the field editor, which takes one option a line. */
export const toFieldValues = ({
  label = '',
  type = 'text',
  isRequired = true,
  options = [],
} = {}) => ({
  label,
  type,
  isRequired,
  options: options.join('\n'),
});

const parseOptions = text =>
  [...new Set(text.split('\n').map(line => line.trim()))].filter(Boolean);

export const fieldSchema = z
  .object({
    label: labelSchema,
    type: z.string(),
    isRequired: z.boolean(),
    options: z.string().transform(parseOptions),
  })
  .superRefine(({ type, options }, context) => {
    if (type !== 'choice') {
      return;
    }
    if (options.length < 2) {
      addError(context, 'options', 'two_options_required');
    }
    if (
      options.length > MAX_OPTION_COUNT ||
      options.some(option => option.length > MAX_OPTION_LENGTH)
    ) {
      addError(context, 'options', 'options_too_long', {
        maxCount: MAX_OPTION_COUNT,
        maxLength: MAX_OPTION_LENGTH,
      });
    }
  })
  .transform(({ options, ...field }) => (field.type === 'choice' ? { ...field, options } : field));
