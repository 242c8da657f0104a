import { isPageReadOnly, type NewBookPage } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount, useRecords } from '../account/use-account';
import { useLimits } from '../account/use-me';
import { useStack } from '../navigation/routes';
import type { StoredBook } from '../offline/records';
import { plainTextOf } from '../rich-text/plain-text';
import { IconButton } from '../ui/icon-button';
import { ListRow } from '../ui/list-row';
import { layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { space, useColors } from '../ui/theme';

interface PageRowProps {
  book: StoredBook;
  page: NewBookPage;
  position: number;
  isEditing: boolean;
}

/** One line of the table of contents. */
export function PageRow({ book, page, position, isEditing }: PageRowProps): ReactElement {
  const { t } = useTranslation();
  const { write } = useAccount();
  const navigation = useStack();
  const colors = useColors();
  const limits = useLimits();
  // A first sync may bring a book before its explanations.
  const title = plainTextOf(useRecords().explanations.get(page.explanationId)?.title ?? t('common.loading'));
  const isReadOnly = isPageReadOnly(position, limits);

  if (!isEditing || isReadOnly) {
    return (
      <ListRow
        title={title}
        detail={isReadOnly ? t('book.readOnly') : undefined}
        leading={
          <Text variant="heading" color="accent" style={styles.number}>
            {position + 1}
          </Text>
        }
        onPress={() => navigation.navigate('ReadBook', { bookId: book.id, position })}
      />
    );
  }

  function moveTo(target: number): void {
    const pageOrder = book.pages.map(({ id }) => id).filter((id) => id !== page.id);
    pageOrder.splice(target, 0, page.id);
    void write({ kind: 'orderPages', bookId: book.id, pageOrder });
  }

  const isLastMovable = position === book.pages.length - 1 || isPageReadOnly(position + 1, limits);
  return (
    <Row style={[styles.editing, { borderColor: colors.rule }]}>
      <IconButton
        icon="remove-circle-outline"
        color="wrong"
        label={t('book.removePage', { title })}
        onPress={() => write({ kind: 'removePage', bookId: book.id, pageId: page.id })}
      />
      <Text style={layout.fill}>{title}</Text>
      <IconButton
        icon="arrow-up"
        label={t('book.moveUp', { title })}
        disabled={position === 0}
        onPress={() => moveTo(position - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('book.moveDown', { title })}
        disabled={isLastMovable}
        onPress={() => moveTo(position + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: space.xl },
  editing: { minHeight: 56, paddingVertical: space.xs, borderBottomWidth: 1 },
});
