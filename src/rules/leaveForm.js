// Values of the New request form and their transitions.
import { z } from 'zod/v3';

import { buildOptionalTextSchema } from './textSchemas';

const MAX_NOTE_LENGTH = 2000;

export const EMPTY_PERIOD = { startDate: '', endDate: '', halfStart: false, halfEnd: false };

export const leaveFormSchema = z.object({
  period: z.object({
    startDate: z.string().date(),
    endDate: z.string().date(),
    halfStart: z.boolean(),
    halfEnd: z.boolean(),
  }),
  note: buildOptionalTextSchema(MAX_NOTE_LENGTH),
});

// A half-day flag describes one date, so changing the dates clears both.
const createPeriod = (startDate, endDate) => ({ ...EMPTY_PERIOD, startDate, endDate });

export const isSingleDay = ({ startDate, endDate }) => startDate !== '' && startDate === endDate;

/** The first tap selects one day, a tap on a later day extends it, and any other tap starts again. */
export const selectDate = (period, date) => {
  if (!isSingleDay(period) || date < period.startDate) {
    return createPeriod(date, date);
  }
  return date === period.startDate ? EMPTY_PERIOD : createPeriod(period.startDate, date);
};

export const setStartDate = ({ endDate }, date) =>
  createPeriod(date, endDate > date ? endDate : date);

export const setEndDate = ({ startDate }, date) =>
  createPeriod(startDate && startDate < date ? startDate : date, date);
