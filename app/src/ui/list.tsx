import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../account/use-pull-to-refresh';
import { OfflineBanner } from './offline-banner';
import { Column } from './stack';
import { space } from './theme';

/** A page that is one virtualized list. Pulling it down syncs. */
export function List<Item extends { id: string }>(props: FlashListProps<Item>): ReactElement {
  const paddingBottom = space.xl + useSafeAreaInsets().bottom;
  return (
    <Column fill>
      <OfflineBanner />
      <FlashList
        keyExtractor={(item) => item.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // On by default, which would keep a new first row scrolled out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={usePullToRefresh()}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom }}
        {...props}
      />
    </Column>
  );
}
