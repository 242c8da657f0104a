import { MarkKind, type Question } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDetail, useRecords } from '../account/use-account';
import { Feedback } from '../quiz/feedback';
import { Options } from '../quiz/options';
import { Lesson } from '../result/lesson';
import { plainTextOf } from '../rich-text/plain-text';
import { RichText } from '../rich-text/rich-text';
import { Button } from '../ui/button';
import { Captioned } from '../ui/captioned';
import { Card } from '../ui/card';
import { Position } from '../ui/position';
import { Screen } from '../ui/screen';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { MARK_ICONS } from './mark-buttons';
import { recallQuestion } from './recall-question';
import { useMark } from './use-review';

interface RecallCardProps {
  explanationId: string;
  number: number;
  total: number;
}

/** One item of a sitting. It needs no network: the learner checks a written answer against the stored one. */
export function RecallCard({ explanationId, number, total }: RecallCardProps): ReactElement | null {
  const { t } = useTranslation();
  const quiz = useDetail('quiz', explanationId);
  const explanation = useDetail('explanation', explanationId).data;
  const timesMarked = useRecords().markLogs.get(explanationId)?.marks.length ?? 0;
  const [chosen, setChosen] = useState<string | null>(null);
  const [isUncovered, setIsUncovered] = useState(false);
  const [isRereading, setIsRereading] = useState(false);
  if (quiz.isPending || !explanation) return null;

  const question = recallQuestion(quiz.data?.questions ?? [], timesMarked);
  const hasTried = isUncovered || chosen !== null;
  const uncover = question?.kind !== 'mcq' && (
    <Button label={t('result.showAnswer')} onPress={() => setIsUncovered(true)} />
  );

  return (
    <Screen
      footer={hasTried ? <Marks explanationId={explanationId} /> : uncover}
      showsEnd={chosen !== null && !isRereading}
    >
      <Position number={number} total={total} />
      <Column gap="sm">
        <Text variant="smallLabel" color="accent">
          {plainTextOf(explanation.title)}
        </Text>
        <RichText markdown={question?.prompt ?? t('sitting.recallMethod')} variant="heading" />
        {question?.kind === 'written' && <Text color="inkSoft">{t('sitting.answerFirst')}</Text>}
      </Column>
      {question?.kind === 'mcq' && <Options question={question} chosen={chosen} onChoose={setChosen} />}
      {hasTried && question && <Solution question={question} chosen={chosen} />}
      {hasTried &&
        (question && !isRereading ? (
          <Button
            kind="plain"
            icon="book-outline"
            label={t('sitting.reread')}
            onPress={() => setIsRereading(true)}
          />
        ) : (
          <Lesson explanation={explanation} />
        ))}
    </Screen>
  );
}

function Solution({ question, chosen }: { question: Question; chosen: string | null }): ReactElement {
  const { t } = useTranslation();
  if (chosen !== null) {
    const correct = question.options.indexOf(chosen) === question.correctIndex;
    return <Feedback question={question} attempt={{ correct, feedback: question.reason }} />;
  }
  return (
    <Card>
      <Captioned caption={t('result.answer')} markdown={question.modelAnswer} />
      <RichText markdown={question.reason} />
    </Card>
  );
}

function Marks({ explanationId }: { explanationId: string }): ReactElement {
  const { t } = useTranslation();
  const mark = useMark();
  return (
    <>
      <Text variant="small" color="inkSoft" centered>
        {t('sitting.markHint')}
      </Text>
      <Row wrap gap="sm">
        {MarkKind.options.map((kind) => (
          <Button
            key={kind}
            kind="secondary"
            icon={MARK_ICONS[kind]}
            label={t(`review.mark.${kind}`)}
            onPress={() => mark(explanationId, kind)}
            style={layout.share}
          />
        ))}
      </Row>
    </>
  );
}
