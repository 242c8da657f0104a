import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';
import { useStack } from '../navigation/routes';
import type { StoredBook } from '../offline/records';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Column, layout, Row } from '../ui/stack';
import { SwitchRow } from '../ui/switch-row';
import { Text } from '../ui/text';
import { BookCover } from './book-cover';
import { useExportBook } from './use-export-book';

/** What stands above a book's contents: its title, reading, export and exam date. */
export function BookFront({ book }: { book: StoredBook }): ReactElement {
  const { id: bookId, title, pages, examDate } = book;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useStack();
  const exportBook = useExportBook(book);
  const [withPractice, setWithPractice] = useState(false);

  return (
    <Column gap="lg">
      <Row gap="md">
        <BookCover title={title} />
        <Column fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="small" color="inkSoft">
            {t('books.pages', { count: pages.length })}
          </Text>
        </Column>
        <IconButton
          icon="pencil-outline"
          label={t('book.rename')}
          onPress={() => navigation.navigate('RenameBook', { bookId })}
        />
      </Row>
      <Row wrap gap="sm">
        <Button
          icon="book-outline"
          label={t('book.read')}
          disabled={pages.length === 0}
          onPress={() => navigation.navigate('ReadBook', { bookId, position: 0 })}
          style={layout.share}
        />
        <Button
          kind="secondary"
          icon="share-outline"
          label={t('book.export')}
          disabled={pages.length === 0}
          busy={exportBook.isPending}
          onPress={() => exportBook.mutate({ withPractice })}
          style={layout.share}
        />
      </Row>
      {exportBook.isError && <Notice tone="wrong" message={t('book.exportFailed')} />}
      <Column>
        <SwitchRow
          title={t('book.practice')}
          detail={t('book.practiceHint')}
          isOn={withPractice}
          onChange={setWithPractice}
        />
        <ListRow
          title={t('exam.title')}
          detail={examDate ? format.longDate(examDate) : t('exam.none')}
          onPress={() => navigation.navigate('ExamDate', { bookId })}
        />
      </Column>
    </Column>
  );
}
