import { clipToCharacters, TEXT_LIMITS, type Question } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useDiscardQuestion } from '../navigation/use-discard-question';
import { RichText } from '../rich-text/rich-text';
import { Button } from '../ui/button';
import { LimitedField } from '../ui/limited-field';
import { Position } from '../ui/position';
import { Screen } from '../ui/screen';
import { Feedback } from './feedback';
import { Options } from './options';

export interface Round {
  isRetry: boolean;
  questionIds: string[];
}

interface QuizRoundProps {
  explanationId: string;
  questions: Question[];
  round: Round;
  onFinish(): void;
}

/** Asks a round's questions one at a time, with feedback after each. */
export function QuizRound({
  explanationId,
  questions,
  round,
  onFinish,
}: QuizRoundProps): ReactElement | null {
  const { isRetry, questionIds } = round;
  const { t } = useTranslation();
  const { write, report } = useAccount();
  const [{ turn, typed, isAnswered }, setState] = useState({ turn: 0, typed: '', isAnswered: false });
  const question = questions.find(({ id }) => id === questionIds[turn]);
  useDiscardQuestion(!isAnswered && typed.trim() !== '');
  if (!question) return null;

  const isLast = turn === questionIds.length - 1;
  const attempt = isAnswered && (isRetry ? question.retry : question);
  const writtenAnswer = clipToCharacters(typed, TEXT_LIMITS.quizAnswer).trim();

  const answerWith = (answer: string): void => {
    void write({ kind: 'answer', answer: { explanationId, questionId: question.id, answer, isRetry } });
    setState({ turn, typed, isAnswered: true });
    if (isLast && !isRetry) report('quiz_completed');
  };

  const next = (): void => (isLast ? onFinish() : setState({ turn: turn + 1, typed: '', isAnswered: false }));

  const footer = attempt ? (
    <Button label={isLast ? t('quiz.seeScore') : t('common.next')} onPress={next} />
  ) : (
    question.kind === 'written' && (
      <Button
        label={t('quiz.check')}
        disabled={writtenAnswer === ''}
        onPress={() => answerWith(writtenAnswer)}
      />
    )
  );

  return (
    <Screen key={question.id} footer={footer} showsEnd={isAnswered}>
      <Position number={questions.indexOf(question) + 1} total={questions.length} />
      <RichText markdown={question.prompt} variant="heading" />
      {question.kind === 'mcq' ? (
        <Options question={question} chosen={attempt ? attempt.userAnswer : null} onChoose={answerWith} />
      ) : (
        <LimitedField
          multiline
          label={t('quiz.yourAnswer')}
          limit={TEXT_LIMITS.quizAnswer}
          value={typed}
          onChangeText={(text) => setState({ turn, typed: text, isAnswered })}
          readOnly={isAnswered}
          autoCorrect={false}
        />
      )}
      {attempt && <Feedback question={question} attempt={attempt} />}
    </Screen>
  );
}
