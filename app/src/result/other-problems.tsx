import type { Explanation } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStack } from '../navigation/routes';
import { plainTextOf } from '../rich-text/plain-text';
import { useStartRun } from '../runs/use-start-run';
import { Badge } from '../ui/badge';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';

/** The page's other problems. One tap explains any of them, with no new photo or reading. */
export function OtherProblems({ explanation }: { explanation: Explanation }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStack();
  const { start, isStarting } = useStartRun((result) => navigation.push('Result', result));
  const others = explanation.problems
    .map(({ label, text }, problemIndex) => ({ label, title: plainTextOf(text), problemIndex }))
    .filter(({ problemIndex }) => problemIndex !== explanation.problemIndex);
  if (others.length === 0) return null;

  return (
    <Section title={t('result.otherProblems')}>
      <Column>
        <Text variant="small" color="inkSoft">
          {t('result.otherProblemsHint')}
        </Text>
        {others.map(({ label, title, problemIndex }) => (
          <ListRow
            key={problemIndex}
            title={title}
            spokenExtra={t('result.explainProblem', { label })}
            leading={<Badge label={label} />}
            disabled={isStarting}
            onPress={() => start({ request: { sourceExplanationId: explanation.id, problemIndex }, title })}
          />
        ))}
      </Column>
    </Section>
  );
}
