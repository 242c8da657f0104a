import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { spendRuns } from '../../../test/screens/given';
import { aLearner, server } from '../../../test/screens/server';
import {
  find,
  goBack,
  openAppAs,
  query,
  submitPhoto,
  submitQuestion,
  tap,
} from '../../../test/screens/steps';

async function openApp() {
  const learner = await aLearner();
  return { learner, phone: await openAppAs(learner) };
}

test('the explanation is shown while it is written, without its answer', async () => {
  await server.modelStalls('explain');
  await openApp();
  await submitQuestion();
  expect(await screen.findByText('Step by step')).toBeOnTheScreen();
  expect(await find('Writing…', 'progressbar')).toBeOnTheScreen();
  expect(query('Show answer')).not.toBeOnTheScreen();
});

test('a screen reader hears the progress and the finish', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await server.modelStalls('explain');
  await openApp();
  await submitQuestion();
  await waitFor(() => expect(announce).toHaveBeenCalledWith('Writing…'));
  await server.modelRecovers();
  await waitFor(() => expect(announce).toHaveBeenCalledWith('Your explanation is ready'));
});

test('Cancel gives the run back and keeps it out of History', async () => {
  await server.modelStalls('explain');
  const { learner } = await openApp();
  await submitQuestion('Tides');
  await find('Writing…', 'progressbar');
  await tap('Cancel');
  await tap('Close');
  await waitFor(async () => expect(await learner.runsLeft()).toBe(5));
  expect(query('Tides')).not.toBeOnTheScreen();
});

test('a run that finishes before its cancel arrives is shown after all', async () => {
  await server.modelStalls('explain');
  const { learner, phone } = await openApp();
  await submitQuestion();
  await find('Writing…', 'progressbar');
  phone.setOnline(false);
  await tap('Cancel');
  await server.modelRecovers();
  await learner.settled((await learner.get('/explanations')).items[0].id);
  phone.setOnline(true);
  expect(await find('Show answer')).toBeOnTheScreen();
});

test('a failed model says Busy, and Retry takes the place of the failed run', async () => {
  await server.modelFails('explain');
  const { learner } = await openApp();
  await submitQuestion();
  await screen.findByText('Busy, try again shortly');
  await server.modelRecovers();
  await tap('Retry');
  await find('Show answer');
  expect((await learner.get('/explanations')).items).toMatchObject([{ status: 'done' }]);
  expect(await learner.runsLeft()).toBe(4);
});

test('offline, a Retry waits in the place of the failed run', async () => {
  await server.modelFails('explain');
  const learner = await aLearner();
  await learner.explain({ typedText: 'Tides' });
  const phone = await openAppAs(learner);
  await tap('Tides');
  phone.setOnline(false);
  await tap('Retry');
  await tap('Done');
  expect(await find('Tides')).toHaveTextContent(/Will send when online/);
});

test('the start and the failure of a run are reported', async () => {
  await server.modelFails('explain');
  const { learner } = await openApp();
  await submitQuestion();
  await waitFor(async () =>
    expect((await server.eventsOf(learner.userId)).sort()).toEqual(['run_failed', 'run_started']),
  );
});

test('a submit that never arrives fails, and Retry sends its photo after a restart', async () => {
  const { learner, phone } = await openApp();
  phone.loses = { requests: /POST \/explain$/ };
  await submitPhoto(phone);
  await screen.findByText("Couldn't reach the server");

  phone.loses = {};
  await phone.restartApp();
  await tap(/Failed/);
  await tap('Retry');
  await find('Show answer');
  expect(await learner.runsLeft()).toBe(4);
});

test('a submit whose replies are all lost is refunded', async () => {
  await server.modelStalls('explain');
  const { learner, phone } = await openApp();
  phone.loses = { replies: /POST \/explain$/ };
  await submitQuestion();
  await find('Retry');
  await waitFor(async () => expect(await learner.runsLeft()).toBe(5));
  expect(phone.calls.filter((call) => call === 'POST /explain')).toHaveLength(3);
});

test('Retry does not charge again for an unanswered run that had finished', async () => {
  const { learner, phone } = await openApp();
  phone.loses = { replies: /./ };
  await submitQuestion();
  await find('Retry');
  phone.loses = {};
  await tap('Retry');
  await find('Show answer');
  expect(await learner.runsLeft()).toBe(4);
});

test('an app killed with its submit in flight resumes the same run', async () => {
  const { learner, phone } = await openApp();
  phone.loses = { replies: /POST \/explain$/ };
  await submitQuestion('Tides');
  await waitFor(() => expect(phone.calls).toContain('POST /explain'));
  phone.killApp();

  phone.loses = {};
  await phone.restartApp();
  await tap('Tides');
  await find('Show answer');
  expect(await learner.runsLeft()).toBe(4);
});

test('a run goes on while the app is closed, and is picked up again', async () => {
  await server.modelStalls('explain');
  const { phone } = await openApp();
  await submitQuestion('Tides');
  await find('Writing…', 'progressbar');
  await phone.restartApp();
  await tap('Tides');
  await server.modelRecovers();
  expect(await find('Show answer')).toBeOnTheScreen();
});

test("a queued capture outlives the picker's temporary file and a restart", async () => {
  const { learner, phone } = await openApp();
  phone.setOnline(false);
  await submitPhoto(phone);
  await screen.findByText('Will send when online');
  phone.clearTemporaryFiles();
  await phone.restartApp();
  await find('Your photo, Will send when online');

  phone.setOnline(true);
  expect(await find(/^Solving 2x.*Algebra/)).toBeOnTheScreen();
  expect(await learner.runsLeft()).toBe(4);
  expect(phone.files.size).toBe(0);
});

test('a queued capture that no longer fits says why, and goes once an ad makes room', async () => {
  const { learner, phone } = await openApp();
  phone.setOnline(false);
  await submitQuestion();
  await spendRuns(learner);
  phone.setOnline(true);
  expect(await screen.findByText(/You have no runs left today/)).toBeOnTheScreen();

  await tap('Get more runs');
  await tap('Watch ad for 1 run');
  await tap('Watch to the end');
  expect(await find('Show answer')).toBeOnTheScreen();
});

test('a full phone says so at Submit, and keeps what was typed', async () => {
  const { phone } = await openApp();
  phone.storage.capacity = 0;
  await submitQuestion('Tides');
  await screen.findByText("Couldn't save on this phone");
  await tap('OK');
  expect(await screen.findByLabelText('Type a question')).toHaveDisplayValue('Tides');
});

test('a queued photo that proves unreadable is not dropped without a word', async () => {
  const { phone } = await openApp();
  phone.setOnline(false);
  await submitPhoto(phone, '');
  await screen.findByText('Will send when online');
  await goBack();
  phone.setOnline(true);
  expect(await screen.findByText(/Couldn't read this/)).toBeOnTheScreen();
});

test('a waiting capture shows its photo', async () => {
  const { phone } = await openApp();
  phone.setOnline(false);
  await submitPhoto(phone);
  await screen.findByText('Will send when online');
  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

test('a waiting capture is thrown away only after a question', async () => {
  const { phone } = await openApp();
  phone.setOnline(false);
  await submitQuestion();
  await tap('Discard');
  expect(await screen.findByText('What you added here will be lost.')).toBeOnTheScreen();
});
