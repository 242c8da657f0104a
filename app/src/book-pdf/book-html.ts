import { BOOK_STYLE } from './book-style';
import { chapterHtml } from './chapter-html';
import { safe, type Html } from './html';
import { practiceHtml } from './practice-html';
import type { PrintableBook } from './printable-book';
import { titleHtml } from './rich-html';

export { PAGE_MARGINS } from './book-style';
export type { PrintableBook } from './printable-book';

/** A study book as one document that loads nothing, so that it prints offline. */
export function bookHtml({ title, subtitle, language, labels, pages }: PrintableBook): string {
  const chapters = pages.map((page, index) => ({ ...page, number: index + 1 }));
  const practised = chapters.filter(({ questions }) => questions.length > 0);
  const hasPractice = practised.length > 0;

  const entries = chapters.map(({ explanation, number }) =>
    entryHtml(`chapter-${number}`, titleHtml(explanation.title), number),
  );
  if (hasPractice)
    entries.push(entryHtml('practice', labels.practice), entryHtml('answer-key', labels.answerKey));

  return safe`<!DOCTYPE html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
  <style>${{ markup: BOOK_STYLE }}</style>
</head>
<body>
  <header class="cover"><h1>${title}</h1><p>${subtitle}</p></header>
  <nav><h2>${labels.contents}</h2>${entries}</nav>
  ${chapters.map((chapter) => chapterHtml(chapter, labels))}
  ${hasPractice && practiceHtml(practised, labels)}
</body>
</html>`.markup;
}

function entryHtml(id: string, title: Html | string, number: number | null = null): Html {
  return safe`<a class="item" href="#${id}"><span class="marker">${number}</span>${title}</a>`;
}
