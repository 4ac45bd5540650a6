// The signed-in employee's language, password and email.
import { Router } from 'express';
import { ApiError } from '../ApiError';
import { sendLinkCode } from './auth';

const checkPassword = (employee, password) => {
  if (employee.password !== password) {
    throw new ApiError(422, 'wrong_password');
  }
};

export const createProfileRouter = state =>
  Router()
    .patch('/me', ({ employee, body }, response) => {
      employee.locale = body.locale;
      response.status(204).end();
    })
    .put('/me/password', ({ employee, body }, response) => {
      checkPassword(employee, body.currentPassword);
      employee.password = body.newPassword;
      response.status(204).end();
    })
    .post('/me/email', ({ employee, body }, response) => {
      checkPassword(employee, body.password);
      sendLinkCode(state, 'confirm-email', employee, body.email.trim().toLowerCase());
      response.status(202).end();
    });
