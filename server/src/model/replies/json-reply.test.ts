import { expect, test } from 'vitest';
import { call, hostedModelOnMock } from '../../../../test/support/mock-hosted-model';
import { ModelFailure } from '../study-model';

const tex = String.raw;
const gradeWith = (rawFeedback) => `{"correct": false, "feedback": "${rawFeedback}"}`;

async function feedbackAfter(...replies) {
  const { model, server } = await hostedModelOnMock();
  server.next('grade', ...replies);
  const grade = await model.grade(
    { prompt: 'Half of 8?', modelAnswer: '4', answer: 'five', language: 'en' },
    call,
  );
  return grade.feedback;
}

test.each([
  tex`$\frac{2}{5} \times \theta$`,
  tex`$\nu \neq \rho + \beta$`,
  tex`$a \ne b$ and $$\nabla f$$`,
  tex`6 \times 7`,
])('%s survives single backslashes', async (feedback) => {
  expect(await feedbackAfter(gradeWith(feedback))).toBe(feedback);
});

test.each([
  tex`$\frac{2}{5} \neq \sqrt{2}$`,
  tex`$$\begin{cases} a \\ b \end{cases}$$`,
  'Find $v$.\nu is $3$.',
  'It costs $5.\ne.g. not $6.',
  '$$\nx = 3\n$$',
])('properly escaped %j is unchanged', async (feedback) => {
  expect(await feedbackAfter(JSON.stringify({ correct: true, feedback }))).toBe(feedback);
});

test('JSON in a code fence is read', async () => {
  expect(await feedbackAfter(`\`\`\`json\n${gradeWith('Halve it.')}\n\`\`\``)).toBe('Halve it.');
});

test('an escaped NUL or lone surrogate is dropped', async () => {
  expect(await feedbackAfter(gradeWith(tex`Hal\u0000ve\ud800 it.`))).toBe('Halve it.');
});

test.each([
  ['an escape that JSON lacks', gradeWith(tex`Use \(\sqrt{9}\).`)],
  ['a formula that reads two ways', gradeWith(tex`$$\nu = 3$$`)],
  ['rows that lost a backslash', gradeWith(tex`$\begin{cases} a \\ b \\end{cases}$`)],
  ['a missing field', '{"feedback": "Fine."}'],
  ['prose', 'That looks right to me.'],
])('a reply with %s is asked for once more', async (_, reply) => {
  expect(await feedbackAfter(reply, gradeWith('Second try.'))).toBe('Second try.');
});

test('a second malformed reply fails, and marks nothing', async () => {
  await expect(feedbackAfter('{', '{')).rejects.toThrow(ModelFailure);
});
