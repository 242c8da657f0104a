import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { spendRuns } from '../../../test/screens/given';
import { aLearner, server } from '../../../test/screens/server';
import { find, openAppAs, query, tap } from '../../../test/screens/steps';

async function openQuotaSheet(traits?: object) {
  const learner = await aLearner();
  await spendRuns(learner);
  const phone = await openAppAs(learner, traits);
  await tap('Runs left today: 0');
  return { learner, phone };
}

test('a skipped ad grants nothing', async () => {
  const { learner } = await openQuotaSheet();
  await tap('Watch ad for 1 run');
  await tap('Skip');
  expect(await screen.findByText(/The ad was skipped/)).toBeOnTheScreen();
  expect(await learner.runsLeft()).toBe(0);
});

test('a granted ad run is reported', async () => {
  const { learner } = await openQuotaSheet();
  await tap('Watch ad for 1 run');
  await tap('Watch to the end');
  await waitFor(async () => expect(await server.eventsOf(learner.userId)).toEqual(['ad_run_granted']));
});

test('an ad that ends offline still grants its run later', async () => {
  const { learner, phone } = await openQuotaSheet();
  await tap('Watch ad for 1 run');
  await find('Watch to the end');
  phone.setOnline(false);
  await tap('Watch to the end');
  await screen.findByText(/Your run will be added/);
  phone.setOnline(true);
  await waitFor(async () => expect(await learner.runsLeft()).toBe(1));
});

test('an ad still grants its run if the app is killed on bad signal as it ends', async () => {
  const { phone } = await openQuotaSheet({ loses: { requests: /redeem$/ } });
  await tap('Watch ad for 1 run');
  await tap('Watch to the end');
  phone.killApp();
  phone.loses = {};
  await phone.restartApp();
  expect(await find('Runs left today: 1')).toBeOnTheScreen();
});

test('a build with no ad network offers no ad', async () => {
  await openQuotaSheet({ hasAdNetwork: false });
  await find('Go Premium');
  expect(query('Watch ad for 1 run')).not.toBeOnTheScreen();
});

test('the paywall shows both plans, the annual saving and the fair-use ceiling', async () => {
  await openAppAs(await aLearner());
  await tap('Runs left today: 5');
  expect(await find('Monthly, $7.99 a month', 'radio')).toBeOnTheScreen();
  expect(await find('Annual, $59.99 a year, Save 37%', 'radio')).toBeOnTheScreen();
  expect(screen.getByText(/fair-use ceiling of 200 a day/)).toBeOnTheScreen();
});

test('showing the paywall is reported', async () => {
  const learner = await aLearner();
  await openAppAs(learner);
  await tap('Runs left today: 5');
  await waitFor(async () => expect(await server.eventsOf(learner.userId)).toEqual(['paywall_shown']));
});

test('the chosen plan is the one that is bought', async () => {
  const learner = await aLearner();
  await openAppAs(learner);
  await tap('Runs left today: 5');
  await tap('Monthly', 'radio');
  await tap('Subscribe monthly');
  await screen.findByText('You have Premium');
  expect(await learner.get('/me')).toMatchObject({ isPremium: true, premiumPlan: 'monthly' });
});

test('Restore finds a plan that was bought on another device', async () => {
  const learner = await aLearner();
  await openAppAs(learner);
  await learner.goPremium();
  await tap('Settings');
  await tap('Restore purchases');
  await tap('OK');
  expect(await screen.findByText('You have Premium')).toBeOnTheScreen();
});

test.each([
  ['still holds after two days', 2, '0/1000'],
  ['has lapsed after four days', 4, '0/300'],
])('offline, premium %s', async (_name, days, counter) => {
  const phone = await openAppAs(await aLearner({ premium: true }));
  phone.setOnline(false);
  phone.clock.advance({ days });
  await phone.restartApp();
  expect(await screen.findByText(counter)).toBeOnTheScreen();
});

test('the free limits return at the first launch after expiry', async () => {
  const phone = await openAppAs(await aLearner({ premium: true }));
  await server.advanceClock({ days: 32 });
  await phone.restartApp();
  expect(await screen.findByText('0/300')).toBeOnTheScreen();
  expect(await find('Runs left today: 5')).toBeOnTheScreen();
});

test('a phone whose clock is a day ahead shows the runs that the server counts', async () => {
  const learner = await aLearner();
  await spendRuns(learner, 2);
  const phone = await openAppAs(learner);
  phone.clock.advance({ days: 1 });
  await phone.restartApp();
  expect(await find('Runs left today: 3')).toBeOnTheScreen();
});

test('offline, a new day shows a full allowance', async () => {
  const { phone } = await openQuotaSheet();
  phone.setOnline(false);
  phone.clock.advance({ days: 1 });
  await phone.restartApp();
  expect(await find('Runs left today: 5')).toBeOnTheScreen();
});
