import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { launchAccount } from '../../../test/support/test-account';
import { TestHandset } from '../../../test/support/test-handset';

const session = { userId: randomUUID(), token: 'token' };
const newBook = (title = 'Maths') => ({ kind: 'createBook', book: { id: randomUUID(), title } });

async function aHandsetThatGets(status = 503, body: unknown = 'Unavailable') {
  const server = fastify().all('*', (_request, reply) => reply.code(status).send(body));
  onTestFinished(() => server.close());
  return new TestHandset(await server.listen({ host: '127.0.0.1', port: 0 }));
}

async function afterSending(status: number, body: unknown) {
  const account = await launchAccount(await aHandsetThatGets(status, body), session);
  await account.write(newBook());
  await account.sync.now();
  return account;
}

test.each([
  [401, { code: 'unauthorized', message: '' }],
  [408, 'Request Timeout'],
  [429, { code: 'rate_limited', message: '' }],
  [502, '<h1>Bad Gateway</h1>'],
  [404, '<h1>A proxy, with no named refusal</h1>'],
])('a write stays in the outbox through a %i', async (status, body) => {
  expect((await afterSending(status, body)).outbox.unsent()).toHaveLength(1);
});

test('a named refusal undoes the write, and the learner is told why', async () => {
  const account = await afterSending(403, { code: 'book_limit', message: '' });
  expect(account.records.getState().books.size).toBe(0);
  expect(account.onWriteRefused).toHaveBeenCalledExactlyOnceWith('book_limit');
});

test('writes keep their order across a restart, even if the clock is set back', async () => {
  const handset = await aHandsetThatGets();
  await (await launchAccount(handset, session)).write(newBook('First'));
  handset.clock.advance({ hours: -1 });
  const account = await launchAccount(handset, session);
  await account.write(newBook('Second'));
  expect(account.outbox.unsent().map(({ write }) => write.book.title)).toEqual(['First', 'Second']);
});

test('a clock that was ahead for a while does not date later writes', async () => {
  const handset = await aHandsetThatGets();
  const account = await launchAccount(handset, session);
  for (const time of ['2031-01-01T08:00Z', '2027-02-01T08:00Z']) {
    handset.clock.set(time);
    await account.write({ kind: 'setTimeZone', timeZone: 'UTC' });
  }
  await account.write(newBook());
  expect(account.outbox.unsent().at(-1).write.at).toMatch(/^2027-02-01/);
});

test('a change to a book waits behind an earlier one that has to wait', async () => {
  const handset = await aHandsetThatGets();
  const account = await launchAccount(handset, session);
  const creation = newBook();
  await account.write(creation);
  await account.write({ kind: 'editBook', bookId: creation.book.id, edit: { title: 'Algebra' } });
  await account.sync.now();
  expect(handset.calls).not.toContain(`PATCH /books/${creation.book.id}`);
});

test("only a book's latest page order waits in the outbox", async () => {
  const account = await launchAccount(await aHandsetThatGets(), session);
  const bookId = randomUUID();
  await account.write({ kind: 'orderPages', bookId, pageOrder: ['a', 'b'] });
  await account.write({ kind: 'orderPages', bookId, pageOrder: ['b', 'a'] });
  expect(account.outbox.unsent()).toMatchObject([{ write: { pageOrder: ['b', 'a'] } }]);
});

test('a write that cannot be stored is reported', async () => {
  const handset = await aHandsetThatGets();
  const account = await launchAccount(handset, session);
  handset.storage.capacity = 0;
  await account.write(newBook());
  expect(account.onStorageFailed).toHaveBeenCalledOnce();
});
