import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useRecords } from '../account/use-account';
import { IconButton } from '../ui/icon-button';

export function BookmarkButton({ explanationId }: { explanationId: string }): ReactElement {
  const { t } = useTranslation();
  const { write } = useAccount();
  const isBookmarked = useRecords().explanations.get(explanationId)?.bookmarked;
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? t('result.removeBookmark') : t('result.bookmark')}
      onPress={() => write({ kind: 'bookmark', explanationId, bookmarked: !isBookmarked })}
    />
  );
}
