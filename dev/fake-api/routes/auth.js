// Sign-in, link codes and tokens. Tokens are random ids that never expire.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { ApiError } from '../ApiError';

export const sendLinkCode = (state, purpose, employee, email = employee.email) => {
  const code = randomUUID();
  state.linkCodes.set(code, { purpose, employee, email });
  state.sendMail(`Code for ${email} (${purpose}): ${code}`);
};

export const authenticate = state => (request, response, next) => {
  const accessToken = request.get('Authorization')?.replace('Bearer ', '');
  request.employee = state.employeesByAccessToken.get(accessToken);
  next(request.employee ? undefined : new ApiError(401, 'unauthenticated'));
};

export const createAuthRouter = state => {
  const findActiveEmployee = email =>
    state.employees.find(
      employee => employee.status === 'active' && employee.email === email.trim().toLowerCase(),
    );

  const issueTokens = employee => {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    state.employeesByAccessToken.set(tokens.accessToken, employee);
    state.employeesByRefreshToken.set(tokens.refreshToken, employee);
    return { ...tokens, employeeId: employee.id };
  };

  const consumeLinkCode = (code, ...purposes) => {
    const link = state.linkCodes.get(code);
    if (!purposes.includes(link?.purpose)) {
      throw new ApiError(422, 'invalid_code');
    }
    state.linkCodes.delete(code);
    return link;
  };

  const handleLinkRequest = purpose => (request, response) => {
    const employee = findActiveEmployee(request.body.email);
    if (employee) {
      sendLinkCode(state, purpose, employee);
    }
    response.status(202).end();
  };

  return Router()
    .post('/auth/login', ({ body }, response) => {
      const employee = findActiveEmployee(body.email);
      if (!employee || employee.password !== body.password) {
        throw new ApiError(401, 'invalid_credentials');
      }
      response.json(issueTokens(employee));
    })
    .post('/auth/magic-link', handleLinkRequest('sign-in'))
    .post('/auth/magic-link/verify', ({ body }, response) =>
      response.json(issueTokens(consumeLinkCode(body.code, 'sign-in').employee)),
    )
    .post('/auth/forgot-password', handleLinkRequest('reset-password'))
    .post('/auth/set-password', ({ body }, response) => {
      const { employee } = consumeLinkCode(body.token, 'invite', 'reset-password');
      Object.assign(employee, { password: body.password, status: 'active' });
      response.json(issueTokens(employee));
    })
    .post('/auth/confirm-email', ({ body }, response) => {
      const { employee, email } = consumeLinkCode(body.code, 'confirm-email');
      employee.email = email;
      response.status(204).end();
    })
    .post('/auth/refresh', ({ body }, response) => {
      const employee = state.employeesByRefreshToken.get(body.refreshToken);
      if (!employee) {
        throw new ApiError(401, 'unauthenticated');
      }
      response.json(issueTokens(employee));
    })
    .post('/auth/logout', ({ body }, response) => {
      state.employeesByRefreshToken.delete(body.refreshToken);
      response.status(204).end();
    });
};
