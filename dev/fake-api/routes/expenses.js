// Claims, their receipts and the To pay list.
import { randomUUID } from 'node:crypto';
import { raw, Router } from 'express';
import { isReceiptRequired } from '../../../src/rules/claimForm';
import { ApiError, requireFound } from '../ApiError';
import { canDecideFor, findEmployee, toEmployeeRef } from '../employees';
import { listClaims, storeImage, sumAmounts, toClaimResponse } from '../expenseClaims';

const LINK_LIFETIME_MS = 300_000;
const EDITABLE_STATUSES = ['draft', 'rejected'];

const readUploadedFile = async ({ body, headers }) => {
  const form = await new global.Response(body, { headers }).formData();
  return Buffer.from(await form.get('file').arrayBuffer());
};

const listCurrencies = claims => [...new Set(claims.map(claim => claim.currency))];

const requireStatus = (claim, statuses) => {
  if (!statuses.includes(claim.status)) {
    throw new ApiError(409, 'claim_not_editable');
  }
};

export const createExpenseRouter = state => {
  const findClaim = ({ employee, params, method }) => {
    const claim = requireFound(state.expenseClaims.find(({ id }) => id === params.id));
    const owner = findEmployee(state, claim.employeeId);
    const mayRead = method === 'GET' && claim.status !== 'draft' && canDecideFor(employee, owner);
    if (owner !== employee && !mayRead) {
      throw new ApiError(403, 'access_denied');
    }
    return claim;
  };

  const saveClaim = (claim, { clientId, revision = 1, keepReceipt, ...input }) => {
    if (claim.lastWrite === `${clientId}:${revision}`) {
      return toClaimResponse(state, claim);
    }
    const receiptId = keepReceipt ? claim.receiptId : input.receiptId;
    const isSubmitted = input.status === 'submitted';
    if (isSubmitted && !receiptId && isReceiptRequired(input, state.company.currencyDefault)) {
      throw new ApiError(422, 'receipt_required');
    }
    const now = new Date().toISOString();
    const saved = {
      ...input,
      id: claim.id,
      clientId: claim.clientId,
      employeeId: claim.employeeId,
      lastWrite: `${clientId}:${revision}`,
      previousRejection: claim.decisionReason,
      receiptId,
      submittedAt: now,
      updatedAt: now,
    };
    state.expenseClaims = [saved, ...state.expenseClaims.filter(other => other !== claim)];
    return toClaimResponse(state, saved);
  };

  const listPayments = employee => {
    const claims = listClaims(state, owner => owner === employee).filter(
      ({ status }) => status === 'approved',
    );
    return listCurrencies(claims).map(currency => ({
      employee: toEmployeeRef(employee),
      currency,
      totalMinor: sumAmounts(claims, 'approved', currency),
      claimIds: claims.filter(claim => claim.currency === currency).map(({ id }) => id),
    }));
  };

  return Router()
    .post('/uploads', raw({ type: 'multipart/*', limit: '1100kb' }), async (request, response) => {
      const content = await readUploadedFile(request);
      // The image is not decoded, so its size in pixels is unknown.
      const id = storeImage(state, content);
      response.status(201).json({ id, width: 0, height: 0, sizeBytes: content.length });
    })
    .get('/expenses', ({ employee, query }, response) => {
      const claims = listClaims(state, owner => owner === employee);
      response.json({
        items: claims
          .filter(({ status }) => status === (query.status ?? status))
          .map(claim => toClaimResponse(state, claim)),
        totals: listCurrencies(claims).map(currency => ({
          currency,
          submittedMinor: sumAmounts(claims, 'submitted', currency),
          approvedMinor: sumAmounts(claims, 'approved', currency),
          paidMinor: sumAmounts(claims, 'paid', currency),
        })),
      });
    })
    .post('/expenses', ({ employee, body }, response) => {
      const { clientId } = body;
      const stored = state.expenseClaims.find(claim => claim.clientId === clientId);
      const claim = stored ?? { id: randomUUID(), clientId, employeeId: employee.id };
      response.status(201).json(saveClaim(claim, body));
    })
    .get('/expenses/:id', (request, response) => {
      response.json(toClaimResponse(state, findClaim(request)));
    })
    .put('/expenses/:id', (request, response) => {
      const claim = findClaim(request);
      requireStatus(claim, [...EDITABLE_STATUSES, 'submitted']);
      response.json(saveClaim(claim, request.body));
    })
    .delete('/expenses/:id', (request, response) => {
      const claim = findClaim(request);
      requireStatus(claim, EDITABLE_STATUSES);
      state.expenseClaims = state.expenseClaims.filter(other => other !== claim);
      response.status(204).end();
    })
    .post('/expenses/:id/withdraw', (request, response) => {
      const claim = findClaim(request);
      requireStatus(claim, ['submitted', 'draft']);
      response.json(toClaimResponse(state, Object.assign(claim, { status: 'draft' })));
    })
    .get('/expenses/:id/receipt-link', (request, response) => {
      const url = requireFound(state.imageUrls.get(findClaim(request).receiptId));
      response.json({ url, expiresAt: new Date(Date.now() + LINK_LIFETIME_MS).toISOString() });
    })
    .get('/expense-payments', ({ employee }, response) => {
      if (employee.role !== 'hr_admin') {
        throw new ApiError(403, 'access_denied');
      }
      response.json({ items: state.employees.flatMap(listPayments), isAtLimit: false });
    });
};
