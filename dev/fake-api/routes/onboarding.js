// The seed's onboarding templates and checklists, read-only and without photos.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { addDays } from '../../../src/rules/dates';
import { resolveDate } from '../../demo/dates';
import { ApiError, requireFound } from '../ApiError';
import { requireEmployee, requireHrAdmin, toEmployeeRef } from '../employees';
import { createPdfLink } from './pdf';

const getPdfName = pdf => pdf && `${pdf.title}.pdf`;

const seedTask = (
  state,
  employee,
  joiner,
  { title, type, offsetDays, description = '', fields = [], pdf },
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
    documentName: getPdfName(pdf),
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
    tasks: tasks.map(({ pdf, ...task }) => ({
      ...task,
      document: pdf && { id: randomUUID(), name: getPdfName(pdf) },
    })),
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

export const createOnboardingRouter = state => {
  const { templates, details } = state.onboarding;

  const findTemplate = ({ params }) => requireFound(templates.find(({ id }) => id === params.id));

  const findReadableDetail = ({ employee, params }) => {
    const detail = requireFound(details.find(({ task }) => task.id === params.id));
    if (detail.employee.id !== employee.id && employee.role !== 'hr_admin') {
      throw new ApiError(403, 'access_denied');
    }
    return detail;
  };

  const createDocumentLink = (request, documentName) =>
    createPdfLink(state, request, requireFound(documentName));

  return Router()
    .get('/onboarding-tasks', ({ employee }, response) =>
      response.json(toChecklist(state, employee)),
    )
    .get('/onboarding-tasks/:id', (request, response) => response.json(findReadableDetail(request)))
    .get('/onboarding-tasks/:id/pdf-link', (request, response) =>
      response.json(createDocumentLink(request, findReadableDetail(request).documentName)),
    )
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
      response.json(toChecklist(state, requireEmployee(state, params.id))),
    )
    .get('/onboarding-templates', requireHrAdmin, (request, response) =>
      response.json({
        items: templates.map(({ id, name, tasks }) => ({ id, name, taskCount: tasks.length })),
      }),
    )
    .get('/onboarding-templates/:id', requireHrAdmin, (request, response) =>
      response.json(findTemplate(request)),
    )
    .get('/onboarding-templates/:id/pdf-link', requireHrAdmin, (request, response) => {
      const task = findTemplate(request).tasks[request.query.taskIndex];
      response.json(createDocumentLink(request, task?.document?.name));
    });
};
