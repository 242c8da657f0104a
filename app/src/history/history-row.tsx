import { localDateAt } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, useIsOnline } from '../device/use-device';
import { useFormat } from '../i18n/use-format';
import { useStack } from '../navigation/routes';
import { plainTextOf } from '../rich-text/plain-text';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import type { HistoryItem } from './history-items';
import { useDeleteExplanation } from './use-delete-explanation';

const STATE_ICONS: Record<HistoryItem['state'], ReactElement> = {
  waiting: <Icon name="cloud-upload-outline" color="inkSoft" />,
  working: <Icon name="pencil-outline" color="accent" />,
  failed: <Icon name="alert-circle-outline" color="wrong" />,
  done: <Icon name="document-text-outline" color="inkSoft" />,
};

export function HistoryRow({ item, disabled }: { item: HistoryItem; disabled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const deleteExplanation = useDeleteExplanation();
  const isOnline = useIsOnline();
  const device = useDevice();
  const format = useFormat();
  const day = localDateAt(new Date(item.createdAt), device.locale.timeZone());
  const isThisYear = day.startsWith(String(device.now().getFullYear()));
  const date = isThisYear ? format.shortDate(day) : format.longDate(day);

  const details: Record<HistoryItem['state'], string> = {
    waiting: isOnline ? t('run.waiting') : t('run.willSend'),
    working: t('history.working'),
    failed: t('history.failed'),
    done: [item.subject, item.isAnotherAngle && t('result.anotherAngle'), date].filter(Boolean).join(' · '),
  };

  return (
    <ListRow
      title={plainTextOf(item.title) || t('history.untitled')}
      detail={details[item.state]}
      spokenExtra={item.bookmarked ? t('history.bookmarked') : undefined}
      leading={item.bookmarked ? <Icon name="bookmark" color="accent" /> : STATE_ICONS[item.state]}
      disabled={disabled}
      onPress={() => navigation.navigate('Result', { explanationId: item.id })}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={() => void deleteExplanation(item.id)}
    />
  );
}
