import { randomUUID } from 'node:crypto';
import { Explanation } from '@homework/core';
import { describe, expect, test } from 'vitest';
import { createHttpClient } from '../../../test/support/http-client';
import { serverForFile } from '../../../test/support/server-for-file';
import { signIn } from '../../../test/support/test-learner';

const server = await serverForFile();
const visitor = createHttpClient(server.url);

test('a reply holds no column that the contract does not name', async () => {
  const explanation = await (await signIn(server)).explain();
  expect(Object.keys(explanation)).toEqual(Object.keys(Explanation.shape));
});

describe('a bad request', () => {
  const id = randomUUID();

  test.each([
    ['/explain', { id, captureId: id, typedText: 'Why?', level: 'expert' }, /^level: .*"simple"/],
    ['/explain', { id, captureId: id, level: 'simple' }, /Add a photo or type a question/],
    ['/explain', { id, parentExplanationId: 'seven' }, /^parentExplanationId: Invalid UUID$/],
    ['/explain', { id, sourceExplanationId: id, editedText: ' ' }, /^editedText: Too small/],
    ['/explain', undefined, /^body: .*expected object/],
    ['/books', { id, title: 'b'.repeat(61) }, /^title: At most 60 characters$/],
    ['/books', { id, title: 'a\0b' }, /^title: Holds a character that is not text$/],
    [
      '/marks',
      { id, explanationId: id, kind: 'read', at: '2027-03-01T10:00:00Z', localDate: '2027-02-30' },
      /^localDate: /,
    ],
  ])('to %s with %j names the field and the cause', async (path, body, message) => {
    const learner = await signIn(server);
    await expect(learner.post(path, body)).rejects.toMatchObject({
      status: 400,
      code: 'invalid_request',
      message: expect.stringMatching(message),
    });
  });

  test.each([
    ['broken JSON', () => visitor.post('/auth/code', Buffer.from('{"email":')), 400],
    ['a body over 1 MB', () => visitor.post('/auth/code', { email: 'a'.repeat(1_100_000) }), 413],
    ['a broken path', () => visitor.get('/books/%zz'), 400],
    ['an unknown call', () => visitor.get('/homework'), 404],
  ])('with %s gets a refusal', async (_, call, status) => {
    await expect(call()).rejects.toMatchObject({ status, code: expect.any(String) });
  });
});
