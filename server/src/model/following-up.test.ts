import { expect, test } from 'vitest';
import { aTaughtLesson, call, hostedModelOnMock } from '../../../test/support/mock-hosted-model';
import { estimateTokens } from './prompts/budget';
import { FOLLOW_UP_RULES } from './prompts/follow-up';

async function sentFor(request) {
  const { model, server } = await hostedModelOnMock({ MODEL_CONTEXT_TOKENS: 8192 });
  await model.followUp(request, call, () => {});
  return server.requests[0];
}

function twentiethTurn(word) {
  const text = (start, length) => start.padEnd(length, word);
  return {
    lesson: aTaughtLesson({ material: text('Page', 12_000), bodyMarkdown: text('Lesson', 5000) }),
    thread: Array.from({ length: 19 }, (_, turn) => ({
      question: text(`Q${turn}:`, 500),
      answerMarkdown: text(`A${turn}:`, 2500),
    })),
    question: text('Last:', 500),
  };
}

test('the model gets the lesson, then the thread in order, then the question', async () => {
  const thread = [{ question: 'Why subtract?', answerMarkdown: 'It undoes adding.' }];
  const { body } = await sentFor({ lesson: aTaughtLesson(), thread, question: 'And then?' });
  expect(body.messages.slice(1)).toEqual([
    { role: 'user', content: expect.stringMatching(/Undo each step.*Why subtract\?$/s) },
    { role: 'assistant', content: 'It undoes adding.' },
    { role: 'user', content: 'And then?' },
  ]);
});

test.each(['word ', '方程式', '12+34='])(
  'twenty long turns of "%s" fit the smallest context',
  async (word) => {
    const { prompt, body } = await sentFor(twentiethTurn(word));
    expect(estimateTokens(prompt) + body.max_tokens).toBeLessThan(8192);
  },
);

test('a thread that is shortened keeps the instructions and the new question whole', async () => {
  const request = twentiethTurn('方程式');
  const { body } = await sentFor(request);
  expect(body.messages[0].content).toContain(FOLLOW_UP_RULES);
  expect(body.messages.at(-1).content).toBe(request.question);
});

test('a thread that is shortened keeps the start of every message', async () => {
  const { prompt } = await sentFor(twentiethTurn('word '));
  expect(prompt.match(/[QA]\d+:/g)).toHaveLength(38);
});

test('an answer is drafted while it is written', async () => {
  const { model } = await hostedModelOnMock();
  const drafts = [];
  const request = { lesson: aTaughtLesson(), thread: [], question: 'Why?' };
  const answer = await model.followUp(request, call, (draft) => drafts.push(draft));
  expect(drafts[0].length).toBeLessThan(answer.length);
});
