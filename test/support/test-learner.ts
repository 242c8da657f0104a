import { randomUUID } from 'node:crypto';
import { createHttpClient, type HttpClient } from './http-client';
import type { Book, Explanation, FollowUp, Mark, Quiz, Quota, ReviewItem, Session } from '@homework/core';

/** A signed-in learner who calls the server over real HTTP. A refused call rejects with `Refused`. */
export interface TestLearner extends HttpClient {
  email: string;
  token: string;
  userId: string;
  runsLeft(): Promise<number>;
  goPremium(): Promise<void>;
  watchAd(): Promise<Quota>;
  /** Resolves to the fields that name these photos in a run. */
  upload(photos: Buffer[], captureId?: string): Promise<{ captureId: string; imageCount: number }>;
  /** Starts a run. Fields that name no earlier explanation are laid over a typed question. */
  submit(fields?: object): Promise<Explanation>;
  /** Long-polls a run until it is no longer pending. */
  settled(explanationId: string): Promise<Explanation>;
  /** `submit`, then `settled`. */
  explain(fields?: object): Promise<Explanation>;
  followUp(explanationId: string, question?: string): Promise<FollowUp>;
  quiz(explanationId: string): Promise<Quiz>;
  /** A read mark made now, unless `fields` say otherwise. */
  mark(explanationId: string, fields?: Partial<Mark>): Promise<ReviewItem>;
  createBook(title?: string): Promise<Book>;
  addPage(bookId: string, explanationId: string): Promise<Book>;
}

interface Reachable {
  url: string;
  mailer: { codeFor(email: string): string | Promise<string> };
}

function runRequestWith(fields: object): object {
  const namesEarlierRun = Object.keys(fields).some((name) => name.endsWith('ExplanationId'));
  if (namesEarlierRun) return { id: randomUUID(), ...fields };
  const typedText = 'imageCount' in fields ? '' : 'How do I solve 3x + 5 = 20?';
  return { id: randomUUID(), captureId: randomUUID(), level: 'standard', typedText, ...fields };
}

/** The same learner can be had on another API process, by that one's `url`. */
export function learnerAt(url: string, session: Session & { email: string }): TestLearner {
  const http = createHttpClient(url, session.token);

  async function untilSettled<Work extends { status: string; version: number }>(path: string): Promise<Work> {
    let work = await http.get<Work>(path);
    while (work.status === 'pending') work = await http.get<Work>(`${path}?after=${work.version}`);
    return work;
  }

  const learner: TestLearner = {
    ...session,
    ...http,
    runsLeft: async () => (await http.get<Quota>('/quota')).runsLeft,
    goPremium: () => http.post('/subscription/purchase', { plan: 'monthly' }),
    async watchAd() {
      const id = randomUUID();
      await http.post('/ads/tickets', { id });
      return http.post(`/ads/tickets/${id}/redeem`, { receipt: 'completed' });
    },
    async upload(photos, captureId = randomUUID()) {
      for (const [index, photo] of photos.entries()) {
        const target = await http.post<{ url: string }>('/upload-url', { captureId, index });
        await http.put(target.url, photo);
      }
      return { captureId, imageCount: photos.length };
    },
    submit: (fields = {}) => http.post('/explain', runRequestWith(fields)),
    settled: (explanationId) => untilSettled(`/explanations/${explanationId}`),
    explain: async (fields) => learner.settled((await learner.submit(fields)).id),
    async followUp(explanationId, question = 'Why does that work?') {
      const id = randomUUID();
      await http.post('/followup', { id, explanationId, question });
      return untilSettled<FollowUp>(`/followups/${id}`);
    },
    async quiz(explanationId) {
      await http.post('/quiz', { explanationId });
      return untilSettled<Quiz>(`/explanations/${explanationId}/quiz`);
    },
    mark(explanationId, fields) {
      const at = new Date().toISOString();
      const mark = { id: randomUUID(), explanationId, kind: 'read', at, localDate: at.slice(0, 10) };
      return http.post('/marks', { ...mark, ...fields });
    },
    createBook: (title = 'Algebra') => http.post('/books', { id: randomUUID(), title }),
    addPage: (bookId, explanationId) =>
      http.post(`/books/${bookId}/pages`, { id: randomUUID(), explanationId }),
  };
  return learner;
}

/** Without an `email`, this is a new learner. */
export async function signIn(
  server: Reachable,
  { email = `${randomUUID()}@example.test`, timeZone = 'UTC', language = 'en', premium = false } = {},
): Promise<TestLearner> {
  const visitor = createHttpClient(server.url);
  await visitor.post('/auth/code', { email, language });
  const code = await server.mailer.codeFor(email);
  const session = await visitor.post<Session>('/auth/session', { email, code, timeZone, language });
  const learner = learnerAt(server.url, { ...session, email });
  if (premium) await learner.goPremium();
  return learner;
}
