// The seed's onboarding templates and checklists, read-only and without their files.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { addDays } from '../../../src/rules/dates';
import { resolveDate } from '../../demo/dates';
import { ApiError } from '../ApiError';
import { requireHrAdmin, toEmployeeRef } from '../employees';

const seedTask = (
  state,
  employee,
  joiner,
  { title, type, offsetDays, description = '', fields = [] },
) => {
  const done = joiner.done?.find(entry => entry.title === title);
  const completedAt = done && `${resolveDate(done.date, state.today)}T09:00:00Z`;
  return {
    task: {
      id: randomUUID(),
      title,
      type,
      dueDate: addDays(employee.startDate, offsetDays),
      completedAt,
    },
    employee: toEmployeeRef(employee),
    today: state.today,
    description,
    fields,
    answers: done?.answers ?? [],
    photos: [],
  };
};

export const seedOnboarding = (state, entries = []) => ({
  templates: entries.map(({ name, tasks }) => ({
    id: randomUUID(),
    name,
    revision: 1,
    tasks: tasks.map(task => ({ ...task, pdf: undefined })),
  })),
  details: entries.flatMap(({ tasks, joiners = [] }) =>
    joiners.flatMap(joiner => {
      const employee = state.employees.find(({ key }) => key === joiner.employee);
      return tasks.map(task => seedTask(state, employee, joiner, task));
    }),
  ),
});

const listTasks = (state, employee) =>
  state.onboarding.details
    .filter(detail => detail.employee.id === employee.id)
    .map(({ task }) => task)
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));

export const summarizeOnboarding = (state, employee) => {
  const tasks = listTasks(state, employee);
  return { taskCount: tasks.length, doneCount: tasks.filter(task => task.completedAt).length };
};

const toChecklist = (state, employee) => ({
  employee: toEmployeeRef(employee),
  startDate: employee.startDate,
  today: state.today,
  items: listTasks(state, employee),
});

const toProgress = (state, employee) => ({
  employee: toEmployeeRef(employee),
  startDate: employee.startDate,
  ...summarizeOnboarding(state, employee),
  overdueCount: listTasks(state, employee).filter(
    task => !task.completedAt && task.dueDate < state.today,
  ).length,
});

const findRecord = (records, isMatch) => {
  const record = records.find(isMatch);
  if (!record) {
    throw new ApiError(404, 'not_found');
  }
  return record;
};

export const createOnboardingRouter = state => {
  const { templates, details } = state.onboarding;
  return Router()
    .get('/onboarding-tasks', ({ employee }, response) =>
      response.json(toChecklist(state, employee)),
    )
    .get('/onboarding-tasks/:id', ({ employee, params }, response) => {
      const detail = findRecord(details, ({ task }) => task.id === params.id);
      if (detail.employee.id !== employee.id && employee.role !== 'hr_admin') {
        throw new ApiError(403, 'access_denied');
      }
      response.json(detail);
    })
    .get('/onboarding-checklists', requireHrAdmin, ({ query }, response) => {
      const items = state.employees
        .map(employee => toProgress(state, employee))
        .filter(
          ({ taskCount, doneCount }) =>
            taskCount > 0 && (doneCount === taskCount) === (query.isFinished === 'true'),
        );
      response.json({ items, today: state.today });
    })
    .get('/onboarding-checklists/:id', requireHrAdmin, ({ params }, response) =>
      response.json(
        toChecklist(
          state,
          findRecord(state.employees, ({ id }) => id === params.id),
        ),
      ),
    )
    .get('/onboarding-templates', requireHrAdmin, (request, response) =>
      response.json({
        items: templates.map(({ id, name, tasks }) => ({ id, name, taskCount: tasks.length })),
      }),
    )
    .get('/onboarding-templates/:id', requireHrAdmin, ({ params }, response) =>
      response.json(findRecord(templates, ({ id }) => id === params.id)),
    );
};
