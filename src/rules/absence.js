// The forms and the display status of sickness, unpaid leave and parental leave.
import { z } from 'zod/v3';

import { addDays } from './dates';
import { getDisplayStatus } from './leaveStatus';

export const REQUESTED_TYPES = ['unpaid', 'parental'];

const requireOrderedDates = schema =>
  schema.refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: 'end_before_start',
  });

export const sicknessSchema = requireOrderedDates(
  z.object({
    startDate: z.string().min(1),
    endDate: z.string().transform(date => date || undefined),
  }),
);

export const absenceRequestSchema = requireOrderedDates(
  z.object({
    type: z.enum(REQUESTED_TYPES),
    startDate: z.string().min(1, 'start_date_required'),
    endDate: z.string().min(1, 'end_date_required'),
    note: z.string().trim().max(2000),
  }),
);

/** Whoever is back today was last sick yesterday, unless the sickness began after that. */
export const suggestLastSickDate = (startDate, today) =>
  startDate < today ? addDays(today, -1) : startDate;

/** A leave status or, for sickness that stands, 'sick' until its last day has passed and then 'ended'. */
export const getAbsenceStatus = (absence, today) => {
  if (absence.type !== 'sickness' || absence.status !== 'approved') {
    return getDisplayStatus(absence, today);
  }
  return absence.endDate && absence.endDate < today ? 'ended' : 'sick';
};

export const isCurrentAbsence = ({ status, endDate }, today) =>
  status === 'pending' || (status !== 'cancelled' && (!endDate || endDate >= today));
