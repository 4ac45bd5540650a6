// Read-only allowances and public holidays. The one calendar has the company's id.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { ApiError } from '../ApiError';
import { requireEmployee, requireHrAdmin, toEmployeeRef } from '../employees';
import { getBalance, isWithin, listOwnRequests } from '../leaveRequests';
import { buildPlanner } from './leave';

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

  return (
    Router()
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
        const employee = requireEmployee(state, params.id);
        const balance = getBalance(state, employee, query.yearStart ?? today);
        const requests = listOwnRequests(state, employee)
          .filter(request => isWithin(request, balance.yearStart, balance.yearEnd))
          .reverse();
        response.json({ employee: toEmployeeRef(employee), balance, requests, today });
      })
      .get('/allowances/:id/planner', ({ params }, response) =>
        response.json(buildPlanner(state, requireEmployee(state, params.id))),
      )
      // The screen opens with this preview. The seed's days are already carried over.
      .post('/allowance-changes/carry-over', requireHrAdmin, (request, response) =>
        response.json({
          employeeCount: 0,
          overdrawnCount: 0,
          limitDays: state.company.carryOverLimitDays,
          items: [],
        }),
      )
      .get('/holiday-calendars', (request, response) => response.json({ items: [calendar] }))
      .get('/holiday-calendars/:id', ({ params }, response) => {
        if (params.id !== calendar.id) {
          throw new ApiError(404, 'not_found');
        }
        response.json({ calendar, holidays, today });
      })
  );
};
