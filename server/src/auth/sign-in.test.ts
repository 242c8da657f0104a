import { randomUUID } from 'node:crypto';
import { Language } from '@homework/core';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createHttpClient, outcomeOf, race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { tablesHolding } from '../../../test/support/stored-data';
import { signIn } from '../../../test/support/test-learner';
import { newCode } from './sign-in-codes';

const server = await serverForFile();
const visitor = createHttpClient(server.url);

const newAddress = () => `${randomUUID()}@example.test`;
const enter = (email, code) => visitor.post('/auth/session', { email, code, timeZone: 'UTC' });
const otherThan = (code) => (code === '111111' ? '222222' : '111111');

async function askForCode(email = newAddress()) {
  await visitor.post('/auth/code', { email });
  return { email, code: server.mailer.codeFor(email) };
}

test('a new account has five runs, no history and no books', async () => {
  const learner = await signIn(server);
  expect(await learner.runsLeft()).toBe(5);
  expect(await learner.get('/explanations')).toEqual({ items: [], next: null });
  expect(await learner.get('/books')).toEqual({ items: [] });
});

test('a new account starts in the language closest to the phone’s', async () => {
  const learner = await signIn(server, { language: 'pt-PT' });
  expect(await learner.get('/me')).toMatchObject({ displayLanguage: 'pt-BR' });
});

test('each language has its own sign-in email', async () => {
  for (const language of Language.options)
    await visitor.post('/auth/code', { email: newAddress(), language });
  const subjects = server.mailer.sent.slice(-8).map(({ subject }) => subject);
  expect(new Set(subjects).size).toBe(8);
});

test('case and stray spaces in an address lead to the same account', async () => {
  const first = await signIn(server, { email: 'mina@example.test' });
  const second = await signIn(server, { email: ' Mina@Example.TEST ' });
  expect(second.userId).toBe(first.userId);
});

test('a pasted code may have spaces and full-width digits', async () => {
  const { email, code } = await askForCode();
  const pasted = [...code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');
  expect(await outcomeOf(enter(email, pasted))).toBe('accepted');
});

test('a code keeps its leading zeros', () => {
  expect(
    range(500)
      .map(newCode)
      .filter((code) => code.length !== 6),
  ).toEqual([]);
});

test.each([
  [9, 'accepted'],
  [10, 'expired_code'],
])('after %i minutes a code gives: %s', async (minutes, outcome) => {
  const { email, code } = await askForCode();
  server.clock.advance({ minutes });
  expect(await outcomeOf(enter(email, code))).toBe(outcome);
});

test('the first code still works after a second was asked for', async () => {
  const { email, code } = await askForCode();
  await askForCode(email);
  expect(await outcomeOf(enter(email, code))).toBe('accepted');
});

test('signing in spends every code of the address', async () => {
  const { email, code } = await askForCode();
  await enter(email, (await askForCode(email)).code);
  expect(await outcomeOf(enter(email, code))).toBe('expired_code');
});

test('a code allows five wrong tries, even when they come at once', async () => {
  const { email, code } = await askForCode();
  expect(await race(8, () => enter(email, otherThan(code)))).toEqual({ wrong_code: 5, too_many_tries: 3 });
});

test.each([
  [1, 'too_many_tries'],
  [10, 'accepted'],
])('a new code, %i minutes after five wrong tries, gives: %s', async (minutes, outcome) => {
  const { email, code } = await askForCode();
  await race(5, () => enter(email, otherThan(code)));
  server.clock.advance({ minutes });
  expect(await outcomeOf(enter(email, (await askForCode(email)).code))).toBe(outcome);
});

test('asking for a code stores neither the address nor the code', async () => {
  const { email, code } = await askForCode();
  expect(await tablesHolding(server.db, email)).toEqual([]);
  expect(await tablesHolding(server.db, code)).not.toContain('public.sign_in_codes');
});

test('an address gets ten codes an hour', async () => {
  const email = newAddress();
  expect(await race(11, () => askForCode(email))).toEqual({ accepted: 10, rate_limited: 1 });
});

test('signing out ends that token and no other', async () => {
  const phone = await signIn(server);
  const tablet = await signIn(server, { email: phone.email });
  await phone.delete('/auth/session');
  expect(await outcomeOf(phone.get('/me'))).toBe('unauthorized');
  expect(await outcomeOf(tablet.get('/me'))).toBe('accepted');
});

test('a token expires after 400 days', async () => {
  const learner = await signIn(server);
  server.clock.advance({ days: 400, seconds: 1 });
  await expect(learner.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('a token that was cut short is refused', async () => {
  const { token } = await signIn(server);
  expect(await outcomeOf(createHttpClient(server.url, token.slice(0, -4)).get('/me'))).toBe('unauthorized');
});
