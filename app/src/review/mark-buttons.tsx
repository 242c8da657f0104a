import { MarkKind } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../account/use-account';
import { useToday } from '../device/use-today';
import { useFormat } from '../i18n/use-format';
import { Button } from '../ui/button';
import type { IconName } from '../ui/icon';
import { Column, layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { reviewItemOf } from './review-plan';
import { useMark } from './use-review';

export const MARK_ICONS: Record<MarkKind, IconName> = { read: 'glasses-outline', memorized: 'star-outline' };

interface MarkButtonsProps {
  explanationId: string;
  kinds?: MarkKind[];
}

export function MarkButtons({ explanationId, kinds = MarkKind.options }: MarkButtonsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const mark = useMark();
  const log = useRecords().markLogs.get(explanationId);
  const madeToday = (log?.marks ?? []).filter(({ localDate }) => localDate === today).map(({ kind }) => kind);
  const dueDate = log && reviewItemOf(log).nextDueDate;

  return (
    <Column gap="sm">
      <Row wrap gap="sm">
        {kinds.map((kind) => {
          const isDone = madeToday.includes(kind);
          return (
            <Button
              key={kind}
              kind="secondary"
              icon={isDone ? 'checkmark' : MARK_ICONS[kind]}
              label={isDone ? t(`review.marked.${kind}`) : t(`review.mark.${kind}`)}
              disabled={isDone}
              onPress={() => mark(explanationId, kind)}
              style={layout.share}
            />
          );
        })}
      </Row>
      {dueDate && (
        <Text variant="small" color="inkSoft" centered>
          {dueDate > today ? t('review.next', { date: format.dayAndDate(dueDate) }) : t('review.dueToday')}
        </Text>
      )}
    </Column>
  );
}
