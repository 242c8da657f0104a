import { randomUUID } from 'node:crypto';
import { createHttpClient } from '../../support/http-client';
import { PHOTO } from './busy-learner';
import { apis } from './servers';

const at = '2027-03-10T11:00:00Z';

// Unlike a first answer, each of these is stored.
const aLaterRetry = () => ({ isRetry: true, at: new Date().toISOString() });

async function aSignIn() {
  const email = `${randomUUID()}@example.test`;
  await createHttpClient(apis[0].url).post('/auth/code', { email });
  return { email, code: await apis[0].mailer.codeFor(email), timeZone: 'UTC' };
}

/**
 * For each route, a call that it accepts. `has` holds the ids of a busy learner's records, and `fresh` an id
 * for each record that the call creates. A route whose body has several shapes has a numbered call for each.
 */
export const VALID_CALLS = {
  'GET /health': () => ({}),
  'GET /openapi.json': () => ({}),
  'POST /auth/code': () => ({ body: { email: `${randomUUID()}@example.test` } }),
  'POST /auth/session': async () => ({ body: await aSignIn() }),
  'DELETE /auth/session': () => ({}),
  'GET /me': () => ({}),
  'PATCH /me': () => ({ body: { defaultLevel: 'simple' } }),
  'DELETE /me': () => ({}),
  'GET /subscription/offers': () => ({}),
  'POST /subscription/purchase': () => ({ body: { plan: 'annual' } }),
  'POST /subscription/restore': () => ({}),
  'GET /quota': () => ({}),
  'POST /ads/tickets': (_, fresh) => ({ body: { id: fresh.ticket } }),
  'POST /ads/tickets/{id}/redeem': (has) => ({ path: { id: has.ticket }, body: { receipt: 'completed' } }),

  'POST /upload-url': (has) => ({ body: { captureId: has.capture, index: 1 } }),
  'PUT /captures/{captureId}/photos/{index}': (has) => ({
    path: { captureId: has.capture, index: 1 },
    body: PHOTO,
  }),
  'DELETE /captures/{captureId}/photos/{index}': (has) => ({ path: { captureId: has.capture, index: 0 } }),
  'POST /readings': (has) => ({ body: { captureId: has.capture, imageCount: 1, highPrecision: false } }),
  'POST /explain 1': (has, fresh) => ({
    body: { id: fresh.explanation, captureId: has.capture, imageCount: 1, level: 'simple' },
  }),
  'POST /explain 2': (has, fresh) => ({
    body: { id: fresh.explanation, parentExplanationId: has.explanation },
  }),
  'POST /explain 3': (has, fresh) => ({
    body: { id: fresh.explanation, sourceExplanationId: has.explanation, editedText: 'Solve 2x = 9' },
  }),
  'POST /explain 4': (has, fresh) => ({
    body: { id: fresh.explanation, sourceExplanationId: has.explanation, problemIndex: 1 },
  }),
  'POST /explain 5': (has, fresh) => ({
    body: { id: fresh.explanation, failedExplanationId: has.failedExplanation },
  }),

  'GET /explanations': () => ({ query: { q: 'solve' } }),
  'GET /explanations/{id}': (has) => ({ path: { id: has.explanation } }),
  'PATCH /explanations/{id}': (has) => ({ path: { id: has.explanation }, body: { bookmarked: true } }),
  'DELETE /explanations/{id}': (has) => ({ path: { id: has.explanation } }),
  'POST /explanations/{id}/cancel': (has) => ({ path: { id: has.explanation } }),
  'POST /followup': (has, fresh) => ({
    body: { id: fresh.followUp, explanationId: has.explanation, question: 'Why?' },
  }),
  'GET /followups/{id}': (has) => ({ path: { id: has.followUp } }),
  'GET /explanations/{id}/followups': (has) => ({ path: { id: has.explanation } }),
  'POST /quiz': (has) => ({ body: { explanationId: has.explanation } }),
  'GET /explanations/{id}/quiz': (has) => ({ path: { id: has.explanation } }),
  'POST /grade': (has) => ({
    body: {
      explanationId: has.explanation,
      questionId: has.writtenQuestion,
      answer: 'Four',
      ...aLaterRetry(),
    },
  }),

  'GET /books': () => ({}),
  'POST /books': (_, fresh) => ({ body: { id: fresh.book, title: 'Physics' } }),
  'GET /books/{id}': (has) => ({ path: { id: has.book } }),
  'PATCH /books/{id}': (has) => ({
    path: { id: has.book },
    body: { title: 'Optics', pageOrder: [has.page] },
  }),
  'DELETE /books/{id}': (has) => ({ path: { id: has.book } }),
  'POST /books/{id}/pages': (has, fresh) => ({
    path: { id: has.book },
    body: { id: fresh.page, explanationId: has.unsavedExplanation },
  }),
  'DELETE /books/{id}/pages/{pageId}': (has) => ({ path: { id: has.book, pageId: has.page } }),
  'POST /marks': (has, fresh) => ({
    body: { id: fresh.mark, explanationId: has.explanation, kind: 'memorized', at, localDate: '2027-03-10' },
  }),
  'GET /sync': () => ({}),
  'POST /events': (_, fresh) => ({ body: { id: fresh.event, name: 'paywall_shown' } }),
};
