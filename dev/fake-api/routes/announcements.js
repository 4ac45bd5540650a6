// Reading the seeded announcements.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { resolveDate } from '../../demo/dates';
import { requireFound } from '../ApiError';
import { toEmployeeRef } from '../employees';

export const seedAnnouncements = ({ employees, today }, entries = []) =>
  entries.map(({ author, postedOn, isRead, ...entry }) => ({
    id: randomUUID(),
    isPinned: false,
    isEdited: false,
    ...entry,
    author: toEmployeeRef(employees.find(({ key }) => key === author)),
    createdAt: `${resolveDate(postedOn, today)}T08:30:00Z`,
    readers: new Set(employees.filter(({ key }) => isRead || key === author)),
  }));

const toResponse = ({ readers, ...announcement }, employee) => ({
  ...announcement,
  isUnread: !readers.has(employee),
});

export const summarizeAnnouncements = (state, employee) => {
  const unread = state.announcements.filter(({ readers }) => !readers.has(employee));
  const [newest] = unread;
  return (
    newest && {
      unreadCount: unread.length,
      id: newest.id,
      title: newest.title,
      excerpt: newest.body,
    }
  );
};

export const createAnnouncementRouter = state => {
  const findAnnouncement = id =>
    requireFound(state.announcements.find(candidate => candidate.id === id));

  return Router()
    .get('/announcements', ({ employee }, response) =>
      response.json({ items: state.announcements.map(item => toResponse(item, employee)) }),
    )
    .get('/announcements/:id', ({ employee, params }, response) =>
      response.json(toResponse(findAnnouncement(params.id), employee)),
    )
    .post('/announcements/:id/read', ({ employee, params }, response) => {
      findAnnouncement(params.id).readers.add(employee);
      response.status(204).end();
    });
};
