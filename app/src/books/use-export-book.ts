import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useSettings } from '../account/use-me';
import { bookHtml, PAGE_MARGINS } from '../book-pdf/book-html';
import type { PrintablePage } from '../book-pdf/printable-book';
import { useDevice } from '../device/use-device';
import { todayOn } from '../device/use-today';
import { paperIn } from '../i18n/country';
import { useFormat } from '../i18n/use-format';
import type { StoredBook } from '../offline/records';

export function useExportBook(book: StoredBook): UseMutationResult<void, Error, { withPractice: boolean }> {
  const { t } = useTranslation();
  const format = useFormat();
  const device = useDevice();
  const { details, sync } = useAccount();
  const language = useSettings().displayLanguage;

  async function readPages(withPractice: boolean): Promise<PrintablePage[]> {
    const pages = book.pages.map(async ({ explanationId }) => {
      const explanation = await details.read('explanation', explanationId);
      if (explanation?.status !== 'done') throw new Error('A page is not on the phone yet');
      const quiz = withPractice ? await details.read('quiz', explanationId) : null;
      return { explanation, questions: quiz?.questions ?? [] };
    });
    return Promise.all(pages);
  }

  function agreesToGaps(count: number): Promise<boolean> {
    return device.dialogs.confirm({
      title: t('book.noQuiz', { count }),
      message: t('book.noQuizHint'),
      confirmLabel: t('book.export'),
      cancelLabel: t('common.cancel'),
      destructive: false,
    });
  }

  return useMutation({
    async mutationFn({ withPractice }) {
      // Quizzes are prepared in the background, and may have been finished since the last sync.
      if (withPractice) await sync.now();
      const pages = await readPages(withPractice);
      const withoutQuiz = pages.filter((page) => page.questions.length === 0).length;
      if (withPractice && withoutQuiz > 0 && !(await agreesToGaps(withoutQuiz))) return;

      const subtitle = `${t('books.pages', { count: pages.length })} · ${format.longDate(todayOn(device))}`;
      const labels = t('pdf', { returnObjects: true });
      await device.printer.sharePdf({
        fileName: pdfFileName(book.title),
        html: bookHtml({ title: book.title, subtitle, language, labels, pages }),
        paper: paperIn(device.locale.country()),
        margins: PAGE_MARGINS,
      });
    },
  });
}

/** Letters and digits only, so that a title such as "1/2 + 1/4?" cannot name a folder. */
function pdfFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['book'];
  return `${words.join(' ')}.pdf`;
}
