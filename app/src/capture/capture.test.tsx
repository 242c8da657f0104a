import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { spendRuns } from '../../../test/screens/given';
import { aLearner, server } from '../../../test/screens/server';
import { fill, find, goBack, openAppAs, openTab, photograph, query, tap } from '../../../test/screens/steps';
import { cannedWorksheet } from '../../../test/support/canned-lessons';

async function openCapture(options?: { premium: boolean }) {
  const learner = await aLearner(options);
  const phone = await openAppAs(learner);
  await tap('Capture');
  return { learner, phone };
}

const untilRead = (times: number) =>
  waitFor(async () => expect(await server.modelCalls('recognize')).toHaveLength(times));

test('a denied camera is explained, and the gallery stays available', async () => {
  const { phone } = await openCapture();
  phone.nextPick = { status: 'camera_denied' };
  await tap('Camera');
  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(await find('Gallery')).toBeEnabled();
});

test('the level and the note reach the model', async () => {
  const { phone } = await openCapture();
  await photograph(phone);
  await tap('Detailed', 'radio');
  await fill('Note (optional)', ' Why divide? ');
  await tap('Submit');
  await find('Show answer');
  expect(await server.modelCalls('explain')).toMatchObject([
    { request: { level: 'detailed', note: 'Why divide?' } },
  ]);
});

test('a photo is read as soon as it is cropped, for no run', async () => {
  const { learner, phone } = await openCapture();
  await photograph(phone);
  await untilRead(1);
  expect(await learner.runsLeft()).toBe(5);
});

test('Submit neither sends nor reads the photo again', async () => {
  const { phone } = await openCapture();
  await photograph(phone);
  await untilRead(1);
  await tap('Submit');
  await find('Show answer');
  expect(await server.modelCalls('recognize')).toHaveLength(1);
  expect(phone.calls.filter((call) => call.startsWith('PUT'))).toHaveLength(1);
});

test('a photo that the server swept meanwhile is sent again at Submit', async () => {
  const { phone } = await openCapture();
  await photograph(phone);
  await untilRead(1);
  await server.advanceClock({ hours: 2 });
  await server.sweep();
  await tap('Submit');
  expect(await find('Show answer')).toBeOnTheScreen();
});

test('a blank photo is caught before Submit', async () => {
  const { phone } = await openCapture();
  await photograph(phone, '');
  expect(await screen.findByText(/Couldn't read this/)).toBeOnTheScreen();
});

test('Retake makes room for a new photo in the place of an unreadable one', async () => {
  const { phone } = await openCapture();
  await photograph(phone, '');
  await tap('Retake');
  expect(await find('Camera')).toBeOnTheScreen();
});

test('a file that is no image is refused with the cause', async () => {
  const { phone } = await openCapture();
  phone.nextPick = { status: 'picked', uri: phone.addTemporaryFile(Buffer.from('Dear diary')) };
  await tap('Gallery');
  expect(await screen.findByText(/can't be read as an image/)).toBeOnTheScreen();
  expect(await find('Submit')).toBeDisabled();
});

test('a removed photo is deleted from the server', async () => {
  const { learner, phone } = await openCapture();
  await photograph(phone);
  await untilRead(1);
  await tap('Remove photo 1');
  await waitFor(async () => expect(await server.photoCountOf(learner.userId)).toBe(0));
});

test('an abandoned photo is deleted from the server, once the learner agrees to leave', async () => {
  const { learner, phone } = await openCapture();
  await photograph(phone);
  await untilRead(1);
  await goBack();
  await tap('Discard');
  await waitFor(async () => expect(await server.photoCountOf(learner.userId)).toBe(0));
});

test('only the photos that are left are explained', async () => {
  const { phone } = await openCapture({ premium: true });
  await photograph(phone, 'The first page');
  await photograph(phone, 'The second page');
  await untilRead(2);
  await tap('Remove photo 1');
  await tap('Submit');
  await find('Show answer');
  const [, secondPhoto] = await server.modelCalls('recognize');
  const [{ request }] = await server.modelCalls('explain');
  expect(request.pageText).toBe(cannedWorksheet(secondPhoto.request));
});

test('with no run left a photo stays on the phone, and Submit shows the Quota sheet', async () => {
  const learner = await aLearner();
  await spendRuns(learner);
  const phone = await openAppAs(learner);
  await tap('Capture');
  await tap('Close');
  await photograph(phone);
  await tap('Submit');
  expect(await find('Watch ad for 1 run')).toBeOnTheScreen();
  expect(phone.calls).not.toContain('POST /upload-url');
});

test('High-Precision is locked on free', async () => {
  await openCapture();
  await tap('High-Precision');
  expect(await find('Go Premium')).toBeOnTheScreen();
});

test('switching to High-Precision has the larger model read the photo anew', async () => {
  const { phone } = await openCapture({ premium: true });
  await photograph(phone);
  await untilRead(1);
  await tap('High-Precision', 'switch');
  await tap('Submit');
  await find('Show answer');
  expect(await server.modelCalls('recognize')).toMatchObject([
    { highPrecision: false },
    { highPrecision: true },
  ]);
});

test('Check my work points at the slip and keeps the correction covered', async () => {
  await openCapture();
  await tap('Check my work', 'radio');
  await fill('Note or typed question', '3x + 5 = 20, so 3x = 25');
  await tap('Submit');
  expect(await screen.findByText('One step needs another look.')).toBeOnTheScreen();
  expect(screen.getByText('The first slip')).toBeOnTheScreen();
  expect(query('x = 5', 'img')).not.toBeOnTheScreen();
});

test('Help a child gives the parent questions to ask', async () => {
  const { phone } = await openCapture();
  await photograph(phone);
  await tap('Help a child', 'radio');
  await tap('Submit');
  expect(await screen.findByText('Three questions to ask')).toBeOnTheScreen();
});

test('a double tap on Submit starts one run', async () => {
  const { learner, phone } = await openCapture();
  await photograph(phone);
  const submit = await screen.findByRole('button', { name: 'Submit', disabled: false });
  await fireEvent.press(submit);
  await fireEvent.press(submit);
  await find('Show answer');
  expect(await learner.runsLeft()).toBe(4);
});

test('when premium ends with two photos on screen, Submit offers the upgrade and keeps them', async () => {
  const { phone } = await openCapture({ premium: true });
  phone.setOnline(false);
  await photograph(phone, 'The first page');
  await photograph(phone, 'The second page');
  await server.advanceClock({ days: 32 });
  phone.setOnline(true);
  await screen.findByText('0/300');
  await tap('Submit');
  await tap('Close');
  expect(await find('Remove photo 2')).toBeOnTheScreen();
});

test('a capture that is discarded while Submit checks the quota is not sent', async () => {
  const learner = await aLearner();
  await spendRuns(learner);
  const phone = await openAppAs(learner);
  await fill('Type a question', 'Tides');
  await tap('Options');
  await learner.watchAd();

  const signal = Promise.withResolvers();
  phone.signal = signal.promise;
  await tap('Submit');
  await goBack();
  await tap('Discard');
  signal.resolve();
  await find('Runs left today: 1');
  await openTab('History');
  expect(query('Tides')).not.toBeOnTheScreen();
});

test('a retake keeps the kind of help that was asked for', async () => {
  const { phone } = await openCapture();
  await tap('Check my work', 'radio');
  await photograph(phone, '');
  await tap('Submit');
  await screen.findByText('No run was charged.');
  await tap('Retake');
  expect(await find('Check my work', 'radio')).toBeChecked();
});
