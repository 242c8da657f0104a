import type { Attempt, Question, Quiz } from '@homework/core';
import { useCallback } from 'react';
import { useAccount, useDetail, useOutboxWrites } from '../account/use-account';
import { ApiProblem } from '../api/api-problem';
import { useWatch, type Watch } from '../api/use-watch';
import { useIsOnline } from '../device/use-device';
import { detailKey } from '../offline/details';
import { questionWithWrites } from '../offline/with-writes';

interface QuizView extends Watch {
  isOpening: boolean;
  /** Null until the quiz is written. */
  questions: Question[] | null;
}

function awaitsGrading(attempt: Attempt | null): boolean {
  return attempt !== null && attempt.userAnswer !== null && attempt.correct === null;
}

function awaitsModel({ status, questions }: Quiz): boolean {
  return (
    status !== 'done' ||
    questions.some((question) => awaitsGrading(question) || awaitsGrading(question.retry))
  );
}

/** The phone's copy of a quiz. The server is watched only while it has the quiz to write or an answer to grade. */
export function useQuiz(explanationId: string): QuizView {
  const { api, details, sync } = useAccount();
  const isOnline = useIsOnline();
  const writes = useOutboxWrites();
  const { data: quiz, isPending } = useDetail('quiz', explanationId);
  const questions =
    quiz?.status === 'done' ? quiz.questions.map((question) => questionWithWrites(question, writes)) : null;
  // An answer that is still in the outbox does not count: the server would have nothing to hold the poll for.
  const needsServer = !quiz || awaitsModel(quiz);

  const follow = useCallback(
    async (signal: AbortSignal) => {
      let latest = await api.openQuiz(explanationId, signal);
      while (latest.status !== 'failed') {
        details.show(detailKey('quiz', explanationId), latest);
        if (latest.status === 'done') void sync.now();
        if (!awaitsModel(latest)) return;
        latest = await api.waitForQuiz(explanationId, latest.version, signal);
      }
      throw new ApiProblem('busy');
    },
    [api, details, sync, explanationId],
  );

  return { isOpening: isPending, questions, ...useWatch(follow, isOnline && !isPending && needsServer) };
}
