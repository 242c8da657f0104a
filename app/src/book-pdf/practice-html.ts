import type { Question } from '@homework/core';
import { safe, type Html } from './html';
import type { BookLabels, Chapter } from './printable-book';
import { itemHtml, richHtml, titleHtml } from './rich-html';

const WRITING_LINES = Array.from({ length: 4 }, () => safe`<div class="writing-line"></div>`);

/** The practice sheets, then their key on a page of its own so that it can be kept back. */
export function practiceHtml(chapters: Chapter[], labels: BookLabels): Html {
  return safe`<section id="practice">
    <header><h2>${labels.practice}</h2></header>
    ${chapters.map((chapter) => questionsHtml(chapter, exerciseHtml))}
  </section>
  <section id="answer-key">
    <header><h2>${labels.answerKey}</h2></header>
    ${chapters.map((chapter) => questionsHtml(chapter, keyHtml))}
  </section>`;
}

function questionsHtml(
  { explanation, questions, number }: Chapter,
  toHtml: (question: Question) => Html,
): Html {
  const items = questions.map((question, index) => itemHtml(`${index + 1}.`, toHtml(question)));
  return safe`<div lang="${explanation.language}">
    <h3>${number} · ${titleHtml(explanation.title)}</h3>
    ${items.map((item) => safe`<div class="exercise">${item}</div>`)}
  </div>`;
}

function exerciseHtml({ kind, prompt, options }: Question): Html {
  return safe`${richHtml(prompt)}${kind === 'mcq' ? options.map(optionHtml) : WRITING_LINES}`;
}

function keyHtml({ options, correctIndex, modelAnswer, reason }: Question): Html {
  const answer =
    correctIndex === null
      ? richHtml(modelAnswer)
      : optionHtml(options[correctIndex] ?? modelAnswer, correctIndex);
  return safe`${answer}<div class="reason">${richHtml(reason)}</div>`;
}

function optionHtml(option: string, index: number): Html {
  const letter = String.fromCharCode('A'.charCodeAt(0) + index);
  return safe`<div class="option">${itemHtml(letter, richHtml(option))}</div>`;
}
