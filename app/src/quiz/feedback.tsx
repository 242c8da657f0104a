import type { Attempt, Question } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../device/use-device';
import { plainTextOf } from '../rich-text/plain-text';
import { RichText } from '../rich-text/rich-text';
import { Captioned } from '../ui/captioned';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { gradeOf } from './grade-of';

interface FeedbackProps {
  question: Question;
  attempt: Pick<Attempt, 'correct' | 'feedback'>;
  /** Not announced, as in a recap where five would talk over the score. */
  isQuiet?: boolean;
}

export function Feedback({ question, attempt, isQuiet }: FeedbackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const grade = gradeOf(attempt);
  const verdict = t(`quiz.grades.${grade}`);

  if (grade === 'awaiting') {
    return (
      <Notice icon="hourglass-outline" message={verdict} announcement={isQuiet ? null : verdict}>
        <Text>{isOnline ? t('quiz.awaitingHint') : t('quiz.awaitingOfflineHint')}</Text>
      </Notice>
    );
  }

  const reason = attempt.feedback || question.reason;
  return (
    <Notice
      tone={grade}
      message={verdict}
      announcement={isQuiet ? null : `${verdict}. ${plainTextOf(reason)}`}
    >
      <RichText markdown={reason} />
      {question.kind === 'written' && grade === 'wrong' && (
        <Captioned caption={t('quiz.modelAnswer')} markdown={question.modelAnswer} />
      )}
    </Notice>
  );
}
