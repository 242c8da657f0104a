import { addDays } from '@homework/core';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { examPractice } from './exam-practice';

const TODAY = '2027-05-10';
const aPage = (explanationId, traits = {}) => ({ explanationId, marks: [], quizMisses: 0, ...traits });
const idsOn = (date, plan) => plan.filter((due) => due.date === date).map((due) => due.explanationId);

test('pages with missed questions come first, then those least memorized', () => {
  const pages = [
    aPage('known', { marks: [{ kind: 'memorized', localDate: '2027-03-01' }] }),
    aPage('new'),
    aPage('missed', { quizMisses: 2 }),
  ];
  expect(examPractice(pages, '2027-05-13', TODAY)).toEqual([
    { explanationId: 'missed', date: '2027-05-10' },
    { explanationId: 'new', date: '2027-05-11' },
    { explanationId: 'known', date: '2027-05-12' },
  ]);
});

test('practice for a distant exam starts two weeks before it', () => {
  expect(examPractice([aPage('a')], '2027-06-30', TODAY)[0].date).toBe('2027-06-16');
});

test('there is no practice from the day of the exam on', () => {
  expect(examPractice([aPage('a')], TODAY, TODAY)).toEqual([]);
});

test("a page that is done today does not pull tomorrow's into today", () => {
  const pages = [aPage('a', { marks: [{ kind: 'memorized', localDate: TODAY }] }), aPage('b')];
  expect(idsOn(TODAY, examPractice(pages, '2027-05-12', TODAY))).toEqual([]);
});

test('every page comes up before the exam, whichever earlier days are skipped', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 40 }),
      fc.array(fc.boolean(), { maxLength: 20 }),
      (count, skips) => {
        const pages = range(count).map((index) => aPage(`page ${index}`));
        const examDate = addDays(TODAY, skips.length + 1);
        [...skips, false].forEach((isSkipped, offset) => {
          const localDate = addDays(TODAY, offset);
          const due = isSkipped ? [] : idsOn(localDate, examPractice(pages, examDate, localDate));
          for (const page of pages)
            if (due.includes(page.explanationId)) page.marks.push({ kind: 'read', localDate });
        });
        expect(pages.filter((page) => page.marks.length === 0)).toEqual([]);
      },
    ),
  );
});
