import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { space } from '../ui/theme';
import { useConfirm } from '../ui/use-confirm';
import { BookFront } from './book-front';
import { BookGone } from './book-gone';
import { PageRow } from './page-row';
import { useBook } from './use-books';

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactElement {
  const { bookId } = route.params;
  const { t } = useTranslation();
  const { write } = useAccount();
  const confirm = useConfirm();
  const [isEditing, setIsEditing] = useState(false);
  const book = useBook(bookId);
  if (!book) return <BookGone />;

  async function deleteBook(): Promise<void> {
    const question = { title: t('book.deleteTitle'), message: t('book.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete') }))) return;
    navigation.goBack();
    await write({ kind: 'deleteBook', bookId });
  }

  const isEmpty = book.pages.length === 0;
  const editButton = (
    <Button
      kind="plain"
      label={isEditing ? t('common.done') : t('book.edit')}
      onPress={() => setIsEditing(!isEditing)}
    />
  );

  return (
    <List
      data={book.pages}
      renderItem={({ item, index }) => (
        <PageRow book={book} page={item} position={index} isEditing={isEditing} />
      )}
      ListHeaderComponent={
        <Column gap="xl" style={{ paddingTop: space.lg }}>
          <BookFront book={book} />
          <Section title={t('book.contents')} action={!isEmpty && editButton}>
            {isEmpty && <Text color="inkSoft">{t('book.emptyHint')}</Text>}
          </Section>
        </Column>
      }
      ListFooterComponent={
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('book.delete')}
          onPress={deleteBook}
          style={{ marginTop: space.xl }}
        />
      }
    />
  );
}
