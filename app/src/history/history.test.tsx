import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aBookOf, explainAll, markDaysAgo } from '../../../test/screens/given';
import { aLearner } from '../../../test/screens/server';
import {
  fill,
  find,
  goBack,
  openAppAs,
  openTab,
  pullToRefresh,
  query,
  tap,
} from '../../../test/screens/steps';

async function openHistoryOf(titles: string[]) {
  const learner = await aLearner();
  await explainAll(learner, titles);
  const phone = await openAppAs(learner);
  await openTab('History');
  await find(titles[0]);
  return { learner, phone };
}

test('search finds a word that is only in the explanation', async () => {
  const learner = await aLearner();
  await learner.explain({ typedText: 'Tides', level: 'simple' });
  await learner.explain({ typedText: 'Magnets', level: 'detailed' });
  await openAppAs(learner);
  await openTab('History');
  await find('Tides');
  await fill('Search', 'Inverse');
  await waitFor(() => expect(query('Tides')).not.toBeOnTheScreen());
  expect(await find('Magnets')).toBeOnTheScreen();
});

test.each([
  ['in any case and without accents', ' THEOREME ', 'Le théorème de Thalès'],
  ['inside Japanese', '方程式', '一次方程式の解き方'],
])('offline, search finds titles %s', async (_name, typed, title) => {
  const { phone } = await openHistoryOf([title, 'Tides']);
  phone.setOnline(false);
  await fill('Search', typed);
  await waitFor(() => expect(query('Tides')).not.toBeOnTheScreen());
  expect(await find(title)).toBeOnTheScreen();
});

test('the Bookmarks filter lists only what was bookmarked', async () => {
  await openHistoryOf(['Tides', 'Magnets']);
  await tap('Magnets');
  await tap('Bookmark');
  await goBack();
  await tap('Bookmarks', 'radio');
  expect(await find('Magnets')).toBeOnTheScreen();
  expect(query('Tides')).not.toBeOnTheScreen();
});

test('a row can be deleted without a swipe, and its book page and marks go with it', async () => {
  const learner = await aLearner();
  const { explanations } = await aBookOf(learner, ['Tides']);
  await markDaysAgo(learner, explanations[0].id, 1);
  const phone = await openAppAs(learner);
  await find('Due today: 1');
  phone.setOnline(false);

  await fireEvent(await find('Tides'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await tap('Delete');
  expect(await find('Due today: 0')).toBeOnTheScreen();
  await openTab('Books');
  expect(await find('Maths, 0 pages')).toBeOnTheScreen();
});

test('an explanation that is deleted from its Result goes from the server too', async () => {
  const { learner } = await openHistoryOf(['Tides']);
  await tap('Tides');
  await tap('Delete from history');
  await tap('Delete');
  await waitFor(async () => expect((await learner.get('/explanations')).items).toEqual([]));
});

test('an explanation that was never opened here is readable after a cold start offline', async () => {
  const { phone } = await openHistoryOf(['Tides']);
  phone.setOnline(false);
  await phone.restartApp();
  await tap('Tides');
  expect(await screen.findByText('The idea')).toBeOnTheScreen();
});

test('a pull to refresh that fails says so', async () => {
  const { phone } = await openHistoryOf(['Tides']);
  phone.loses = { requests: /./ };
  await pullToRefresh();
  expect(await screen.findByText("Couldn't reach the server")).toBeOnTheScreen();
});
