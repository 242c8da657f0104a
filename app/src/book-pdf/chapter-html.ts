import type { Explanation } from '@homework/core';
import { safe, type Html } from './html';
import type { BookLabels, Chapter } from './printable-book';
import { itemHtml, richHtml, titleHtml } from './rich-html';

export function chapterHtml({ explanation, number }: Chapter, labels: BookLabels): Html {
  const { title, subject, language, bodyMarkdown, answerMarkdown, secondOpinion } = explanation;
  const secondAnswer = secondOpinion?.agrees === false ? secondOpinion.answerMarkdown : '';
  return safe`<section id="chapter-${number}" lang="${language}">
    <header>
      <div class="label">${number}${subject !== '' && ` · ${subject}`}</div>
      <h2>${titleHtml(title)}</h2>
    </header>
    ${panelHtml('question', labels.question, questionHtml(explanation))}
    ${richHtml(bodyMarkdown)}
    ${panelHtml('answer', labels.answer, richHtml(answerMarkdown ?? ''))}
    ${panelHtml('second answer', labels.secondAnswer, richHtml(secondAnswer))}
  </section>`;
}

function questionHtml({ typedText, ocrText, problems, problemIndex }: Explanation): Html[] {
  const problem = problemIndex === null ? undefined : problems[problemIndex];
  const recognized = problem ? [itemHtml(problem.label, richHtml(problem.text))] : richHtml(ocrText);
  return [...recognized, ...richHtml(typedText)];
}

function panelHtml(className: string, label: string, content: Html[]): Html | null {
  if (content.length === 0) return null;
  return safe`<div class="${className}"><div class="label">${label}</div>${content}</div>`;
}
