import { getDocumentProxy } from 'unpdf';
import { describe, expect, test } from 'vitest';
import { pdfPages, printPdf } from '../../../test/support/pdf';
import { bookHtml, PAGE_MARGINS } from './book-html';

const labels = {
  contents: 'Contents',
  question: 'Question',
  answer: 'Answer',
  secondAnswer: 'Second opinion',
  practice: 'Practice',
  answerKey: 'Key',
};

const aPage = (explanation = {}, questions = []) => ({
  explanation: {
    title: 'Thirds',
    subject: 'Maths',
    language: 'en',
    typedText: '',
    ocrText: '',
    problems: [],
    problemIndex: null,
    bodyMarkdown: 'Three thirds are one.',
    answerMarkdown: null,
    secondOpinion: null,
    ...explanation,
  },
  questions,
});
const aBook = (...pages) => ({ title: 'My book', subtitle: '8 January', language: 'en', labels, pages });
const htmlOf = (...pages) => bookHtml(aBook(...pages));
const printedPage = async (html, number) => (await getDocumentProxy(await printPdf(html))).getPage(number);

const choice = {
  kind: 'mcq',
  prompt: 'Which is a metal?',
  options: ['Wood', 'Iron', 'Glass', 'Wool'],
  correctIndex: 1,
  modelAnswer: 'Iron',
  reason: 'It conducts.',
};
const written = {
  kind: 'written',
  prompt: 'Why does it rust?',
  options: [],
  correctIndex: null,
  modelAnswer: 'Oxygen.',
  reason: '',
};

describe('printed', () => {
  const titles = ['Magnets', 'Springs', 'Lenses'];
  const threeChapters = htmlOf(...titles.map((title) => aPage({ title })));

  test('the contents list every title in order', async () => {
    const [contents] = await pdfPages(threeChapters);
    expect(contents).toMatch(/My book.*Contents.*Magnets.*Springs.*Lenses/s);
  });

  test('the contents link to the explanations', async () => {
    const links = await (await printedPage(threeChapters, 1)).getAnnotations();
    expect(links.map(({ dest }) => dest)).toEqual(['chapter-1', 'chapter-2', 'chapter-3']);
  });

  test('each explanation starts a page', async () => {
    const [, ...chapters] = await pdfPages(threeChapters);
    expect(chapters).toEqual(titles.map((title) => expect.stringContaining(title)));
  });

  test('no page is blank, wherever an explanation ends', async () => {
    const lengths = Array.from({ length: 30 }, (_, index) => index + 10);
    const html = htmlOf(
      ...lengths.map((lines) => aPage({ bodyMarkdown: `${'A line.\n\n'.repeat(lines)}---` })),
    );
    const pages = await pdfPages(html);
    expect(pages.filter((page) => !/Thirds|A line/.test(page))).toEqual([]);
  });

  test('text starts at the margin that iOS is given', async () => {
    const { items } = await (await printedPage(htmlOf(aPage()), 2)).getTextContent();
    const body = items.find(({ str }) => str.startsWith('Three'));
    expect(body.transform[4]).toBeCloseTo(PAGE_MARGINS.left, 0);
  });

  test('a wide table ends inside the margin', async () => {
    const bodyMarkdown = `${'| Temperature '.repeat(15)}| Last |\n${'|---'.repeat(16)}|`;
    const page = await printedPage(htmlOf(aPage({ bodyMarkdown })), 2);
    const last = (await page.getTextContent()).items.find(({ str }) => str === 'Last');
    expect(last.transform[4] + last.width).toBeLessThan(page.view[2] - PAGE_MARGINS.right);
  });

  test('the key is on a page of its own after the practice sheet', async () => {
    const [, , sheet, key] = await pdfPages(htmlOf(aPage({}, [choice, written])));
    expect(sheet).toMatch(/Which is a metal.*Why does it rust/s);
    expect(sheet).not.toContain('Oxygen');
    expect(key).toMatch(/B\s*Iron.*It conducts.*Oxygen/s);
  });
});

test('formulas are drawn in place, beside Japanese text', () => {
  expect(htmlOf(aPage({ bodyMarkdown: '長さは $\\sqrt{2}$ です' }))).toMatch(
    /長さは <span[^>]*><svg.*<\/svg><\/span> です/,
  );
});

test('a book loads no font or image', () => {
  const html = htmlOf(aPage({ bodyMarkdown: '![A square](file:///photos/square.jpg) $x^2$' }));
  expect(html).not.toMatch(/file:|https?:|url\(|<img|<link|@import/);
});

test('every text from a learner or the model is escaped', () => {
  const text = '<script>';
  const explanation = {
    title: text,
    subject: text,
    typedText: text,
    ocrText: text,
    answerMarkdown: text,
    bodyMarkdown: `\`${text}\` $${text}$ $\\bad${text}$`,
  };
  const question = { ...choice, prompt: text, options: [text, text], reason: text };
  expect(bookHtml({ ...aBook(aPage(explanation, [question])), title: text })).not.toContain(text);
});

test('the question is the recognized text and the note', () => {
  expect(htmlOf(aPage({ ocrText: 'Add the thirds.', typedText: 'I am stuck' }))).toMatch(
    /Question.*Add the thirds.*I am stuck/,
  );
});

test('of a page of several problems only the chosen one is printed', () => {
  const problems = [
    { label: 'a', text: 'Halve ten.' },
    { label: 'b', text: 'Double six.' },
  ];
  const html = htmlOf(aPage({ ocrText: 'Halve ten. Double six.', problems, problemIndex: 1 }));
  expect(html).toContain('Double six.');
  expect(html).not.toContain('Halve ten.');
});

test('a second answer is printed only where it disagrees', () => {
  const withOpinion = (agrees) => htmlOf(aPage({ secondOpinion: { agrees, answerMarkdown: 'Nine' } }));
  expect(withOpinion(false)).toMatch(/Second opinion.*Nine/);
  expect(withOpinion(true)).not.toContain('Nine');
});

test('a book without questions has no practice sheets', () => {
  expect(htmlOf(aPage())).not.toContain('Practice');
});
