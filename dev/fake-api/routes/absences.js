// The seed's sickness and other absences, read-only.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { listDates } from '../../../src/rules/dates';
import { isCountedDate } from '../../../src/rules/leaveDays';
import { resolveDate } from '../../demo/dates';
import { requireFound } from '../ApiError';
import { canDecideFor, toEmployeeRef } from '../employees';

export const seedAbsences = (state, entries = []) =>
  entries.map(({ employee: key, status = 'approved', ...entry }) => {
    const owner = state.employees.find(employee => employee.key === key);
    const startDate = resolveDate(entry.startDate, state.today);
    const endDate =
      entry.endDate === undefined ? undefined : resolveDate(entry.endDate, state.today);
    const schedule = {
      workingDays: owner.workingDays,
      publicHolidays: state.publicHolidays.map(({ date }) => date),
    };
    const dates = listDates(startDate, endDate ?? state.today);
    const absence = {
      ...entry,
      id: randomUUID(),
      employee: toEmployeeRef(owner),
      status,
      startDate,
      endDate,
      days: dates.filter(date => isCountedDate(date, schedule)).length,
      createdAt: `${startDate < state.today ? startDate : state.today}T07:42:00Z`,
    };
    return { owner, absence };
  });

const FILTERS_BY_SCOPE = {
  mine: (viewer, owner) => viewer === owner,
  team: canDecideFor,
  review: () => false,
};

const listAbsences = (state, viewer, scope = 'mine') =>
  state.absences
    .filter(({ owner }) => FILTERS_BY_SCOPE[scope]?.(viewer, owner))
    .map(({ absence }) => absence)
    .sort((first, second) => second.startDate.localeCompare(first.startDate));

export const createAbsenceRouter = state =>
  Router()
    .get('/absences', ({ employee, query }, response) =>
      response.json({ items: listAbsences(state, employee, query.scope), today: state.today }),
    )
    .get('/absences/:id', ({ employee, params }, response) => {
      const absence = requireFound(
        ['mine', 'team']
          .flatMap(scope => listAbsences(state, employee, scope))
          .find(({ id }) => id === params.id),
      );
      response.json({
        absence,
        canEdit: false,
        canWithdraw: false,
        canReview: false,
        today: state.today,
      });
    });
