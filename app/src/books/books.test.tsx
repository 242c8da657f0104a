import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { aBookOf, topics } from '../../../test/screens/given';
import { aLearner, server } from '../../../test/screens/server';
import { fill, find, openAppAs, openResultAs, openTab, query, tap } from '../../../test/screens/steps';

async function openBookOf(titles: string[]) {
  const learner = await aLearner();
  const { book, explanations } = await aBookOf(learner, titles);
  await Promise.all(explanations.map(({ id }) => learner.quiz(id)));
  const phone = await openAppAs(learner);
  await openTab('Books');
  await tap('Maths');
  const onServer = () => learner.get(`/books/${book.id}`);
  const titlesOnServer = async () => (await onServer()).pages.map((page) => page.titleSnapshot);
  return { learner, phone, onServer, titlesOnServer };
}

test('a book can be renamed', async () => {
  const { onServer } = await openBookOf([]);
  await tap('Rename book');
  await fill('Book title', ' Algebra ');
  await tap('Save');
  await waitFor(async () => expect((await onServer()).title).toBe('Algebra'));
});

test('deleting a book leaves its explanations', async () => {
  const { learner } = await openBookOf(['Tides']);
  await tap('Delete book');
  await tap('Delete');
  expect(await screen.findByText('No books yet')).toBeOnTheScreen();
  await waitFor(async () => expect((await learner.get('/sync')).books).toEqual([]));
  expect((await learner.get('/explanations')).items).toHaveLength(1);
});

test('a page can be moved', async () => {
  const { titlesOnServer } = await openBookOf(['Tides', 'Magnets', 'Lenses']);
  await tap('Reorder or remove');
  await tap('Move up: Lenses');
  await waitFor(async () => expect(await titlesOnServer()).toEqual(['Tides', 'Lenses', 'Magnets']));
});

test('a page can be removed', async () => {
  const { titlesOnServer } = await openBookOf(['Tides', 'Magnets']);
  await tap('Reorder or remove');
  await tap('Remove from book: Tides');
  await waitFor(async () => expect(await titlesOnServer()).toEqual(['Magnets']));
});

test('a book is read page after page', async () => {
  await openBookOf(['Tides', 'Magnets']);
  await tap('Read');
  await find('Tides', 'heading');
  await tap('Next page');
  expect(await find('Magnets', 'heading')).toBeOnTheScreen();
  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
});

test('offline, the PDF can add practice sheets with the key at the back', async () => {
  const { phone } = await openBookOf(['Tides']);
  phone.setOnline(false);
  await tap('Practice sheets in the PDF', 'switch');
  await tap('Export PDF');
  await waitFor(() => expect(phone.sharedPdfs).toHaveLength(1));
  const pages = await server.pdfPages(phone.sharedPdfs[0].html);
  expect(pages[2]).toMatch(/Practice.*why must each step/is);
  expect(pages.at(-1)).toMatch(/Answer key.*To keep the two sides equal/is);
});

test('a new book can be started from a Result, with that page in it', async () => {
  await openResultAs(await aLearner());
  await tap('Save to book');
  await tap('New book');
  await fill('Book title', 'Algebra');
  await tap('Create book');
  expect(await find('Save to book, Saved in Algebra')).toBeOnTheScreen();
});

test('a book does not take the same explanation twice', async () => {
  const learner = await aLearner();
  await aBookOf(learner, ['Tides']);
  await openAppAs(learner);
  await tap('Tides');
  await tap('Save to book');
  expect(await find('Maths, Already in this book')).toBeDisabled();
});

test('a third book on free shows the upgrade prompt', async () => {
  const learner = await aLearner();
  await Promise.all([learner.createBook('Maths'), learner.createBook('Physics')]);
  await openAppAs(learner);
  await openTab('Books');
  await find('Physics');
  await tap('New book');
  expect(await find('Go Premium')).toBeOnTheScreen();
});

test('after expiry, a page past the twentieth can be read but not changed', async () => {
  const learner = await aLearner({ premium: true });
  await aBookOf(learner, topics(21));
  await server.advanceClock({ days: 32 });
  await openAppAs(learner);
  await openTab('Books');
  await tap('Maths');
  await tap('Reorder or remove');

  expect(await find('Move down: Topic 20')).toBeDisabled();
  expect(query('Remove from book: Topic 21')).not.toBeOnTheScreen();
  await tap('Topic 21, Read-only on the free plan');
  expect(await screen.findByText('Page 21 of 21')).toBeOnTheScreen();
});

test('a book that the server refuses is undone, with the reason', async () => {
  const learner = await aLearner();
  const phone = await openAppAs(learner);
  phone.setOnline(false);
  await openTab('Books');
  await tap('New book');
  await fill('Book title', 'Chemistry');
  await tap('Create book');
  await find('Chemistry');

  await Promise.all([learner.createBook('Maths'), learner.createBook('Physics')]);
  phone.setOnline(true);
  expect(await screen.findByText(/The free plan has no room for this book/)).toBeOnTheScreen();
  await tap('OK');
  await find('Physics');
  expect(query('Chemistry')).not.toBeOnTheScreen();
});
