// The seed's documents and their acknowledgements, read-only.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { isAwaitingAcknowledgement } from '../../../src/rules/documents';
import { resolveDate } from '../../demo/dates';
import { requireFound } from '../ApiError';
import { requireHrAdmin, toEmployeeRef } from '../employees';
import { createPdfLink } from './pdf';

export const seedDocuments = (state, entries = []) =>
  entries.map(({ title, publishedOn, requiresAcknowledgement = false, pendingEmployees = [] }) => ({
    id: randomUUID(),
    title,
    file: { id: randomUUID(), name: `${title}.pdf` },
    requiresAcknowledgement,
    publishedAt: `${resolveDate(publishedOn, state.today)}T09:00:00Z`,
    pendingEmployees,
  }));

const toDocument = ({ pendingEmployees, ...document }, employee) => {
  const hasAcknowledged =
    document.requiresAcknowledgement && !pendingEmployees.includes(employee.key);
  return { ...document, acknowledgedAt: hasAcknowledged ? document.publishedAt : undefined };
};

const listDocuments = (state, employee) =>
  state.documents.map(document => toDocument(document, employee));

export const summarizeDocuments = (state, employee) => ({
  pendingCount: listDocuments(state, employee).filter(isAwaitingAcknowledgement).length,
});

const findDocument = (state, id) =>
  requireFound(state.documents.find(candidate => candidate.id === id));

export const createDocumentRouter = state =>
  Router()
    .get('/documents', ({ employee }, response) =>
      response.json({ items: listDocuments(state, employee) }),
    )
    .get('/documents/:id/pdf-link', (request, response) =>
      response.json(createPdfLink(state, request, findDocument(state, request.params.id).title)),
    )
    .get('/documents/:id/readers', requireHrAdmin, ({ params, query }, response) => {
      const document = findDocument(state, params.id);
      const readers = state.employees
        .filter(({ status }) => status === 'active')
        .map(employee => ({
          ...toEmployeeRef(employee),
          acknowledgedAt: toDocument(document, employee).acknowledgedAt,
        }));
      response.json({
        items: readers.filter(
          reader => Boolean(reader.acknowledgedAt) === (query.hasAcknowledged === 'true'),
        ),
        counts: {
          employeeCount: readers.length,
          acknowledgedCount: readers.filter(reader => reader.acknowledgedAt).length,
        },
      });
    });
