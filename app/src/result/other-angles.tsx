import type { Explanation } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../account/use-account';
import { useStack } from '../navigation/routes';
import { plainTextOf } from '../rich-text/plain-text';
import { useStartRun } from '../runs/use-start-run';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';

/** Asks for another angle, and links to the explanation that this one came from and to those made from it. */
export function OtherAngles({ explanation }: { explanation: Explanation }): ReactElement {
  const { id, title, parentExplanationId } = explanation;
  const { t } = useTranslation();
  const navigation = useStack();
  const { start, isStarting } = useStartRun((result) => navigation.push('Result', result));
  const relatives = [...useRecords().explanations.values()]
    .filter((other) => other.id === parentExplanationId || other.parentExplanationId === id)
    .filter((other) => other.status !== 'cancelled')
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));

  return (
    <Section title={t('result.stillUnclear')}>
      <Column>
        <ListRow
          title={t('result.anotherAngle')}
          detail={t('result.anotherAngleHint')}
          leading={<Icon name="shuffle" color="accent" />}
          disabled={isStarting}
          onPress={() => start({ request: { parentExplanationId: id }, title })}
        />
        {relatives.map((other) => (
          <ListRow
            key={other.id}
            title={plainTextOf(other.title)}
            detail={other.id === parentExplanationId ? t('result.earlierAngle') : t('result.laterAngle')}
            leading={<Icon name="document-text-outline" color="inkSoft" />}
            onPress={() => navigation.push('Result', { explanationId: other.id })}
          />
        ))}
      </Column>
    </Section>
  );
}
