import { KNOWN_NUMBER } from '../../server/src/model/known-picture';
import { FOLLOW_UP_RULES } from '../../server/src/model/prompts/follow-up';
import { GRADE_RULES } from '../../server/src/model/prompts/grade';
import { LESSON_RULES, SOLVE_RULES } from '../../server/src/model/prompts/lesson';
import { BLIND_RULES, QUIZ_RULES } from '../../server/src/model/prompts/quiz';
import { KNOWN_PICTURE_RULES, READING_RULES } from '../../server/src/model/prompts/reading';
import { sameAnswer } from '../../server/src/teaching/same-answer';
import { CANNED_QUESTIONS } from './canned-questions';

function textsIn(tag: string, prompt: string): string[] {
  return [...prompt.matchAll(new RegExp(`<${tag}>\\n([^]*?)\\n</${tag}>`, 'g'))].map(([, text = '']) => text);
}

function lesson(prompt: string): string {
  const anglesTried = textsIn('tried', prompt).length;
  return [
    'METHOD:',
    'Equations are balances, so do the same to both sides. In this sample, subtract 3 to get $2x = 8$.\n',
    'Then divide both sides by 2, and put your value back in to check it.',
    ...(anglesTried > 0 ? [`For angle ${anglesTried + 1}, picture two closed boxes and three marbles.`] : []),
    'TITLE: Solving a linear equation',
    'SUBJECT: Algebra',
    ...(prompt.includes('VERDICT:') ? ['VERDICT: right'] : []),
    'ANSWER: $x = 4$',
  ].join('\n');
}

function blindAnswers(prompt: string): string {
  const entries = textsIn('question', prompt).map((question, index) => {
    const key = CANNED_QUESTIONS.find((canned) => question.includes(canned.prompt))?.modelAnswer ?? 'A';
    const rightOption = question.split('\n').find((line) => line.endsWith(`) ${key}`));
    return [`q${index + 1}`, { working: 'Undo each step.', answer: rightOption?.charAt(0) ?? key }];
  });
  return JSON.stringify(Object.fromEntries(entries));
}

function grade(prompt: string): string {
  const correct = sameAnswer(textsIn('key', prompt).join(), textsIn('attempt', prompt).join());
  return JSON.stringify({ feedback: correct ? 'That is right.' : 'That is not the same.', correct });
}

/** Each call that the adapter makes: the words that it starts with, and what a sound model would reply. */
export const CANNED_REPLIES = [
  { kind: 'known-picture', rules: KNOWN_PICTURE_RULES, replyTo: () => KNOWN_NUMBER },
  { kind: 'reading', rules: READING_RULES, replyTo: () => 'Solve the equation $2x + 3 = 11$.' },
  { kind: 'lesson', rules: LESSON_RULES, replyTo: lesson },
  { kind: 'solve', rules: SOLVE_RULES, replyTo: () => 'Subtract 3, then halve.\nANSWER: $x = 4$' },
  {
    kind: 'follow-up',
    rules: FOLLOW_UP_RULES,
    replyTo: () =>
      'Both sides name the same number, so taking 3 from each keeps them equal. That leaves $2x = 8$, which is one step from the end.',
  },
  { kind: 'quiz', rules: QUIZ_RULES, replyTo: () => JSON.stringify({ questions: CANNED_QUESTIONS }) },
  { kind: 'blind', rules: BLIND_RULES, replyTo: blindAnswers },
  { kind: 'grade', rules: GRADE_RULES, replyTo: grade },
] as const;
