import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasSynced } from '../account/use-me';
import { useStack } from '../navigation/routes';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { List } from '../ui/list';
import { ListRow } from '../ui/list-row';
import { Loading } from '../ui/loading';
import { space } from '../ui/theme';
import { BookCover } from './book-cover';
import { useBookSummary } from './use-book-summary';
import { useBooks, useStartBook } from './use-books';

export function BooksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const books = useBooks();
  const hasSynced = useHasSynced();
  const startBook = useStartBook();
  const summaryOf = useBookSummary();
  return (
    <List
      data={books}
      renderItem={({ item: book }) => (
        <ListRow
          title={book.title}
          detail={summaryOf(book)}
          leading={<BookCover title={book.title} />}
          onPress={() => navigation.navigate('Book', { bookId: book.id })}
        />
      )}
      ListEmptyComponent={
        hasSynced ? (
          <EmptyState icon="library" title={t('books.empty')} message={t('books.emptyHint')} />
        ) : (
          <Loading label={t('common.loading')} />
        )
      }
      ListFooterComponent={
        <Button
          kind={books.length === 0 ? 'primary' : 'secondary'}
          icon="add"
          label={t('books.new')}
          onPress={startBook}
          style={{ marginTop: space.lg }}
        />
      }
    />
  );
}
