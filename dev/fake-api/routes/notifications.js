// An inbox of the seeded announcements, and the mail settings. No action adds a notification.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { requireFound } from '../ApiError';

/** Returns each employee's `{ items, mutedCategories }` by their id. */
export const seedInboxes = ({ employees, announcements }) =>
  new Map(
    employees.map(employee => {
      const items = announcements
        .filter(({ author }) => author.id !== employee.id)
        .toSorted((first, second) => second.createdAt.localeCompare(first.createdAt))
        .map(({ id, title, author, readers, createdAt }) => ({
          id: randomUUID(),
          kind: 'announcement_posted',
          itemId: id,
          params: { actor: author.fullName, title },
          isUnread: !readers.has(employee),
          createdAt,
        }));
      return [employee.id, { items, mutedCategories: new Set() }];
    }),
  );

export const hasUnreadNotifications = (state, employee) =>
  state.inboxes.get(employee.id).items.some(({ isUnread }) => isUnread);

export const createNotificationRouter = state => {
  const getInbox = ({ employee }) => state.inboxes.get(employee.id);

  return Router()
    .get('/notifications', (request, response) => response.json({ items: getInbox(request).items }))
    .post('/notifications/read', (request, response) => {
      for (const notification of getInbox(request).items) {
        notification.isUnread = false;
      }
      response.status(204).end();
    })
    .post('/notifications/:id/read', (request, response) => {
      const notification = requireFound(
        getInbox(request).items.find(({ id }) => id === request.params.id),
      );
      notification.isUnread = false;
      response.status(204).end();
    })
    .get('/me/mail-settings', (request, response) =>
      response.json({ mutedCategories: [...getInbox(request).mutedCategories] }),
    )
    .patch('/me/mail-settings', (request, response) => {
      const { mutedCategories } = getInbox(request);
      if (request.body.isEnabled) {
        mutedCategories.delete(request.body.category);
      } else {
        mutedCategories.add(request.body.category);
      }
      response.status(204).end();
    });
};
