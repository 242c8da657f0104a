import { crc32 } from 'node:zlib';
import type { Lesson, LessonRequest } from '../../server/src/model/study-model';
import { clipToCharacters, type Level, TEXT_LIMITS } from '@homework/core';

/** The equation ax + b = c. */
interface Equation {
  a: number;
  b: number;
  c: number;
}

const texOf = ({ a, b, c }: Equation): string => `${a}x + ${b} = ${c}`;

/** Three equations whose numbers follow from the photo's bytes, so that different photos read differently. */
export function cannedWorksheet(photo: Buffer): string {
  const sheet = crc32(photo) % 1000;
  const equations = [2, 3, 5].map((a, index) => {
    const b = 1 + ((sheet + 4 * index) % 9);
    const x = 2 + ((sheet + index) % 7);
    return `${index + 1}. $${texOf({ a, b, c: a * x + b })}$`;
  });
  return [`Sample worksheet ${sheet}`, 'Solve each equation.', equations.join('\n')].join('\n\n');
}

function equationIn({ problem, pageText, note }: LessonRequest): Equation {
  const [, a = 2, b = 3, c = 11] =
    /([1-9]\d*)x ?\+ ?(\d+) ?= ?(\d+)/.exec(problem?.text ?? pageText + note) ?? [];
  return { a: Number(a), b: Number(b), c: Number(c) };
}

export function cannedAnswer(request: LessonRequest): string {
  const { a, b, c } = equationIn(request);
  return (c - b) % a === 0 ? `$x = ${(c - b) / a}$` : `$x = \\frac{${c - b}}{${a}}$`;
}

function explanation(equation: Equation, level: Level): string[] {
  const { a, b, c } = equation;
  const idea = [
    '## The idea',
    `An equation is a **balance**. To solve $${texOf(equation)}$, undo what was done to $x$, on both sides at once.`,
  ];
  if (level === 'simple') return [...idea, `Take away ${b}, then share what is left into ${a} equal parts.`];

  const steps = [
    '## Step by step',
    `**Undo the adding.** Subtract ${b} from both sides:`,
    `$$${a}x = ${c} - ${b} = ${c - b}$$`,
    `**Undo the multiplying.** Divide both sides by ${a}:`,
    `$$\\frac{${a}x}{${a}} = \\frac{${c - b}}{${a}}$$`,
    'Finish the division yourself, then put your value back in to check it.',
  ];
  if (level === 'standard') return [...idea, ...steps];

  const theory = [
    '## Why it always works',
    'For $a \\neq 0$ the function $f(x) = ax + b$ has an inverse, so $f(x) = c$ has exactly one solution:',
    '$$x = f^{-1}(c) = \\frac{c - b}{a}$$',
  ];
  return [...idea, ...steps, ...theory];
}

function anotherAngle({ a, b, c }: Equation): string[] {
  return [
    '## Picture it',
    `Imagine ${a} closed boxes and ${b} loose marbles. Each box holds $x$ marbles, and there are ${c} in all.`,
    `Put the loose ones aside, and deal the other ${c - b} into the boxes. How many land in each?`,
  ];
}

function checkedWork({ a, b, c }: Equation): string[] {
  return [
    '## What you did well',
    'You set out to get $x$ alone, which is the right plan.',
    '## The first slip',
    `Look at the line where the ${b} changes sides in $${texOf({ a, b, c })}$.`,
    '## A hint',
    `What undoes adding ${b}?`,
  ];
}

function coaching({ a, b }: Equation): string[] {
  return [
    '## The idea in a minute',
    'An equation is a **balance**: whatever leaves one side must leave the other.',
    '## Three questions to ask',
    '1. What has been done to $x$?\n2. Which of those would you undo first?\n3. How could you check?',
    '## The likely mistake',
    `Taking ${b} from one side only.`,
    '## Show it at home',
    `Hide the same number of beans under ${a} cups, and lay ${b} more beside them.`,
  ];
}

function paragraphsFor(request: LessonRequest): string[] {
  const equation = equationIn(request);
  if (request.alreadyTried.length > 0) return anotherAngle(equation);
  if (request.mode === 'check') return checkedWork(equation);
  if (request.mode === 'coach') return coaching(equation);
  return explanation(equation, request.level);
}

function titleFor({ problem, pageText, note, alreadyTried }: LessonRequest): string {
  const topic = problem ? `Solving ${problem.text}` : note || pageText;
  const title = alreadyTried.length > 0 ? `Another angle: ${topic}` : topic;
  return clipToCharacters(title.replaceAll('$', '').replace(/\s+/g, ' '), TEXT_LIMITS.explanationTitle);
}

export function cannedLesson(request: LessonRequest): Lesson {
  return {
    title: titleFor(request),
    subject: 'Algebra',
    bodyMarkdown: [...paragraphsFor(request), '*This is a sample explanation. No model is connected.*'].join(
      '\n\n',
    ),
    answerMarkdown: cannedAnswer(request),
    verdict: request.mode === 'check' ? 'wrong' : null,
  };
}
