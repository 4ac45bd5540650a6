// The company's branding and modules, and read-only settings, people and audit log.
import { Router } from 'express';
import { isHexColor } from '../../../src/rules/color';
import { addDays } from '../../../src/rules/dates';
import { ApiError, requireFound } from '../ApiError';
import { requireEmployee, requireHrAdmin, toEmployeeRef } from '../employees';
import { getBalance, getYearStart } from '../leaveRequests';
import { sendLinkCode } from './auth';

const toBranding = ({ name, primaryColor, accentColor, logoId, logoUrl }) => ({
  name,
  primaryColor,
  accentColor,
  logoId,
  logoUrl,
});

const getCalendar = ({ company }) => ({ id: company.id, name: company.holidayCalendar });

const toSummary = (state, employee) => {
  const { id, fullName, email, employeeNumber, jobTitle, role, status, startDate } = employee;
  const reports = state.employees.filter(
    other => other.manager === employee && other.status !== 'left',
  );
  return {
    id,
    fullName,
    email,
    employeeNumber,
    jobTitle,
    role,
    status,
    startDate,
    manager: toEmployeeRef(employee.manager),
    reportCount: reports.length,
  };
};

const toDetail = (state, employee) => ({
  employee: toSummary(state, employee),
  endDate: employee.endDate,
  locale: employee.locale,
  workingDays: employee.workingDays,
  holidayCalendar: getCalendar(state),
  hasOpenInvite: employee.status === 'invited',
  balance: getBalance(state, employee, state.today),
});

const listEmployees = (state, { status = 'all', search = '' }) => {
  const statuses = { all: ['active', 'invited', 'left'], current: ['active', 'invited'] }[
    status
  ] ?? [status];
  const countStatus = name => state.employees.filter(employee => employee.status === name).length;
  return {
    items: state.employees
      .filter(employee => statuses.includes(employee.status))
      .filter(({ fullName, email }) =>
        `${fullName} ${email}`.toLowerCase().includes(search.toLowerCase()),
      )
      .sort((first, second) => first.fullName.localeCompare(second.fullName))
      .map(employee => toSummary(state, employee)),
    counts: {
      active: countStatus('active'),
      invited: countStatus('invited'),
      left: countStatus('left'),
    },
  };
};

// Mail and web pages load the logo without a token.
export const createLogoRouter = state =>
  Router().get('/logos/:id', async ({ params }, response) => {
    const isCurrentLogo = params.id === state.company.logoId;
    const image = await fetch(requireFound(isCurrentLogo && state.imageUrls.get(params.id)));
    response.type(image.headers.get('Content-Type')).send(Buffer.from(await image.arrayBuffer()));
  });

export const createCompanyRouter = state =>
  Router()
    .get('/company/branding', (request, response) => response.json(toBranding(state.company)))
    .put('/company/branding', requireHrAdmin, ({ body }, response) => {
      if (![body.primaryColor, body.accentColor].every(isHexColor)) {
        throw new ApiError(422, 'validation_failed');
      }
      Object.assign(
        state.company,
        toBranding({ ...body, logoUrl: body.logoId && `/logos/${body.logoId}` }),
      );
      response.json(toBranding(state.company));
    })
    .get('/logos/:id/data', ({ params }, response) =>
      response.json({ dataUri: state.imageUrls.get(params.id) }),
    )
    .put('/company/modules/:module', requireHrAdmin, ({ body, params }, response) => {
      const otherModules = state.company.enabledModules.filter(name => name !== params.module);
      state.company.enabledModules = body.isEnabled
        ? [...otherModules, params.module]
        : otherModules;
      response.json({ modules: state.company.enabledModules });
    })
    .get('/company/settings', requireHrAdmin, (request, response) => {
      const {
        timeZone,
        currencyDefault,
        leaveYearStartMonth,
        defaultEntitledDays,
        carryOverLimitDays,
      } = state.company;
      response.json({
        timeZone,
        currencyDefault,
        leaveYearStartMonth,
        defaultEntitledDays,
        carryOverLimitDays,
        isLeaveYearLocked: true,
        holidayCalendars: [getCalendar(state)],
      });
    })
    .get('/time-zones', (request, response) =>
      response.json({ items: Intl.supportedValuesOf('timeZone') }),
    )
    .get('/audit-entries', requireHrAdmin, (request, response) => response.json({ items: [] }))
    .get('/employees', requireHrAdmin, ({ query }, response) =>
      response.json(listEmployees(state, query)),
    )
    .get('/employees/:id', requireHrAdmin, ({ params }, response) =>
      response.json(toDetail(state, requireEmployee(state, params.id))),
    )
    .post('/employees/:id/invite', requireHrAdmin, ({ params }, response) => {
      const employee = requireEmployee(state, params.id);
      if (employee.status !== 'invited') {
        throw new ApiError(409, 'not_invited');
      }
      sendLinkCode(state, 'invite', employee);
      response.json(toDetail(state, employee));
    })
    // Not pro rata: that rule exists only in Go.
    .get('/allowance-suggestion', requireHrAdmin, ({ query }, response) =>
      response.json({
        entitledDays: state.company.defaultEntitledDays,
        yearEnd: addDays(getYearStart(state, query.startDate, 1), -1),
      }),
    );
