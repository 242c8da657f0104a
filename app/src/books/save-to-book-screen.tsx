import { refusalToAddPage } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useLimits } from '../account/use-me';
import { useDevice } from '../device/use-device';
import type { ScreenProps } from '../navigation/routes';
import type { StoredBook } from '../offline/records';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Icon } from '../ui/icon';
import { List } from '../ui/list';
import { ListRow } from '../ui/list-row';
import { space } from '../ui/theme';
import { BookCover } from './book-cover';
import { useBookSummary } from './use-book-summary';
import { useBooks, useStartBook } from './use-books';

export function SaveToBookScreen({ route, navigation }: ScreenProps<'SaveToBook'>): ReactElement {
  const { explanationId } = route.params;
  const { t } = useTranslation();
  const { write } = useAccount();
  const { newId } = useDevice();
  const limits = useLimits();
  const startBook = useStartBook();
  const summaryOf = useBookSummary();

  function saveTo(book: StoredBook, ageRank: number): void {
    const refusal = refusalToAddPage({ ageRank, pageCount: book.pages.length }, limits);
    if (refusal)
      return navigation.navigate('Upgrade', { reason: refusal === 'book_limit' ? 'books' : 'pages' });
    void write({ kind: 'addPage', bookId: book.id, page: { id: newId(), explanationId } });
    navigation.goBack();
  }

  return (
    <List
      data={useBooks()}
      renderItem={({ item: book, index }) => {
        const hasIt = book.pages.some((page) => page.explanationId === explanationId);
        return (
          <ListRow
            title={book.title}
            detail={hasIt ? t('problems.already_in_book') : summaryOf(book)}
            leading={<BookCover title={book.title} />}
            trailing={
              <Icon name={hasIt ? 'checkmark-circle' : 'add-circle-outline'} size={26} color="accent" />
            }
            disabled={hasIt}
            onPress={() => saveTo(book, index)}
          />
        );
      }}
      ListEmptyComponent={
        <EmptyState icon="library" title={t('books.empty')} message={t('books.firstHint')} />
      }
      ListFooterComponent={
        <Button
          kind="secondary"
          icon="add"
          label={t('books.new')}
          onPress={() => startBook({ firstExplanationId: explanationId })}
          style={{ marginTop: space.lg }}
        />
      }
    />
  );
}
