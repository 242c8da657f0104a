import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { Change } from '../../app/src/api/writes';
import { eventually } from '../support/server-for-file';
import { filesOf } from '../support/stored-data';
import { launchAccount } from '../support/test-account';
import { aBusyLearner } from './support/busy-learner';
import { aPhoneOf, submitPhoto, sync, untilShownAsDone } from './support/phones';
import { startHeldRun } from './support/scripted-runs';
import { aLearner, cluster, rowsOf, untilJobsEnd } from './support/servers';

const ANY_WRITE = /^(POST|PATCH|DELETE) /;
const SUBMIT = /^POST \/explain$/;

async function aBookOfTwoPages(learner) {
  const { id } = await learner.createBook();
  await learner.addPage(id, (await learner.explain()).id);
  return learner.addPage(id, (await learner.explain()).id);
}

/** For each kind of change, makes the records that it needs and resolves to its fields. */
const CHANGES: Record<Change['kind'], (learner) => Promise<object>> = {
  editSettings: async () => ({ edit: { defaultLevel: 'detailed' } }),
  setTimeZone: async () => ({ timeZone: 'Asia/Seoul' }),
  async redeemAd(learner) {
    const ticket = await learner.post('/ads/tickets', { id: randomUUID() });
    return { ticketId: ticket.id, receipt: 'completed' };
  },
  cancelRun: async (learner) => ({ explanationId: (await startHeldRun(learner)).id }),
  bookmark: async (learner) => ({ explanationId: (await learner.explain()).id, bookmarked: true }),
  deleteExplanation: async (learner) => ({ explanationId: (await startHeldRun(learner)).id }),
  async mark(learner) {
    const { id } = await learner.explain();
    return { mark: { id: randomUUID(), explanationId: id, kind: 'memorized', localDate: '2027-03-10' } };
  },
  async answer(learner) {
    const { explanationId, questions } = await learner.quiz((await learner.explain()).id);
    const written = questions.find(({ kind }) => kind === 'written');
    return { answer: { explanationId, questionId: written.id, answer: 'Halve it', isRetry: false } };
  },
  createBook: async () => ({ book: { id: randomUUID(), title: 'Physics' } }),
  editBook: async (learner) => ({ bookId: (await learner.createBook()).id, edit: { title: 'Optics' } }),
  deleteBook: async (learner) => ({ bookId: (await learner.createBook()).id }),
  async addPage(learner) {
    const page = { id: randomUUID(), explanationId: (await learner.explain()).id };
    return { bookId: (await learner.createBook()).id, page };
  },
  async orderPages(learner) {
    const { id, pages } = await aBookOfTwoPages(learner);
    return { bookId: id, pageOrder: [pages[1].id, pages[0].id] };
  },
  async removePage(learner) {
    const { id, pages } = await aBookOfTwoPages(learner);
    return { bookId: id, pageId: pages[0].id };
  },
};

const arrivals = (handset, call) => handset.calls.filter((arrived) => call.test(arrived)).length;

/** Has the server get the call that `act` leads to, and kills the app before it hears back. */
async function loseReplyAndKillApp(handset, call, act) {
  handset.loses = { replies: call };
  const result = await act();
  await eventually(() => expect(arrivals(handset, call)).toBeGreaterThan(0));
  handset.killApp();
  return result;
}

/** Opens the app again with good signal, and waits until it has repeated the call by itself. */
async function relaunchUntilRepeated(handset, call, learner) {
  const earlier = arrivals(handset, call);
  handset.loses = {};
  const account = await launchAccount(handset, learner);
  await sync(account);
  await eventually(() => expect(arrivals(handset, call)).toBeGreaterThan(earlier));
  return account;
}

const historyOf = async (learner) => (await learner.get('/explanations')).items.map(({ id }) => id);

describe('when the reply is lost, the app is killed and the write repeats', () => {
  test.each(Object.keys(CHANGES))('%s takes effect once', async (kind) => {
    const learner = await aLearner();
    const change = { kind, ...(await CHANGES[kind](learner)) };
    const { handset, account } = await aPhoneOf(learner);
    await loseReplyAndKillApp(handset, ANY_WRITE, () => account.write(change));
    const afterFirst = await rowsOf(learner);

    const relaunched = await relaunchUntilRepeated(handset, ANY_WRITE, learner);
    expect(await rowsOf(learner)).toEqual(afterFirst);
    expect(relaunched.outbox.all()).toEqual([]);
    expect(relaunched.onWriteRefused).not.toHaveBeenCalled();
  });

  test.each([
    ['upload', /^PUT /],
    ['submit', SUBMIT],
  ])('a photo’s %s makes one file, one explanation and one charge', async (_, call) => {
    const learner = await aLearner();
    const phone = await aPhoneOf(learner);
    const { id } = await loseReplyAndKillApp(phone.handset, call, () => submitPhoto(phone));

    await untilShownAsDone(await relaunchUntilRepeated(phone.handset, call, learner), id);
    expect(await filesOf(cluster.mediaDir, learner.userId)).toHaveLength(1);
    expect(await historyOf(learner)).toEqual([id]);
    expect(await learner.runsLeft()).toBe(4);
  });

  test.each([
    ['a typed question', () => ({ captureId: randomUUID(), typedText: 'What is 7 × 8?', level: 'simple' })],
    ['another angle', (ids) => ({ parentExplanationId: ids.explanation })],
    ['an edited text', (ids) => ({ sourceExplanationId: ids.explanation, editedText: 'Solve 2x = 9' })],
    ['another problem', (ids) => ({ sourceExplanationId: ids.explanation, problemIndex: 1 })],
    ['a retry', (ids) => ({ failedExplanationId: ids.failedExplanation })],
  ])('%s makes one explanation and one charge', async (_, fieldsFor) => {
    const learner = await aBusyLearner();
    const earlier = await historyOf(learner);
    const { handset, account } = await aPhoneOf(learner);
    const request = { id: randomUUID(), ...fieldsFor(learner.ids) };
    await loseReplyAndKillApp(handset, SUBMIT, () => account.runs.start(request, ''));

    await untilShownAsDone(await relaunchUntilRepeated(handset, SUBMIT, learner), request.id);
    expect((await historyOf(learner)).filter((id) => !earlier.includes(id))).toEqual([request.id]);
    expect(await learner.runsLeft()).toBe(2);
  });

  test('a follow-up is answered once and takes one slot', async () => {
    const learner = await aLearner();
    const followUp = {
      id: randomUUID(),
      explanationId: (await learner.explain()).id,
      question: 'Why halve?',
    };
    const { handset, account } = await aPhoneOf(learner);
    handset.loses = { replies: /^POST \/followup$/ };
    await expect(account.api.askFollowUp(followUp)).rejects.toMatchObject({ kind: 'no_answer' });
    handset.loses = {};

    const relaunched = await launchAccount(handset, learner);
    await relaunched.api.askFollowUp(followUp);
    await untilJobsEnd(learner);
    await sync(relaunched);
    const thread = await relaunched.details.read('thread', followUp.explanationId);
    expect(thread.followUps).toMatchObject([{ ...followUp, status: 'done' }]);
  });
});
