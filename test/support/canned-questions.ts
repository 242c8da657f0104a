import type { DraftQuestion } from '../../server/src/model/study-model';

/** The canned quiz. Options get shuffled, so look a right answer up by `modelAnswer`. */
export const CANNED_QUESTIONS: DraftQuestion[] = [
  {
    kind: 'mcq',
    prompt: 'Sample question: what is the best first step in solving $4x + 7 = 31$?',
    options: [
      'Subtract 7 from both sides',
      'Add 7 to both sides',
      'Multiply both sides by 4',
      'Subtract 4 from both sides',
    ],
    correctIndex: 0,
    modelAnswer: 'Subtract 7 from both sides',
    reason: 'Adding 7 was the last thing done to $x$, so it is the first thing to undo.',
  },
  {
    kind: 'mcq',
    prompt: 'Sample question: why must each step be done on both sides?',
    options: [
      'To make the numbers smaller',
      'To keep the two sides equal',
      'To remove every fraction',
      'To change the sign',
    ],
    correctIndex: 1,
    modelAnswer: 'To keep the two sides equal',
    reason: 'An equation is a balance. Changing one side alone would tip it.',
  },
  {
    kind: 'mcq',
    prompt: 'Sample question: which step solves $\\frac{x}{5} = 8$?',
    options: ['Divide by 5', 'Subtract 5', 'Multiply by 5', 'Divide by 8'],
    correctIndex: 2,
    modelAnswer: 'Multiply by 5',
    reason: 'Multiplying undoes dividing, which gives $x = 40$.',
  },
  {
    kind: 'written',
    prompt: 'Sample question: solve $5x - 4 = 41$.',
    options: [],
    correctIndex: null,
    modelAnswer: '9',
    reason: 'Add 4 to get $5x = 45$, then divide by 5.',
  },
  {
    kind: 'written',
    prompt: 'Sample question: solve $4x + 2 = 5$.',
    options: [],
    correctIndex: null,
    modelAnswer: '0.75',
    reason: 'Subtract 2 to get $4x = 3$, then divide by 4.',
  },
];
