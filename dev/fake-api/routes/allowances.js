// Read-only allowances and public holidays. The one calendar has the company's id.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { ApiError } from '../ApiError';
import { findEmployee, requireHrAdmin, toEmployeeRef } from '../employees';
import { getBalance, isWithin, listOwnRequests } from '../leaveRequests';
import { buildPlanner } from './leave';

const UNITED_KINGDOM = {
  code: 'GB',
  name: 'United Kingdom',
  currency: 'GBP',
  regions: [{ code: 'GB-ENG', name: 'England and Wales', timeZone: 'Europe/London' }],
};

export const createAllowanceRouter = state => {
  const { today } = state;
  const currentEmployees = state.employees.filter(({ status }) => status !== 'left');
  const holidays = state.publicHolidays.map(holiday => ({ ...holiday, id: randomUUID() }));
  const calendar = {
    id: state.company.id,
    name: state.company.holidayCalendar,
    regionCode: 'GB-ENG',
    isDefault: true,
    employeeCount: currentEmployees.length,
    lacksNextYear: false,
  };

  const getEmployee = id => {
    const employee = findEmployee(state, id);
    if (!employee) {
      throw new ApiError(404, 'not_found');
    }
    return employee;
  };

  return Router()
    .use(['/allowances', '/holiday-calendars'], requireHrAdmin)
    .get('/allowances', ({ query: { yearStart = today, search = '' } }, response) => {
      const items = currentEmployees
        .filter(({ fullName }) => fullName.toLowerCase().includes(search.toLowerCase()))
        .sort((first, second) => first.fullName.localeCompare(second.fullName))
        .map(employee => ({
          ...toEmployeeRef(employee),
          balance: getBalance(state, employee, yearStart),
        }));
      response.json({ items });
    })
    .get('/allowances/:id', ({ params, query }, response) => {
      const employee = getEmployee(params.id);
      const balance = getBalance(state, employee, query.yearStart ?? today);
      const requests = listOwnRequests(state, employee)
        .filter(request => isWithin(request, balance.yearStart, balance.yearEnd))
        .reverse();
      response.json({ employee: toEmployeeRef(employee), balance, requests, today });
    })
    .get('/allowances/:id/planner', ({ params }, response) =>
      response.json(buildPlanner(state, getEmployee(params.id))),
    )
    .get('/holiday-regions', (request, response) => response.json({ items: [UNITED_KINGDOM] }))
    .get('/holiday-calendars', (request, response) => response.json({ items: [calendar] }))
    .get(`/holiday-calendars/${calendar.id}`, (request, response) =>
      response.json({ calendar, holidays, today }),
    );
};
