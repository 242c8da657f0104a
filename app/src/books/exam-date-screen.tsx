import type { LocalDate } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import type { ScreenProps } from '../navigation/routes';
import { PRACTICE_DAYS } from '../review/exam-practice';
import { MonthGrid } from '../review/month-grid';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { useBook } from './use-books';

export function ExamDateScreen({ route, navigation }: ScreenProps<'ExamDate'>): ReactElement {
  const { bookId } = route.params;
  const { t } = useTranslation();
  const { write } = useAccount();
  const chosen = useBook(bookId)?.examDate ?? null;

  function choose(examDate: LocalDate | null): void {
    void write({ kind: 'editBook', bookId, edit: { examDate } });
    navigation.goBack();
  }

  return (
    <Screen>
      <Text color="inkSoft">{t('exam.hint', { days: PRACTICE_DAYS })}</Text>
      <MonthGrid futureOnly selected={chosen} onSelect={choose} />
      {chosen && <Button kind="danger" label={t('exam.clear')} onPress={() => choose(null)} />}
    </Screen>
  );
}
