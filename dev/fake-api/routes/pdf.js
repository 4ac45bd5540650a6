// PDF links. The page behind one is a line of text.
import { randomUUID } from 'node:crypto';
import { Router } from 'express';

const LINK_LIFETIME_MS = 5 * 60 * 1000;

export const createPdfLink = (state, request, text) => {
  const token = randomUUID();
  const expiresAt = new Date(Date.now() + LINK_LIFETIME_MS);
  state.pdfLinks.set(token, { text, expiresAt });
  const url = `${request.protocol}://${request.host}/pdf/${token}`;
  return { url, viewerUrl: url, expiresAt };
};

export const createPdfViewerRouter = state =>
  Router().get('/pdf/:token', ({ params }, response) => {
    const link = state.pdfLinks.get(params.token);
    if (!link || link.expiresAt <= new Date()) {
      response.status(410).type('text').send('This link has expired.');
      return;
    }
    response.type('text').send(link.text);
  });
