import { ModelFailure } from '../study-model';

export class LoopingReply extends ModelFailure {}

const FEWEST_REPEATS = 4;
const SHORTEST_LOOP = 500;
// Lines to write on and empty table rows can fill half of a real page.
const SHORTEST_LOOP_OF_BLANK_ROWS = 2400;
const LONGEST_UNIT = 800;

const LIST_NUMBERS = /^[#* ]*(?:step )?\d+[.):]/gim;
const isBlankRow = (unit: string): boolean =>
  unit.includes('\n') && /^[^\p{L}\p{N}]*$/u.test(unit) && unit.trim() !== '';

/** Whether the text ends in one piece repeated more often than any page or lesson would. */
export function endsInLoop(text: string): boolean {
  // A loop may count its rounds.
  const tail = text.slice(-2 * FEWEST_REPEATS * LONGEST_UNIT).replace(LIST_NUMBERS, '');
  const repeatsOver = (span: number, unitLength: number): boolean =>
    tail.length >= span && tail.endsWith(tail.slice(-span, -unitLength));

  for (let length = 1; length <= LONGEST_UNIT; length += 1) {
    if (repeatsOver(Math.max(SHORTEST_LOOP, FEWEST_REPEATS * length), length)) {
      return !isBlankRow(tail.slice(-length)) || repeatsOver(SHORTEST_LOOP_OF_BLANK_ROWS, length);
    }
  }
  return false;
}
