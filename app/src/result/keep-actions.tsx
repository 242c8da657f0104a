import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBooks } from '../books/use-books';
import { useStack } from '../navigation/routes';
import { MarkButtons } from '../review/mark-buttons';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Column } from '../ui/stack';
import { DeleteButton } from './delete-button';

export function KeepActions({ explanationId }: { explanationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStack();
  const savedIn = useBooks()
    .filter((book) => book.pages.some((page) => page.explanationId === explanationId))
    .map((book) => book.title);

  return (
    <Section title={t('result.keep')}>
      <Column gap="lg">
        <ListRow
          title={t('books.saveTo')}
          detail={savedIn.length > 0 ? t('books.savedIn', { titles: savedIn.join(', ') }) : undefined}
          leading={<Icon name="library-outline" color="accent" />}
          onPress={() => navigation.navigate('SaveToBook', { explanationId })}
        />
        <MarkButtons explanationId={explanationId} />
        <DeleteButton explanationId={explanationId} />
      </Column>
    </Section>
  );
}
