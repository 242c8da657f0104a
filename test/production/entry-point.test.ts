import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { keyedHash } from '../../server/src/auth/keyed-hash';
import { openDatabase } from '../../server/src/db/database';
import { createLog } from '../../server/src/log';
import { createHttpClient, outcomeOf } from '../support/http-client';
import { pagePhoto } from '../support/page-images';
import { startProcess } from '../support/server-process';
import { tablesHolding } from '../support/stored-data';
import { signIn } from '../support/test-learner';
import { productionSetup } from './production-setup';

const { env, model, startListening } = await productionSetup();
const server = await startListening({ TRUST_PROXY: 'loopback' });

const grantPremium = (...args) =>
  startProcess('server/src/grant-premium.ts', { DATABASE_URL: env.DATABASE_URL }, args);

test('the health check answers', async () => {
  expect(await createHttpClient(server.url).get('/health')).toEqual({ status: 'ok' });
});

test('a learner signs in with a code that came by SMTP', async () => {
  const learner = await signIn(server, { email: 'noor@example.test' });
  expect(await learner.get('/me')).toMatchObject({ email: 'noor@example.test', isPremium: false });
});

test('a photo is read and explained by the hosted model', async () => {
  const learner = await signIn(server);
  const captureId = randomUUID();
  await learner.put(`/captures/${captureId}/photos/0`, await pagePhoto());
  expect(await learner.explain({ captureId, imageCount: 1 })).toMatchObject({ status: 'done' });
  expect(model.requests.flatMap(({ images }) => images)).not.toEqual([]);
});

test('upload URLs are on PUBLIC_URL', async () => {
  const learner = await signIn(server);
  const captureId = randomUUID();
  expect(await learner.post('/upload-url', { captureId, index: 0 })).toEqual({
    url: `https://homework.test/captures/${captureId}/photos/0`,
  });
});

test('premium is not given away', async () => {
  const learner = await signIn(server);
  expect(await learner.get('/subscription/offers')).toEqual({ offers: [] });
  expect(await outcomeOf(learner.goPremium())).toBe('purchases_unavailable');
  expect(await learner.post('/subscription/restore')).toMatchObject({ isPremium: false });
});

test('ad runs are not given away', async () => {
  const learner = await signIn(server);
  expect(await outcomeOf(learner.watchAd())).toBe('ads_unavailable');
  expect(await learner.get('/quota')).toMatchObject({ adsOffered: false, runsLeft: 5 });
});

test('an operator grants premium with one command', async () => {
  const learner = await signIn(server);
  expect(await grantPremium(learner.email.toUpperCase(), 'annual').exited).toBe(0);
  expect(await learner.get('/me')).toMatchObject({ isPremium: true, premiumPlan: 'annual' });
});

test('granting premium to an unknown address says so', async () => {
  const command = grantPremium('nobody@example.test', 'monthly', '7');
  expect(await command.exited).toBe(1);
  expect(command.output()).toContain('nobody@example.test has no account');
});

test('behind a trusted proxy, limits count by the address that it forwards', async () => {
  await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '127.0.0.9' },
    body: JSON.stringify({ email: 'pupil@example.test' }),
  });
  await using db = openDatabase(env.DATABASE_URL, 1, createLog('silent'));
  expect(await tablesHolding(db, keyedHash({ jwtSecret: env.JWT_SECRET }, '127.0.0.9'))).toEqual([
    'public.rate_limits',
  ]);
});

test('the log holds no question or address, even when the model’s error quotes the prompt', async () => {
  const learner = await signIn(server);
  model.always(() => ({ status: 500 }));
  onTestFinished(() => model.always());
  const { id } = await learner.explain({ typedText: 'What is a hypotenuse?' });
  await server.printed(new RegExp(`${id}.*The model failed`));
  expect(server.output()).not.toMatch(/hypotenuse|example\.test/);
});
