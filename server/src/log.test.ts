import { expect, test, vi } from 'vitest';
import { serverForFile } from '../../test/support/server-for-file';
import { signIn } from '../../test/support/test-learner';
import { createLog } from './log';

let logged = '';
const server = await serverForFile({ log: createLog('debug', { write: (line) => (logged += line) }) });

test('a request is logged by its route, without its query or any address', async () => {
  const learner = await signIn(server);
  await learner.get('/explanations?q=mitochondria');
  const requestLines = logged.split('\n').filter((line) => line.includes('reqId'));
  expect(requestLines.join()).toContain('"route":"/explanations"');
  expect(requestLines.join()).not.toMatch(/mitochondria|example\.test|127\.0\.0\.1/);
});

test('an error is logged by its type and place, without the text that it quotes', async () => {
  const learner = await signIn(server);
  vi.spyOn(server.model, 'explain').mockRejectedValueOnce(new RangeError('Cannot read "chlorophyll"'));
  await learner.explain({ typedText: 'What is chlorophyll?' });
  expect(logged).toMatch(/RangeError.*log\.test\.ts/);
  expect(logged).not.toContain('chlorophyll');
});
