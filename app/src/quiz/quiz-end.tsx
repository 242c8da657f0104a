import { offersMemorized, scoreOf, type Question } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../navigation/routes';
import { MarkButtons } from '../review/mark-buttons';
import { RichText } from '../rich-text/rich-text';
import { Button } from '../ui/button';
import { Captioned } from '../ui/captioned';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { Feedback } from './feedback';
import { gradeOf } from './grade-of';

interface QuizEndProps {
  explanationId: string;
  questions: Question[];
  onRetry(questionIds: string[]): void;
}

export function QuizEnd({ explanationId, questions, onRetry }: QuizEndProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const right = questions.filter((question) => question.correct).length;
  const wrongIds = questions.filter((question) => question.correct === false).map(({ id }) => id);
  const score = t('quiz.score', { right, total: questions.length });
  const didWell = offersMemorized(questions);
  const advice = didWell ? t('quiz.didWell') : t('quiz.keepGoing');
  useAnnouncement(score);

  return (
    <Screen footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <EmptyState
        icon={didWell ? 'trophy' : 'school'}
        title={score}
        message={scoreOf(questions) === null ? t('quiz.stillGrading') : advice}
      >
        {didWell && <MarkButtons explanationId={explanationId} kinds={['memorized']} />}
        {wrongIds.length > 0 && (
          <Button
            kind="secondary"
            icon="refresh"
            label={t('quiz.retryWrong')}
            onPress={() => onRetry(wrongIds)}
          />
        )}
      </EmptyState>
      <Section title={t('quiz.recap')}>
        {questions.map((question) => (
          <Card key={question.id}>
            <RichText markdown={question.prompt} />
            <Captioned caption={t('quiz.yourAnswer')} markdown={question.userAnswer ?? ''} />
            <Feedback question={question} attempt={question} isQuiet />
            {question.retry && (
              <Text variant="smallLabel" color="inkSoft">
                {t('quiz.onRetry', { grade: t(`quiz.grades.${gradeOf(question.retry)}`) })}
              </Text>
            )}
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
