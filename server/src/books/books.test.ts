import { range } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { outcomeOf, race } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();

const pageIdsOf = (book) => book.pages.map(({ id }) => id);

async function explanationIds(learner, count) {
  const explanations = await Promise.all(range(count).map(() => learner.explain()));
  return explanations.map(({ id }) => id);
}

async function bookOf(learner, ids) {
  let book = await learner.createBook();
  for (const id of ids) book = await learner.addPage(book.id, id);
  return book;
}

describe('on the free plan', () => {
  let learner, book, path;
  beforeEach(async () => {
    learner = await signIn(server);
    book = await bookOf(learner, await explanationIds(learner, 2));
    path = `/books/${book.id}`;
  });

  test('a new page goes last, under its explanation’s title', async () => {
    const { id, title } = await learner.explain();
    const { pages } = await learner.addPage(book.id, id);
    expect(pages.at(-1)).toMatchObject({ explanationId: id, order: 2, titleSnapshot: title });
  });

  test('an explanation is in a book once', async () => {
    expect(await outcomeOf(learner.addPage(book.id, book.pages[0].explanationId))).toBe('already_in_book');
  });

  test('repeating the second book is not refused', async () => {
    const second = await learner.createBook();
    expect(await learner.post('/books', second)).toEqual(second);
  });

  test('a book takes a new title and an exam date', async () => {
    await learner.patch(path, { title: ' Finals ', examDate: '2027-06-14' });
    expect((await learner.get('/books')).items).toMatchObject([{ title: 'Finals', examDate: '2027-06-14' }]);
  });

  test('the later of two page orders stands, whichever arrives last', async () => {
    const reversed = pageIdsOf(book).reverse();
    await learner.patch(path, { pageOrder: reversed, at: '2027-03-10T11:30:00Z' });
    await learner.patch(path, { pageOrder: pageIdsOf(book), at: '2027-03-10T11:00:00Z' });
    expect(pageIdsOf(await learner.get(path))).toEqual(reversed);
  });

  test('removing a page can be repeated', async () => {
    const [removed, kept] = pageIdsOf(book);
    expect(await race(2, () => learner.delete(`${path}/pages/${removed}`))).toEqual({ accepted: 2 });
    expect((await learner.get(path)).pages).toMatchObject([{ id: kept, order: 0 }]);
  });

  test('a late repeat does not bring a removed page back', async () => {
    await learner.delete(`${path}/pages/${book.pages[0].id}`);
    expect(await outcomeOf(learner.post(`${path}/pages`, book.pages[0]))).toBe('not_found');
  });

  test('deleting a book can be repeated, and keeps its explanations', async () => {
    expect(await race(2, () => learner.delete(path))).toEqual({ accepted: 2 });
    expect((await learner.get('/explanations')).items).toHaveLength(2);
  });

  test('a late repeat does not bring a deleted book back', async () => {
    await learner.delete(path);
    expect(await outcomeOf(learner.post('/books', book))).toBe('not_found');
  });
});

describe('after premium has ended', () => {
  let learner, ids, long, third;
  beforeAll(async () => {
    server.clock.set('2027-01-01T12:00:00Z');
    learner = await signIn(server, { premium: true });
    ids = await explanationIds(learner, 22);
    long = await bookOf(learner, ids);
    await bookOf(learner, []);
    third = await bookOf(learner, []);
  });

  test('a long book keeps all its pages', async () => {
    expect(await learner.get(`/books/${long.id}`)).toMatchObject({ pageCount: 22 });
  });

  test('repeating a page of a full book is not refused', async () => {
    expect(await outcomeOf(learner.post(`/books/${long.id}/pages`, long.pages[21]))).toBe('accepted');
  });

  test('only the oldest two books take pages', async () => {
    expect(await outcomeOf(learner.addPage(third.id, ids[0]))).toBe('book_limit');
  });

  test('the twenty-first page cannot be removed', async () => {
    expect(await outcomeOf(learner.delete(`/books/${long.id}/pages/${long.pages[20].id}`))).toBe(
      'page_read_only',
    );
  });

  test.each([
    [20, 'accepted'],
    [21, 'page_read_only'],
  ])('reordering the first %i pages gives: %s', async (count, outcome) => {
    // Each test starts at the same noon, and an order that is no later than the last is ignored.
    server.clock.advance({ minutes: count });
    const pageOrder = [...pageIdsOf(long).slice(0, count).reverse(), ...pageIdsOf(long).slice(count)];
    expect(await outcomeOf(learner.patch(`/books/${long.id}`, { pageOrder }))).toBe(outcome);
  });
});
