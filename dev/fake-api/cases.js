// Whistle-blower cases in memory, and their shapes for the reporter and for HR.
import { randomUUID } from 'node:crypto';
import { addMonths } from 'date-fns/addMonths';
import { addDays, fromLocalDate, toLocalDate } from '../../src/rules/dates';
import { resolveDate } from '../demo/dates';
import { toEmployeeRef } from './employees';

export const buildEntry = (createdAt, { author, isInternal, body }) => {
  const hrKind = isInternal ? 'note' : 'hr';
  return {
    id: randomUUID(),
    kind: author ? hrKind : 'reporter',
    authorName: author?.fullName,
    body,
    createdAt,
  };
};

export const seedCases = ({ employees, today }, entries = []) => {
  const findByKey = key => employees.find(employee => employee.key === key);
  return entries.map(({ reporter, recipients, createdOn, messages = [], ...entry }) => ({
    id: randomUUID(),
    status: 'received',
    ...entry,
    reporter: findByKey(reporter),
    recipients: recipients.map(findByKey),
    createdAt: resolveDate(createdOn, today),
    photos: [],
    entries: messages.map(message =>
      buildEntry(resolveDate(message.createdOn, today), {
        ...message,
        author: findByKey(message.author),
      }),
    ),
  }));
};

export const listReaders = state =>
  state.employees.filter(({ role, status }) => role === 'hr_admin' && status === 'active');

export const listOwnCases = (state, employee) =>
  state.cases.filter(({ recipients }) => recipients.includes(employee));

export const listMessages = ({ entries }) =>
  entries.filter(({ kind }) => kind === 'hr' || kind === 'reporter');

const isNew = ({ status, entries }) =>
  status === 'received' && !entries.some(({ kind }) => kind === 'hr');

export const toProgress = record => ({
  category: record.category,
  status: record.status,
  createdAt: record.createdAt,
  acknowledgeDueDate: isNew(record) ? addDays(record.createdAt, 7) : undefined,
  feedbackDueDate: fromLocalDate(addMonths(toLocalDate(record.createdAt), 3)),
});

export const toReporterCase = ({ today }, record) => ({
  today,
  ...toProgress(record),
  isAnonymous: !record.reporter,
  description: record.description,
  messages: listMessages(record).map(({ id, kind, body, createdAt }) => ({
    id,
    fromHr: kind === 'hr',
    body,
    createdAt,
  })),
});

export const toRecipientCase = ({ today }, record) => ({
  id: record.id,
  today,
  progress: toProgress(record),
  reporterId: record.reporter?.id,
  reporterName: record.reporter?.fullName,
  description: record.description,
  photoCount: record.photos.length,
  recipients: record.recipients.map(toEmployeeRef),
  entries: record.entries,
});

/** Returns Home's `whistle` and `cases` summaries. The company's id serves as its reporting key. */
export const summarizeCases = (state, employee) => ({
  whistle: { reportingKey: state.company.id, readers: listReaders(state).map(toEmployeeRef) },
  cases: { newCount: listOwnCases(state, employee).filter(isNew).length },
});
