import type { Explanation } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { plainTextOf } from '../rich-text/plain-text';
import { Button } from '../ui/button';
import { Captioned } from '../ui/captioned';
import { Card } from '../ui/card';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

/** Comes last, and stays covered until the learner asks. */
export function FinalAnswer({ explanation }: { explanation: Explanation }): ReactElement | null {
  const { answerMarkdown, secondOpinion } = explanation;
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  useAnnouncement(isShown && answerMarkdown ? plainTextOf(answerMarkdown) : null);
  if (!answerMarkdown) return null;

  const dissent = secondOpinion?.agrees === false ? secondOpinion.answerMarkdown : null;
  return (
    <Card>
      {secondOpinion?.agrees && <Notice icon="git-compare-outline" message={t('result.solutionsAgree')} />}
      {dissent !== null && <Notice tone="wrong" message={t('result.solutionsDiffer')} />}
      {isShown ? (
        <>
          <Captioned
            caption={dissent === null ? t('result.answer') : t('result.firstAnswer')}
            markdown={answerMarkdown}
          />
          {dissent !== null && <Captioned caption={t('result.secondAnswer')} markdown={dissent} />}
        </>
      ) : (
        <>
          <Text color="inkSoft" centered>
            {t('result.tryFirst')}
          </Text>
          <Button
            kind="secondary"
            icon="eye-outline"
            label={t('result.showAnswer')}
            onPress={() => setIsShown(true)}
          />
        </>
      )}
    </Card>
  );
}
