// Published payslips. There is never an open batch.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { addDays, getMonth, getMonthStart } from '../../../src/rules/dates';
import { getMonthPayDates } from '../../../src/rules/payslipForms';
import { ApiError, requireFound } from '../ApiError';
import { findEmployee, requireHrAdmin, toEmployeeRef } from '../employees';
import { createPdfLink } from './pdf';

const getPreviousMonth = month => getMonth(addDays(getMonthStart(month), -1));

const sumField = (payslips, name) => payslips.reduce((sum, payslip) => sum + payslip[name], 0);

/** Returns the payslips, newest first. */
export const seedPayslips = (state, entries = []) =>
  entries
    .flatMap(entry => {
      let month = getMonth(state.today);
      return entry.grossMinor.toReversed().map((grossMinor, index) => {
        const deductionsMinor = entry.deductionsMinor.at(-1 - index);
        month = getPreviousMonth(month);
        return {
          id: randomUUID(),
          employeeId: state.employees.find(({ key }) => key === entry.employee).id,
          ...getMonthPayDates(month),
          grossMinor,
          deductionsMinor,
          netMinor: grossMinor - deductionsMinor,
          currency: state.company.currencyDefault,
        };
      });
    })
    .sort((first, second) => second.payDate.localeCompare(first.payDate));

const listHistory = (state, employeeId) =>
  state.payslips
    .filter(payslip => payslip.employeeId === employeeId)
    .map((payslip, index, payslips) => {
      const year = payslip.payDate.slice(0, 4);
      const sameYear = payslips.slice(index).filter(({ payDate }) => payDate.startsWith(year));
      const yearToDate = {
        payslipCount: sameYear.length,
        grossMinor: sumField(sameYear, 'grossMinor'),
        deductionsMinor: sumField(sameYear, 'deductionsMinor'),
        netMinor: sumField(sameYear, 'netMinor'),
      };
      return { ...payslip, previous: payslips[index + 1], yearToDate };
    });

export const summarizePayslips = (state, employee) => listHistory(state, employee.id)[0];

const authorizeReader = (reader, ownerId) => {
  if (reader.id !== ownerId && reader.role !== 'hr_admin') {
    throw new ApiError(403, 'access_denied');
  }
};

const findReadablePayslip = (state, { employee, params }) => {
  const payslip = requireFound(state.payslips.find(({ id }) => id === params.id));
  authorizeReader(employee, payslip.employeeId);
  return listHistory(state, payslip.employeeId).find(({ id }) => id === params.id);
};

const getOwner = (state, { employeeId }) => toEmployeeRef(findEmployee(state, employeeId));

export const createPayslipRouter = state =>
  Router()
    .get('/payslips', ({ employee, query: { employeeId = employee.id } }, response) => {
      authorizeReader(employee, employeeId);
      response.json({ items: listHistory(state, employeeId) });
    })
    .get('/payslips/:id', (request, response) => {
      const payslip = findReadablePayslip(state, request);
      response.json({ payslip, employee: getOwner(state, payslip) });
    })
    .get('/payslips/:id/pdf-link', (request, response) => {
      const payslip = findReadablePayslip(state, request);
      const text = `Payslip of ${getOwner(state, payslip).fullName}\nPaid on ${payslip.payDate}`;
      response.json(createPdfLink(state, request, text));
    })
    .post('/payslips/:id/withdraw', requireHrAdmin, (request, response) => {
      const { id } = findReadablePayslip(state, request);
      state.payslips = state.payslips.filter(payslip => payslip.id !== id);
      response.status(204).end();
    })
    .get('/published-payslips', requireHrAdmin, (request, response) => {
      const items = state.payslips.map(item => ({ ...item, employee: getOwner(state, item) }));
      response.json({ items });
    })
    .get('/payslip-batch', requireHrAdmin, (request, response) => response.json({ items: [] }));
