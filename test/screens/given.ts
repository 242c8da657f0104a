// What a learner did before a test begins.
import { range } from 'es-toolkit';
import type { TestLearner } from '../support/test-learner';
import { addDays, localDateAt } from '@homework/core';

export const dateInDays = (days: number) => addDays(localDateAt(new Date(), 'UTC'), days);

export const topics = (count: number) => range(count).map((index) => `Topic ${index + 1}`);

export function explainAll(learner: TestLearner, titles: string[]) {
  return Promise.all(titles.map((typedText) => learner.explain({ typedText, level: 'simple' })));
}

export const spendRuns = (learner: TestLearner, count = 5) => explainAll(learner, topics(count));

export async function aBookOf(learner: TestLearner, titles: string[]) {
  const book = await learner.createBook('Maths');
  const explanations = await explainAll(learner, titles);
  for (const { id } of explanations) await learner.addPage(book.id, id);
  return { book, explanations };
}

export function markDaysAgo(learner: TestLearner, explanationId: string, days: number, kind = 'read') {
  const localDate = dateInDays(-days);
  return learner.mark(explanationId, { kind, localDate, at: `${localDate}T00:00:00Z` });
}
