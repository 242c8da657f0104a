import { expect, test } from 'vitest';
import { outcomeOf, race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

test('a purchase can be restored on another device', async () => {
  const phone = await signIn(server, { premium: true });
  const tablet = await signIn(server, { email: phone.email });
  expect(await tablet.post('/subscription/restore')).toMatchObject({
    isPremium: true,
    premiumPlan: 'monthly',
  });
});

test('a repeated purchase changes nothing', async () => {
  const learner = await signIn(server);
  const purchase = () => learner.post('/subscription/purchase', { plan: 'annual' });
  expect(await purchase()).toEqual(await purchase());
});

test.each([
  { premium: false, characters: 300, outcome: 'accepted' },
  { premium: false, characters: 301, outcome: 'text_too_long' },
  { premium: true, characters: 1000, outcome: 'accepted' },
  { premium: true, characters: 1001, outcome: 'text_too_long' },
])(
  '$characters typed characters with premium $premium: $outcome',
  async ({ premium, characters, outcome }) => {
    const learner = await signIn(server, { premium });
    const typedText = `${'m'.repeat(characters - 1)}🧑🏿‍🏫`;
    expect(await outcomeOf(learner.explain({ typedText }))).toBe(outcome);
  },
);

test.each([
  { premium: false, imageCount: 2 },
  { premium: true, imageCount: 4 },
])('$imageCount photos with premium $premium are too many', async ({ premium, imageCount }) => {
  const learner = await signIn(server, { premium });
  expect(await outcomeOf(learner.submit({ imageCount }))).toBe('too_many_photos');
});

test('High-Precision needs premium', async () => {
  const learner = await signIn(server);
  expect(await outcomeOf(learner.submit({ highPrecision: true }))).toBe('premium_required');
});

test('limits return with the first run after expiry', async () => {
  const learner = await signIn(server, { premium: true });
  server.clock.advance({ days: 30 });
  expect(await learner.get('/me')).toMatchObject({ isPremium: false, premiumPlan: null });
  expect(await outcomeOf(learner.submit({ typedText: 'm'.repeat(301) }))).toBe('text_too_long');
});

test('premium runs do not use up the free ones of the day on which premium ends', async () => {
  const learner = await signIn(server, { premium: true });
  server.clock.advance({ days: 30, hours: -1 });
  await race(6, () => learner.explain());
  server.clock.advance({ hours: 2 });
  expect(await learner.runsLeft()).toBe(5);
});

test('after expiry, another angle on a High-Precision explanation is an ordinary run', async () => {
  const learner = await signIn(server, { premium: true });
  const parent = await learner.explain({ highPrecision: true, typedText: 'm'.repeat(900) });
  server.clock.advance({ days: 30 });
  expect(await learner.explain({ parentExplanationId: parent.id })).toMatchObject({
    status: 'done',
    highPrecision: false,
  });
});
