import { IdParams, Quiz, QuizAnswer, QuizRequest, WaitQuery } from '@homework/core';
import type { Context } from '../context';
import type { Api } from '../http/api';
import { isNewer, longPoll } from '../http/long-poll';
import { answerQuestion, answersAwaitingGrading } from './answer-question';
import { findQuiz } from './find-quiz';
import { requestQuiz } from './start-quiz';

function awaitsModel({ status, questions }: Quiz): boolean {
  return status === 'pending' || questions.flatMap(answersAwaitingGrading).length > 0;
}

export function quizRoutes(api: Api, { notices }: Context): void {
  const response = { 200: Quiz };

  api.post('/quiz', { schema: { body: QuizRequest, response } }, ({ caller, body }) =>
    caller.write((tx) => requestQuiz(tx, body.explanationId)),
  );

  api.get(
    '/explanations/:id/quiz',
    { schema: { params: IdParams, querystring: WaitQuery, response } },
    ({ caller, params, query }) =>
      longPoll(notices, {
        ids: [params.id],
        read: () => findQuiz(caller, params.id),
        isNews: (quiz) => !awaitsModel(quiz) || isNewer(quiz, query.after),
      }),
  );

  api.post('/grade', { schema: { body: QuizAnswer, response } }, ({ caller, body }) =>
    caller.write((tx) => answerQuestion(tx, body)),
  );
}
