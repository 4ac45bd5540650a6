// The directory and the seed's contact details, read-only and in one page.
import { Router } from 'express';
import { filterColleagues } from '../../../src/rules/directory';
import { ApiError, requireFound } from '../ApiError';
import { findEmployee, requireHrAdmin, toEmployeeRef } from '../employees';
import { isWithin } from '../leaveRequests';

const getContact = (state, { key }) => {
  const { phone, emergencyContact } = state.contacts.find(({ employee }) => employee === key) ?? {};
  return { phone, emergencyContact };
};

const isAway = ({ leaveRequests, today }, { id }) =>
  leaveRequests.some(
    request =>
      request.employeeId === id && request.status === 'approved' && isWithin(request, today, today),
  );

const toColleague = (state, employee) => ({
  ...toEmployeeRef(employee),
  jobTitle: employee.jobTitle,
  email: employee.email,
  phone: getContact(state, employee).phone,
  isAway: isAway(state, employee),
});

const listColleagues = (state, isSelected = () => true) =>
  state.employees
    .filter(employee => employee.status === 'active' && isSelected(employee))
    .sort((first, second) => first.fullName.localeCompare(second.fullName))
    .map(employee => toColleague(state, employee));

const getEmployee = (state, employeeId) => requireFound(findEmployee(state, employeeId));

// The demo employees have no photos here, and none can be saved.
export const createPhotoRouter = () =>
  Router().get('/photos/:id', () => {
    throw new ApiError(404, 'not_found');
  });

export const createDirectoryRouter = state =>
  Router()
    .get('/directory', ({ query }, response) =>
      response.json({ items: filterColleagues(listColleagues(state), query.search ?? '') }),
    )
    .get('/directory/:id', ({ params }, response) => {
      const employee = getEmployee(state, params.id);
      response.json({
        colleague: toColleague(state, employee),
        manager: listColleagues(state, other => other === employee.manager)[0],
        reports: listColleagues(state, other => other.manager === employee),
        hasMoreReports: false,
      });
    })
    .get('/me/contact', ({ employee }, response) => response.json(getContact(state, employee)))
    .get('/employees/:id/contact', requireHrAdmin, ({ params }, response) =>
      response.json(getContact(state, getEmployee(state, params.id))),
    );
