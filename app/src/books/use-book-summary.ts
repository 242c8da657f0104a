import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/use-format';
import type { StoredBook } from '../offline/records';

/** A book's length and exam date in one line. */
export function useBookSummary(): (book: StoredBook) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ pages, examDate }) => {
    const length = t('books.pages', { count: pages.length });
    return examDate ? `${length} · ${t('exam.on', { date: format.shortDate(examDate) })}` : length;
  };
}
