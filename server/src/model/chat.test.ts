import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { aTaughtLesson, call, hostedModelOnMock } from '../../../test/support/mock-hosted-model';
import { ModelFailure } from './study-model';

const request = { lesson: aTaughtLesson(), thread: [], question: 'Why a private question?' };
const ask = (model, changes = {}, onDraft = () => {}) =>
  model.followUp(request, { ...call, ...changes }, onDraft);

test('a request turns thinking off in both ways, and sets its length and temperature', async () => {
  const { model, server } = await hostedModelOnMock();
  await ask(model);
  expect(server.requests[0].body).toMatchObject({
    model: 'standard',
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
    max_tokens: expect.any(Number),
    temperature: expect.any(Number),
  });
});

test('High-Precision asks the larger model once, and never the smaller', async () => {
  const { model, server } = await hostedModelOnMock();
  server.next('follow-up', { status: 503 });
  await expect(ask(model, { highPrecision: true })).rejects.toThrow(ModelFailure);
  expect(server.requests.map(({ body }) => body.model)).toEqual(['precise']);
});

test.each([
  ['is refused', { status: 400 }],
  ['meets the token cap', { end: 'length' }],
  ['ends with no finish reason', { end: 'silent' }],
  ['ends in an error frame', { end: 'error-frame' }],
  ['ends in garbage', { end: 'garbage' }],
  ['loses its connection', { end: 'reset' }],
  ['is empty', { text: ' ' }],
  ['is all reasoning', { text: '<think>Let me see.' }],
])('a reply that %s is a model failure', async (_, reply) => {
  const { model, server } = await hostedModelOnMock();
  server.next('follow-up', reply);
  await expect(ask(model)).rejects.toThrow(ModelFailure);
});

test('a server that is down is a model failure', async () => {
  const { model, server } = await hostedModelOnMock();
  await server.close();
  await expect(ask(model)).rejects.toThrow(ModelFailure);
});

test.each([{ status: 500 }, { end: 'error-frame' }])(
  'the failure after %o holds no study content',
  async (reply) => {
    const { model, server } = await hostedModelOnMock();
    server.next('follow-up', reply);
    await expect(ask(model)).rejects.toSatisfy((error) => !inspect(error).includes('private question'));
  },
);

test.each([
  ['MODEL_FIRST_WORD_SECONDS', { text: [], end: 'hang' }, 'did not start'],
  ['MODEL_SILENCE_SECONDS', { end: 'hang' }, 'fell silent'],
  ['MODEL_REPLY_SECONDS', { wordMs: 1000 }, 'did not finish'],
])('%s ends a reply that passes it', async (setting, reply, message) => {
  const { model, server } = await hostedModelOnMock({ [setting]: 0.05 });
  server.next('follow-up', reply);
  await expect(ask(model)).rejects.toThrow(message);
});

test('aborting rejects the call and hangs up on the model', async () => {
  const { model, server } = await hostedModelOnMock();
  const cancel = new AbortController();
  server.next('follow-up', { end: 'hang' });
  await expect(ask(model, { signal: cancel.signal }, () => cancel.abort())).rejects.toThrow('aborted');
  await expect.poll(() => server.requests[0].state).toBe('disconnected');
});

test('a looping model is hung up on before its token cap', async () => {
  const { model, server } = await hostedModelOnMock();
  server.next('follow-up', { loop: ' and so we check again,' });
  await expect(ask(model)).rejects.toThrow('repeated itself');
  await expect.poll(() => server.requests[0].state).toBe('disconnected');
});

test.each([
  ['in its own field', { reasoning: 'Maybe 9.', text: 'Divide by 3.' }],
  ['between tags', '<think>Maybe 9.</think>\nDivide by 3.'],
  ['with only a closing tag', 'Maybe 9.\n</think>\n\nDivide by 3.'],
])('reasoning %s is dropped', async (_, reply) => {
  const { model, server } = await hostedModelOnMock();
  server.next('follow-up', reply);
  expect(await ask(model)).toBe('Divide by 3.');
});

test('once a server has sent unopened reasoning, even long reasoning stays out of drafts', async () => {
  const { model, server } = await hostedModelOnMock();
  const drafts = [];
  server.next('follow-up', 'Hmm.</think>Yes.', `${'Maybe it is nine. '.repeat(10)}</think>Divide by 3.`);
  await ask(model);
  await ask(model, {}, (draft) => drafts.push(draft));
  expect(drafts).toEqual([]);
});

test('NUL and lone surrogates are dropped, while an emoji sent in halves stays whole', async () => {
  const { model, server } = await hostedModelOnMock();
  server.next('follow-up', { text: ['Go\0od \udc00', '\ud83d', '\ude00'] });
  expect(await ask(model)).toBe('Good 😀');
});
