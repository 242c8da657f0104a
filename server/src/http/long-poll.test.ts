import { beforeEach, expect, test, vi } from 'vitest';
import { longPoll } from './long-poll';

let announce;
const notices = {
  isClosed: () => false,
  subscribe(_ids, listener) {
    announce = listener;
    return () => (announce = undefined);
  },
};

const pollAfter = (version, read) =>
  longPoll(notices, { ids: ['run'], read, isNews: (state) => state > version });

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

test('a poll without news is answered after ten seconds', async () => {
  const answered = vi.fn();
  pollAfter(1, async () => 1).then(answered);
  await vi.advanceTimersByTimeAsync(9999);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith(1);
});

test('a change during a read is not missed', async () => {
  const read = vi.fn().mockResolvedValue(2);
  read.mockImplementationOnce(async () => {
    announce();
    return 1;
  });
  expect(await pollAfter(1, read)).toBe(2);
});

test('an answered poll leaves no timer or subscription', async () => {
  await pollAfter(1, async () => 2);
  expect([vi.getTimerCount(), announce]).toEqual([0, undefined]);
});
