import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from './stack';
import { Steps } from './steps';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** How far the learner is in a row of questions. */
export function Position({ number, total }: { number: number; total: number }): ReactElement {
  const { t } = useTranslation();
  const label = t('quiz.position', { number, total });
  useAnnouncement(label);
  return (
    <Column>
      <Text variant="smallLabel" color="inkSoft">
        {label}
      </Text>
      <Steps filled={number} total={total} />
    </Column>
  );
}
