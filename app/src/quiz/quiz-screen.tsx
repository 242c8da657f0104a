import type { Question } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../device/use-device';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Loading } from '../ui/loading';
import { Screen } from '../ui/screen';
import { QuizEnd } from './quiz-end';
import { QuizRound, type Round } from './quiz-round';
import { useQuiz } from './use-quiz';

export function QuizScreen({ route }: ScreenProps<'Quiz'>): ReactElement | null {
  const { explanationId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isOpening, questions, problem, tryAgain } = useQuiz(explanationId);

  if (isOpening) return null;
  if (questions) return <Rounds explanationId={explanationId} questions={questions} />;
  return (
    <Screen>
      {!isOnline && (
        <EmptyState icon="cloud-offline" title={t('quiz.offline')} message={t('quiz.offlineHint')} />
      )}
      {isOnline && !problem && <Loading label={t('quiz.writing')} />}
      {problem && (
        <EmptyState icon="hourglass" title={t('quiz.failed')} message={t(`problems.${problem}`)}>
          <Button label={t('common.tryAgain')} onPress={tryAgain} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Rounds(quiz: { explanationId: string; questions: Question[] }): ReactElement {
  const [round, setRound] = useState(() => unfinishedRound(quiz.questions));
  if (round) return <QuizRound {...quiz} round={round} onFinish={() => setRound(null)} />;
  return <QuizEnd {...quiz} onRetry={(questionIds) => setRound({ isRetry: true, questionIds })} />;
}

function unfinishedRound(questions: Question[]): Round | null {
  const questionIds = questions.filter((question) => question.userAnswer === null).map(({ id }) => id);
  return questionIds.length > 0 ? { isRetry: false, questionIds } : null;
}
