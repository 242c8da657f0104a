import { countBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { CANNED_QUESTIONS, createCannedStudyModel } from '../../../test/support/canned-study-model';
import { aTaughtLesson, call, hostedModelOnMock } from '../../../test/support/mock-hosted-model';
import { ModelFailure } from '../model/study-model';
import { writeQuiz } from './write-quiz';

const lesson = aTaughtLesson();
const quizOf = (...questions) => JSON.stringify({ questions });
const promptsOf = (questions) => questions.map(({ prompt }) => prompt).sort();
const choice = {
  kind: 'mcq',
  prompt: 'What is 8 × 6?',
  options: ['42', '48', '54', '56'],
  correctIndex: 1,
  modelAnswer: '48',
  reason: 'Eight sixes.',
};

test('a quiz has three multiple-choice questions and two written ones', async () => {
  const { model } = await hostedModelOnMock();
  const { questions } = await writeQuiz(model, lesson, call);
  expect(countBy(questions, ({ kind }) => kind)).toEqual({ mcq: 3, written: 2 });
});

test('after shuffling, the key still points at the right answer', async () => {
  const { questions } = await writeQuiz(createCannedStudyModel(), lesson, call);
  const keys = questions.slice(0, 3).map(({ options, correctIndex }) => options[correctIndex]);
  expect(keys).toEqual(CANNED_QUESTIONS.slice(0, 3).map(({ modelAnswer }) => modelAnswer));
});

test('each of the four places holds over a fifth of the keys', async () => {
  const quizzes = await Promise.all(
    Array.from({ length: 800 }, () => writeQuiz(createCannedStudyModel(), lesson, call)),
  );
  const choices = quizzes.flatMap(({ questions }) => questions.filter(({ kind }) => kind === 'mcq'));
  const keysAt = countBy(choices, ({ correctIndex }) => correctIndex);
  expect(Math.min(keysAt[0], keysAt[1], keysAt[2], keysAt[3])).toBeGreaterThan(choices.length / 5);
});

test('an unsound question is replaced without being checked blind', async () => {
  const { model, server } = await hostedModelOnMock();
  server.next('quiz', quizOf({ ...choice, modelAnswer: '49' }, ...CANNED_QUESTIONS.slice(1)));
  const { questions, replaced } = await writeQuiz(model, lesson, call);
  expect([promptsOf(questions), replaced]).toEqual([promptsOf(CANNED_QUESTIONS), 0]);
});

test('of two twin questions, one is kept and the other replaced', async () => {
  const { model, server } = await hostedModelOnMock();
  const twin = { ...CANNED_QUESTIONS[3], prompt: 'Solve $5x - 4 = 41$, a sample question.' };
  server.next('quiz', quizOf(...CANNED_QUESTIONS.slice(0, 4), twin));
  const { questions, replaced } = await writeQuiz(model, lesson, call);
  expect([promptsOf(questions), replaced]).toEqual([promptsOf(CANNED_QUESTIONS), 0]);
});

test('a question that the model answers differently without the key is replaced', async () => {
  const { model, server } = await hostedModelOnMock();
  server.next('quiz', quizOf({ ...choice, kind: 'written', modelAnswer: '54' }));
  server.next('blind', JSON.stringify({ q1: { working: 'Eight sixes.', answer: '48' } }));
  const { questions, replaced } = await writeQuiz(model, lesson, call);
  expect([promptsOf(questions), replaced]).toEqual([promptsOf(CANNED_QUESTIONS), 1]);
});

test('the blind check sees no key and no reason', async () => {
  const { model, server } = await hostedModelOnMock();
  await writeQuiz(model, lesson, call);
  const { prompt } = server.requestsOf('blind')[0];
  expect(prompt).not.toContain(CANNED_QUESTIONS[4].modelAnswer);
  expect(prompt).not.toContain(CANNED_QUESTIONS[4].reason);
});

test('a later round asks only for what is missing, and names what to avoid', async () => {
  const { model, server } = await hostedModelOnMock();
  server.next('quiz', quizOf(...CANNED_QUESTIONS.slice(0, 4)));
  await writeQuiz(model, lesson, call);
  expect(server.requestsOf('quiz')[1].prompt).toMatch(/5x - 4 = 41.*<\/avoid>.*one each: written\./s);
});

test('a model that never writes a sound quiz fails after four rounds', async () => {
  const { model, server } = await hostedModelOnMock();
  server.always(() => ({ text: quizOf({ ...choice, modelAnswer: '49' }) }));
  await expect(writeQuiz(model, lesson, call)).rejects.toThrow(ModelFailure);
  expect(server.requests).toHaveLength(4);
});

test('schemas avoid the keywords that some servers drop', async () => {
  const { model, server } = await hostedModelOnMock();
  await writeQuiz(model, lesson, call);
  const schemas = server.requests.map(({ body }) => body.response_format.json_schema.schema);
  expect(JSON.stringify(schemas)).not.toMatch(/anyOf|oneOf|allOf|prefixItems|uniqueItems|pattern|"\$/);
});
