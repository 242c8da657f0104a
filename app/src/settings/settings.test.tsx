import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { dateInDays, explainAll, markDaysAgo, topics } from '../../../test/screens/given';
import { aLearner, server } from '../../../test/screens/server';
import {
  fill,
  find,
  goBack,
  openAppAs,
  openResultAs,
  query,
  signInOnScreen,
  submitPhoto,
  tap,
} from '../../../test/screens/steps';
import { TRANSLATIONS } from '../i18n/translations';

test('a new language is used by the screens and by the next explanation', async () => {
  const { home, capture, result } = TRANSLATIONS.ja;
  await openAppAs(await aLearner());
  await tap('Settings');
  await tap('Language');
  await tap('日本語', 'radio');
  await goBack();
  await goBack();
  await fill(home.type, '潮の満ち引き');
  await tap(capture.submit);
  await find(result.showAnswer);
  expect(await server.modelCalls('explain')).toMatchObject([{ request: { language: 'ja' } }]);
});

test('Capture starts at the default level', async () => {
  await openAppAs(await aLearner());
  await tap('Settings');
  await tap('Simple', 'radio');
  await goBack();
  await tap('Capture');
  expect(await find('Simple', 'radio')).toBeChecked();
});

test("the phone's time zone is sent at launch", async () => {
  const learner = await aLearner();
  await openAppAs(learner, { timeZone: 'Asia/Seoul' });
  expect((await learner.get('/me')).timeZone).toBe('Asia/Seoul');
});

test('a reminder is scheduled ahead, at the chosen time, for the first day with something due', async () => {
  const learner = await aLearner();
  for (const { id } of await explainAll(learner, topics(2))) await markDaysAgo(learner, id, 0);
  const phone = await openAppAs(learner);
  await tap('Settings');
  await tap('Review reminders', 'switch');
  await fill('Reminder time', '20:15');
  const first = { at: new Date(`${dateInDays(1)}T20:15`), body: '2 pages are due today.' };
  await waitFor(() => expect(phone.reminders[0]).toMatchObject(first));
});

test('reminders stay off when notifications are denied, and the screen says why', async () => {
  await openAppAs(await aLearner(), { allowsNotifications: false });
  await tap('Settings');
  await tap('Review reminders', 'switch');
  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
  expect(await find('Review reminders', 'switch')).not.toBeChecked();
});

test('signing out ends the session and leaves nothing on the phone', async () => {
  const learner = await aLearner();
  const { phone } = await openResultAs(learner);
  await goBack();
  await tap('Settings');
  await tap('Sign out');
  await find('Email me a code');
  expect(await phone.storage.getAllKeys()).toEqual([]);
  await waitFor(() => expect(learner.get('/me')).rejects.toBeDefined());
});

test('signing out with unsent work asks first', async () => {
  const phone = await openAppAs(await aLearner());
  phone.setOnline(false);
  await submitPhoto(phone);
  await screen.findByText('Will send when online');
  await goBack();
  await tap('Settings');
  await tap('Sign out');
  expect(await screen.findByText('Some work has not been sent')).toBeOnTheScreen();
});

async function expireWithUnsentBookmark() {
  const learner = await aLearner();
  const { phone, explanation } = await openResultAs(learner);
  phone.setOnline(false);
  await tap('Bookmark');
  await learner.delete('/auth/session');
  phone.setOnline(true);
  await screen.findByText(/Please sign in again/);
  return { email: learner.email, explanation };
}

test('an expired session keeps the outbox for the same learner', async () => {
  const { email, explanation } = await expireWithUnsentBookmark();
  await signInOnScreen(email);
  await find('Capture');
  const again = await aLearner({ email });
  await waitFor(async () =>
    expect((await again.get(`/explanations/${explanation.id}`)).bookmarked).toBe(true),
  );
});

test("a second learner on the phone sees none of the first one's history", async () => {
  const { explanation } = await expireWithUnsentBookmark();
  await signInOnScreen('sibling@example.test');
  await find('Runs left today: 5');
  expect(query(explanation.title)).not.toBeOnTheScreen();
});

test('Delete my records empties the server and the phone', async () => {
  const learner = await aLearner();
  const phone = await openAppAs(learner);
  await submitPhoto(phone);
  await find('Show answer');
  await goBack();
  await tap('Settings');
  await tap('Delete my records');
  await tap('Delete');
  await find('Email me a code');
  expect(await server.photoCountOf(learner.userId)).toBe(0);
  expect(phone.files.size).toBe(0);
  await waitFor(async () => expect(await phone.storage.getAllKeys()).toEqual([]));
});

test('Delete my records empties the phone even when the reply is lost', async () => {
  const phone = await openAppAs(await aLearner(), { loses: { replies: /^DELETE \/me$/ } });
  await tap('Settings');
  await tap('Delete my records');
  await tap('Delete');
  await waitFor(async () => expect(await phone.storage.getAllKeys()).toEqual([]));
});

test('a phone wipes its copy when the account was deleted on another', async () => {
  const learner = await aLearner();
  const { phone } = await openResultAs(learner);
  await learner.delete('/me');
  await phone.restartApp();
  await find('Email me a code');
  expect(await phone.storage.getAllKeys()).toEqual([]);
});
