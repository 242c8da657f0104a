import { screen } from '@testing-library/react-native';
import { plainTextOf } from '../../app/src/rich-text/plain-text';
import { CANNED_QUESTIONS } from '../support/canned-questions';
import { fill, tap } from './steps';

/** Answers the canned quiz's question with this number, which must be on screen. */
export async function answerQuestion(number: number, how: 'rightly' | 'wrongly' = 'rightly') {
  const { kind, options, modelAnswer } = CANNED_QUESTIONS[number - 1];
  const wrongAnswer = options.find((option) => option !== modelAnswer) ?? '1000';
  const answer = how === 'rightly' ? modelAnswer : wrongAnswer;
  if (kind === 'mcq') return tap(plainTextOf(answer), 'radio');
  await fill('Your answer', answer);
  await tap('Check');
}

/** Takes the quiz from a Result to its score, and misses the questions with these numbers. */
export async function takeQuiz(missed: number[]) {
  await tap('Quiz');
  for (const number of [1, 2, 3, 4, 5]) {
    await answerQuestion(number, missed.includes(number) ? 'wrongly' : 'rightly');
    await screen.findByText(missed.includes(number) ? 'Incorrect' : 'Correct');
    await tap(number < 5 ? 'Next' : 'See score');
  }
}
