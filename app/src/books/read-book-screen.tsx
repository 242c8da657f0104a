import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../navigation/routes';
import { Lesson } from '../result/lesson';
import { StudyActions } from '../result/study-actions';
import { useExplanation } from '../result/use-explanation';
import { MarkButtons } from '../review/mark-buttons';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { layout, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { BookGone } from './book-gone';
import { useBook } from './use-books';

export function ReadBookScreen({ route, navigation }: ScreenProps<'ReadBook'>): ReactElement {
  const { bookId, position } = route.params;
  const { t } = useTranslation();
  const { title, pages = [] } = useBook(bookId) ?? {};
  const page = pages[position];
  const place = t('book.position', { number: position + 1, total: pages.length });
  useAnnouncement(place);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  if (!page) return <BookGone />;

  const turn = (by: number): void => navigation.setParams({ position: position + by });
  const footer = (
    <Row>
      <IconButton
        icon="arrow-back"
        label={t('book.previousPage')}
        disabled={position === 0}
        onPress={() => turn(-1)}
      />
      <Text variant="label" centered style={layout.fill}>
        {place}
      </Text>
      <IconButton
        icon="arrow-forward"
        label={t('book.nextPage')}
        disabled={position === pages.length - 1}
        onPress={() => turn(1)}
      />
    </Row>
  );

  return (
    <Screen key={page.id} footer={footer}>
      <Page explanationId={page.explanationId} />
    </Screen>
  );
}

function Page({ explanationId }: { explanationId: string }): ReactElement {
  return (
    <>
      <Lesson explanation={useExplanation(explanationId).explanation} />
      <MarkButtons explanationId={explanationId} />
      <StudyActions explanationId={explanationId} />
    </>
  );
}
