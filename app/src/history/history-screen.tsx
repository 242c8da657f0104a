import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasSynced } from '../account/use-me';
import { useStack } from '../navigation/routes';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { IconButton } from '../ui/icon-button';
import { List } from '../ui/list';
import { Loading } from '../ui/loading';
import { Segmented } from '../ui/segmented';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { space } from '../ui/theme';
import { SwipeableRow } from './swipeable-row';
import { useHistory } from './use-history';
import { useSearch } from './use-search';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [onlyBookmarks, setOnlyBookmarks] = useState(false);
  const search = useSearch(useHistory(), useDeferredValue(typed), onlyBookmarks);

  return (
    <List
      data={search.found}
      onEndReached={search.loadMore}
      // The key keeps a recycled row from showing another item already swiped open.
      renderItem={({ item }) => <SwipeableRow key={item.id} item={item} />}
      ListHeaderComponent={
        <Column gap="md" style={{ paddingVertical: space.sm }}>
          <TextField
            label={t('history.search')}
            placeholder={t('history.searchHint')}
            value={typed}
            onChangeText={setTyped}
            inputMode="search"
            autoCorrect={false}
            action={
              typed !== '' && (
                <IconButton icon="close" label={t('history.clearSearch')} onPress={() => setTyped('')} />
              )
            }
          />
          <Segmented
            label={t('history.filter')}
            value={onlyBookmarks}
            onChange={setOnlyBookmarks}
            options={[
              { value: false, label: t('history.all') },
              { value: true, label: t('history.bookmarks') },
            ]}
          />
          {search.isTitlesOnly && (
            <Text variant="small" color="inkSoft">
              {t('history.titlesOnly')}
            </Text>
          )}
        </Column>
      }
      ListEmptyComponent={
        search.isSearching ? (
          <Loading label={t('history.searching')} />
        ) : (
          <NothingHere hasQuery={typed.trim() !== ''} onlyBookmarks={onlyBookmarks} />
        )
      }
    />
  );
}

function NothingHere({
  hasQuery,
  onlyBookmarks,
}: {
  hasQuery: boolean;
  onlyBookmarks: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  if (!useHasSynced()) return <Loading label={t('common.loading')} />;
  if (hasQuery)
    return <EmptyState icon="search" title={t('history.noMatch')} message={t('history.noMatchHint')} />;
  if (onlyBookmarks) {
    return (
      <EmptyState icon="bookmark" title={t('history.noBookmarks')} message={t('history.noBookmarksHint')} />
    );
  }
  return (
    <EmptyState icon="time" title={t('history.empty')} message={t('history.emptyHint')}>
      <Button icon="camera" label={t('home.capture')} onPress={() => navigation.navigate('Capture')} />
    </EmptyState>
  );
}
