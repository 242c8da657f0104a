import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/server-for-file';
import { launchAccount } from '../support/test-account';
import { TestHandset } from '../support/test-handset';
import { signIn } from '../support/test-learner';

const server = await serverForFile();

async function aDevice(learner) {
  const handset = new TestHandset(server.url);
  const device = {
    handset,
    account: await launchAccount(handset, learner),
    async restart() {
      device.account = await launchAccount(handset, learner);
    },
  };
  await device.account.sync.now();
  return device;
}

async function aLearnerWithTwoDevices() {
  const learner = await signIn(server);
  const explanations = await Promise.all([learner.explain(), learner.explain(), learner.explain()]);
  const book = await learner.createBook();
  for (const { id } of explanations.slice(1)) await learner.addPage(book.id, id);
  return { learner, book, explanations, devices: await Promise.all([aDevice(learner), aDevice(learner)]) };
}

/** What the screens are drawn from, in an order that does not depend on how it arrived. */
function shownOn({ account }) {
  const { explanations, books, markLogs } = account.records.getState();
  const marks = [...markLogs.values()].flatMap((log) => log.marks);
  return [[...explanations.values()], [...books.values()], marks].map((items) => sortBy(items, ['id']));
}

/** Each takes an explanation and a book that the device shows. */
const CHANGES = {
  bookmark: ({ id, bookmarked }) => ({ explanationId: id, bookmarked: !bookmarked }),
  deleteExplanation: ({ id }) => ({ explanationId: id }),
  mark: ({ id }) => ({
    mark: { id: randomUUID(), explanationId: id, kind: 'read', localDate: '2027-03-10' },
  }),
  createBook: () => ({ book: { id: randomUUID(), title: 'New' } }),
  editBook: (_, book) => ({ bookId: book.id, edit: { title: randomUUID() } }),
  deleteBook: (_, book) => ({ bookId: book.id }),
  addPage: ({ id }, book) => ({ bookId: book.id, page: { id: randomUUID(), explanationId: id } }),
  orderPages: (_, book) => ({ bookId: book.id, pageOrder: book.pages.map(({ id }) => id).reverse() }),
  removePage: (_, book) => ({ bookId: book.id, pageId: book.pages[0]?.id ?? randomUUID() }),
};

const SEQUELS = {
  staysOffline: async () => undefined,
  isKilled: (device) => device.restart(),
  async syncs({ handset, account }) {
    handset.setOnline(true);
    expect(await account.sync.now()).toBe(true);
  },
  async isKilledWhileSyncing(device) {
    device.handset.setOnline(true);
    await new Promise((resolve) => setImmediate(resolve));
    await device.restart();
  },
};

const anyStep = fc.record({
  device: fc.constantFrom(0, 1),
  kind: fc.constantFrom(...Object.keys(CHANGES)),
  choice: fc.nat(5),
  sequel: fc.constantFrom(...Object.keys(SEQUELS)),
});

test('two devices end up the same as a new one, whatever each did offline', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 8, maxLength: 16 }), async (steps) => {
      const { learner, book, explanations, devices } = await aLearnerWithTwoDevices();
      for (const { device, kind, choice, sequel } of steps) {
        const { handset, account } = devices[device];
        const [explanation, shownBook] = shownOn(devices[device]).map(
          (items) => items[choice % items.length],
        );
        handset.setOnline(false);
        await account.write({ kind, ...CHANGES[kind](explanation ?? explanations[0], shownBook ?? book) });
        await SEQUELS[sequel](devices[device]);
      }
      for (const device of [...devices, ...devices]) await SEQUELS.syncs(device);

      const truth = shownOn(await aDevice(learner));
      expect(devices.map(shownOn)).toEqual([truth, truth]);
    }),
    { numRuns: 15 },
  );
});

test('the later edit wins, even when it reaches the server first', async () => {
  const { book, devices } = await aLearnerWithTwoDevices();
  const [early, late] = devices;
  early.handset.setOnline(false);
  await early.account.write({ kind: 'editBook', bookId: book.id, edit: { title: 'Early' } });
  late.handset.clock.advance({ minutes: 1 });
  await late.account.write({ kind: 'editBook', bookId: book.id, edit: { title: 'Late' } });

  for (const device of [late, early]) await SEQUELS.syncs(device);
  expect(early.account.records.getState().books.get(book.id).title).toBe('Late');
});
