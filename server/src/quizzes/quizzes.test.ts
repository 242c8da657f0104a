import { beforeEach, describe, expect, test, vi } from 'vitest';
import { failNextCall, holdNextCall } from '../../../test/support/held-model-calls';
import { outcomeOf } from '../../../test/support/http-client';
import { eventually, serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';
import { ModelFailure } from '../model/study-model';

const server = await serverForFile();

let learner;
beforeEach(async () => {
  learner = await signIn(server);
});

test('a quiz is prepared unasked, and sync puts it on the phone', async () => {
  const { id } = await learner.explain();
  await eventually(async () =>
    expect((await learner.get('/sync')).quizzes).toMatchObject([{ explanationId: id, status: 'done' }]),
  );
});

test('an explanation has one quiz of five questions, for no run', async () => {
  const { id } = await learner.explain();
  const [quiz, again] = await Promise.all([learner.quiz(id), learner.quiz(id)]);
  expect(quiz.questions).toHaveLength(5);
  expect(again).toEqual(quiz);
  expect(await learner.runsLeft()).toBe(4);
});

test('a failed quiz starts again when it is asked for', async () => {
  const writing = vi.spyOn(server.model, 'quiz').mockRejectedValue(new ModelFailure('Down'));
  const { id } = await learner.explain();
  expect(await learner.quiz(id)).toMatchObject({ status: 'failed', questions: [] });
  writing.mockRestore();
  expect(await learner.quiz(id)).toMatchObject({ status: 'done' });
});

describe('answering', () => {
  let explanationId, questions, choice, written;
  beforeEach(async () => {
    ({ explanationId, questions } = await learner.quiz((await learner.explain()).id));
    choice = questions.find(({ kind }) => kind === 'mcq');
    written = questions.find(({ kind }) => kind === 'written');
  });

  const answer = (question, text, fields = {}) =>
    learner.post('/grade', {
      explanationId,
      questionId: question.id,
      answer: text,
      at: '2027-03-10T11:00:00Z',
      ...fields,
    });
  const stateOf = (question, quiz) => quiz.questions.find(({ id }) => id === question.id);
  const nextVersionOf = (quiz) => learner.get(`/explanations/${explanationId}/quiz?after=${quiz.version}`);
  const wrongOption = () => choice.options.find((option) => option !== choice.modelAnswer);

  async function answerAllButOneRight() {
    let quiz;
    for (const question of questions) {
      quiz = await nextVersionOf(
        await answer(question, question === choice ? wrongOption() : question.modelAnswer),
      );
    }
    return quiz;
  }

  test('multiple choice is graded at once, with the reason', async () => {
    expect(stateOf(choice, await answer(choice, wrongOption()))).toMatchObject({
      correct: false,
      feedback: choice.reason,
    });
  });

  test('a choice that is not on offer is refused', async () => {
    expect(await outcomeOf(answer(choice, 'None of these'))).toBe('invalid_request');
  });

  test('a written answer awaits grading, and then has the model’s grade', async () => {
    const grade = { correct: true, feedback: 'The same, in words.' };
    vi.spyOn(server.model, 'grade').mockResolvedValue(grade);
    const quiz = await answer(written, 'in other words');
    expect(stateOf(written, quiz)).toMatchObject({ userAnswer: 'in other words', correct: null });
    expect(stateOf(written, await nextVersionOf(quiz))).toMatchObject(grade);
  });

  test('a failed grading marks nothing wrong and is tried again', async () => {
    vi.spyOn(server.model, 'grade').mockResolvedValue({ correct: true, feedback: 'Yes.' });
    failNextCall(server.model, 'grade');
    const quiz = await answer(written, 'in other words');
    await eventually(async () => expect(stateOf(written, await nextVersionOf(quiz)).correct).toBe(true));
  });

  test('a first attempt and a retry that wait together each get their own grade', async () => {
    const nextCall = holdNextCall(server.model, 'grade');
    await answer(written, 'no idea');
    await nextCall;
    const quiz = await nextVersionOf(await answer(written, written.modelAnswer, { isRetry: true }));
    expect(stateOf(written, quiz)).toMatchObject({ correct: false, retry: { correct: true } });
  });

  test('a repeated answer changes nothing', async () => {
    expect(await answer(choice, choice.modelAnswer)).toEqual(await answer(choice, choice.modelAnswer));
  });

  test('the last grade completes the quiz with its score', async () => {
    expect(await answerAllButOneRight()).toMatchObject({
      score: 4,
      completedAt: expect.stringContaining('2027-03-10'),
    });
  });

  test('"Retry wrong ones" leaves the score', async () => {
    await answerAllButOneRight();
    const quiz = await answer(choice, choice.modelAnswer, { isRetry: true });
    expect(stateOf(choice, quiz).retry.correct).toBe(true);
    expect(quiz.score).toBe(4);
  });
});
